import {SECOND} from '@carpool/core';
import {useEffect, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {t} from '../../i18n';
import {changes} from '../../i18n/en/changes';
import {useAppDispatch, useAppSelector} from '../../store';
import {beingChecked, resultSeen, type CheckedChange} from '../../store/changes';
import {MIN_TARGET, space, tones} from '../../theme';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/Button';
import {STATUS_ICONS} from './Banner';
import {TopStrip} from './TopStrip';

const SUCCESS_SHOWN_FOR = 8 * SECOND;

const isNamed = (endpoint: string): endpoint is keyof typeof changes.what =>
  endpoint in changes.what;
const nameOf = (endpoint: string) => t(`changes.what.${isNamed(endpoint) ? endpoint : 'other'}`);

function describe({endpoint, outcome: {state, status, error}}: CheckedChange) {
  // A 202, such as a booking whose payment is still unknown, promises nothing yet.
  const result = status === 202 ? 'received' : state === 'running' ? 'unknown' : state;
  return t(`changes.result.${result}`, {what: nameOf(endpoint), reason: error?.message ?? ''});
}

/** Says above the whole app that a change is being checked, and then what became of it. */
export function ChangeStrip({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const checking = useAppSelector(beingChecked);
  const result = useAppSelector(state => state.changes.result);
  const done = result?.outcome.state === 'done';
  const tone = checking ? 'info' : done ? 'success' : 'warning';
  const message = checking
    ? t('changes.checkingWhat', {what: nameOf(checking.endpoint)})
    : result && describe(result);

  // Bad news stays until she has dismissed it.
  useEffect(() => {
    if (!done) return;
    const timer = setTimeout(() => dispatch(resultSeen()), SUCCESS_SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [dispatch, done, result]);

  const {ink, tint} = tones[tone];
  const strip = message && (
    <Row testID="change-strip" style={styles.strip}>
      <Icon name={checking ? 'timer-sand' : STATUS_ICONS[tone]} size={16} color={ink} />
      <Text grow role="status" aria-live="polite" variant="metaStrong" color={ink}>
        {message}
      </Text>
      {!checking && (
        <IconButton
          icon="close"
          color={ink}
          label={t('changes.dismiss')}
          onPress={() => dispatch(resultSeen())}
        />
      )}
    </Row>
  );
  return (
    <TopStrip strip={strip} ground={tint}>
      {children}
    </TopStrip>
  );
}

const styles = StyleSheet.create({
  strip: {minHeight: MIN_TARGET, paddingLeft: space.lg, paddingRight: space.xs},
});

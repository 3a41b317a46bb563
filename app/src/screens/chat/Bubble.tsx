import moment from 'moment-timezone';
import {View} from 'react-native';
import {Button, FieldError, Icon, Row, Stack, Text} from '../../components';
import {t} from '../../i18n';
import {makeStyles} from '../../theme';
import type {ChatRow} from './rows';

const STATUS_ICONS = {
  sending: 'clock-outline',
  sent: 'check',
  failed: 'alert-circle-outline',
  unconfirmed: 'alert-circle-outline',
} as const;

interface Props {
  row: ChatRow;
  otherName: string;
  /** Absent once the thread has closed. */
  onRetry?: () => void;
  onDiscard: (clientId: string) => void;
}

export function Bubble({row, otherName, onRetry, onDiscard}: Props) {
  const styles = useStyles();
  const {_id, text, createdAt, status, problem} = row;
  const time = moment(createdAt).format('h:mm A');
  const said = t('chat.said', {name: status ? t('chat.you') : otherName, body: text});
  const label = [said, time, status && t(`chat.status.${status}`)].filter(Boolean).join(', ');
  return (
    <Stack gap="xxs" align={status ? 'flex-end' : 'flex-start'} style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={label}
        style={[styles.bubble, status ? styles.mine : styles.theirs]}>
        <Text selectable variant="bodyLarge" color={status ? 'onBrand' : 'text'}>
          {text}
        </Text>
        <Row gap="xs" justify="flex-end">
          <Text variant="caption" color={status ? 'onBrand' : 'muted'}>
            {time}
          </Text>
          {status && <Icon name={STATUS_ICONS[status]} size={14} color="onBrand" />}
        </Row>
      </View>
      {(status === 'failed' || status === 'unconfirmed') && (
        <Row wrap gap="none" justify="flex-end">
          <FieldError>{problem ?? t(`chat.status.${status}`)}</FieldError>
          {onRetry && <Button variant="text" label={t('chat.retry')} onPress={onRetry} />}
          {status === 'failed' && (
            <Button
              compact
              variant="danger-text"
              label={t('chat.discard')}
              onPress={() => onDiscard(_id)}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  row: {paddingHorizontal: space.lg, paddingVertical: space.xs},
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 20,
  },
  mine: {backgroundColor: colors.brand, borderBottomRightRadius: 4},
  theirs: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

import {View} from 'react-native';
import {Heading, Row, Stack} from '../../../components';
import {t} from '../../../i18n';
import {makeStyles} from '../../../theme';
import {STEPS} from './steps';

export function Progress({step, name}: {step: number; name: (typeof STEPS)[number]['name']}) {
  const styles = useStyles();
  return (
    <Stack>
      <Row
        accessible
        role="progressbar"
        aria-label={t('drive.progress', {step: step + 1, steps: STEPS.length})}
        gap="xs">
        {STEPS.map((each, index) => (
          <View key={each.name} style={[styles.bar, index <= step && styles.reached]} />
        ))}
      </Row>
      <Heading aria-live="polite" variant="title">
        {t(`drive.steps.${name}`)}
      </Heading>
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border},
  reached: {backgroundColor: colors.brand},
}));

import {Footnote, Row, Stack, Text} from '../../../components';
import {t} from '../../../i18n';
import {makeStyles} from '../../../theme';

/** Large, and in two groups of three, to be read aloud or held up to a car window. */
export function PickupCode({code, driverName}: {code: string; driverName: string}) {
  const styles = useStyles();
  const label = t('booking.detail.code');
  return (
    <Stack gap="sm">
      <Stack
        accessible
        role="img"
        aria-label={`${label}: ${[...code].join(' ')}`}
        align="center"
        gap="xs"
        style={styles.ticket}>
        <Text variant="label" color="onBrand">
          {label}
        </Text>
        <Row wrap justify="center" style={styles.groups}>
          {[code.slice(0, 3), code.slice(3)].map((digits, index) => (
            <Text key={index} variant="balance" color="onBrand" style={styles.digits}>
              {digits}
            </Text>
          ))}
        </Row>
      </Stack>
      <Footnote>{t('booking.detail.codeHelp', {name: driverName})}</Footnote>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  ticket: {padding: space.lg, borderRadius: radius.card, backgroundColor: colors.brand},
  groups: {columnGap: space.xl, rowGap: 0},
  digits: {letterSpacing: 6},
}));

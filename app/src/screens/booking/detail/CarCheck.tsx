import type {Booking} from '@carpool/core';
import {Avatar, Row, Stack, Text} from '../../../components';
import {t} from '../../../i18n';
import {makeStyles} from '../../../theme';

/** What a rider compares with the car in front of her, before she gives her code. */
export function CarCheck({booking: {driver, trip}}: {booking: Booking}) {
  const styles = useStyles();
  const {color, model, plate} = trip.car;
  return (
    <Stack gap="sm" testID="car-check">
      <Text variant="label">{t('booking.check.title')}</Text>
      <Row gap="md">
        <Avatar name={driver.name} photoUrl={driver.photoUrl} size={64} />
        <Stack grow gap="xxs" align="flex-start">
          <Text variant="name">{driver.name}</Text>
          <Text>{t('drive.car.name', {color, model})}</Text>
          {plate !== undefined && (
            <Text
              variant="bodyStrong"
              aria-label={t('booking.check.plate', {plate})}
              style={styles.plate}>
              {plate}
            </Text>
          )}
        </Stack>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  plate: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1.5,
    borderRadius: radius.tag,
    borderColor: colors.text,
    letterSpacing: 1,
  },
}));

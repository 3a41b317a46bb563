import {describeStopTime, type Booking, type Stop} from '@carpool/core';
import {Button} from '../../../components';
import {placeLabel} from '../../../format/places';
import {t} from '../../../i18n';
import {shareOrCopy} from '../../trip/shareAppLink';

// It may be read on another day and in another zone.
const describeStop = ({place, at}: Stop, departAt: string) => ({
  place: placeLabel(place),
  when: describeStopTime(at, place.timeZone, departAt),
});

/** For a parent or a roommate. It leaves out the code, which pays for the ride. */
function describeRide({driver, trip: {car, departAt}, pickup, dropoff}: Booking) {
  const {color, model, plate} = car;
  return [
    t('booking.send.driver', {name: driver.name, school: driver.school}),
    t('booking.send.car', {color, model}),
    ...(plate ? [t('booking.check.plate', {plate})] : []),
    t('booking.send.pickup', describeStop(pickup, departAt)),
    t('booking.send.dropoff', describeStop(dropoff, departAt)),
  ].join('\n');
}

export function SendDetails({booking}: {booking: Booking}) {
  return (
    <Button
      compact
      variant="outline"
      icon="share-variant-outline"
      label={t('booking.send.action')}
      onPress={() => shareOrCopy({message: describeRide(booking)}, t('booking.send.copied'))}
    />
  );
}

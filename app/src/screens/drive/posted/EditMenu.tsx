import {formatPrice, type Trip} from '@carpool/core';
import {useState} from 'react';
import {Card, MenuRow} from '../../../components';
import {luggageLabel} from '../../../format/luggage';
import {formatDateTime} from '../../../format/time';
import {useRedrawAtMidnight} from '../../../hooks';
import {t} from '../../../i18n';
import {LuggageChange, NoteChange, PriceChange, SeatsChange, TimeChange} from './changes';
import {RoadChange} from './RoadChange';

const CHANGES = [
  {name: 'Price', icon: 'cash', Sheet: PriceChange},
  {name: 'Seats', icon: 'car-seat', Sheet: SeatsChange},
  {name: 'Route', icon: 'map-marker-path', Sheet: RoadChange},
  {name: 'Luggage', icon: 'bag-suitcase-outline', Sheet: LuggageChange},
  {name: 'Note', icon: 'note-text-outline', Sheet: NoteChange},
  {name: 'Time', icon: 'clock-outline', Sheet: TimeChange},
] as const;

const presentValues = (trip: Trip) => ({
  Price: `${formatPrice(trip.priceCents)} ${t('drive.price.perSeat')}`,
  Seats: t('drive.seats.free', {count: trip.seatsFree}),
  Route: t('drive.route.stops', {count: trip.stops.length - 2}),
  Luggage: trip.luggage ? luggageLabel(trip.luggage) : t('drive.luggage.unsaid'),
  Note: trip.pickupNote ? undefined : t('drive.note.none'),
  Time: trip.timeFixed
    ? t('drive.trip.timeFixed')
    : formatDateTime(trip.departAt, trip.origin.timeZone),
});

export function EditMenu({trip}: {trip: Trip}) {
  useRedrawAtMidnight();
  const [editing, setEditing] = useState<(typeof CHANGES)[number]>();
  const values = presentValues(trip);
  return (
    <>
      <Card divided padded={false}>
        {CHANGES.map(change => (
          <MenuRow
            key={change.name}
            icon={change.icon}
            label={t(`drive.trip.edit${change.name}`)}
            detail={values[change.name]}
            disabled={change.name === 'Time' && trip.timeFixed}
            onPress={() => setEditing(change)}
          />
        ))}
      </Card>
      {editing && <editing.Sheet trip={trip} onClose={() => setEditing(undefined)} />}
    </>
  );
}

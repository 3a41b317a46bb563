import {formatPrice, type Trip} from '@carpool/core';
import {useState} from 'react';
import {Card, Divider, MenuRow} from '../../../components';
import {luggageLabel} from '../../../format/luggage';
import {formatDateTime} from '../../../format/time';
import {useRedrawAtMidnight} from '../../../hooks';
import {t} from '../../../i18n';
import {LuggageChange, NoteChange, PriceChange, SeatsChange, TimeChange} from './changes';
import {RoadChange} from './RoadChange';

const SHEETS = {
  price: PriceChange,
  seats: SeatsChange,
  road: RoadChange,
  luggage: LuggageChange,
  note: NoteChange,
  time: TimeChange,
};

export function EditMenu({trip}: {trip: Trip}) {
  useRedrawAtMidnight();
  const [editing, setEditing] = useState<keyof typeof SHEETS>();
  const Change = editing && SHEETS[editing];
  return (
    <>
      <Card padded={false}>
        <MenuRow
          icon="cash"
          label={t('drive.trip.editPrice')}
          detail={`${formatPrice(trip.priceCents)} ${t('drive.price.perSeat')}`}
          onPress={() => setEditing('price')}
        />
        <Divider />
        <MenuRow
          icon="car-seat"
          label={t('drive.trip.editSeats')}
          detail={t('drive.seats.free', {count: trip.seatsFree})}
          onPress={() => setEditing('seats')}
        />
        <Divider />
        <MenuRow
          icon="map-marker-path"
          label={t('drive.trip.editRoute')}
          detail={t('drive.route.stops', {count: trip.stops.length - 2})}
          onPress={() => setEditing('road')}
        />
        <Divider />
        <MenuRow
          icon="bag-suitcase-outline"
          label={t('drive.trip.editLuggage')}
          detail={trip.luggage ? luggageLabel(trip.luggage) : t('drive.luggage.unsaid')}
          onPress={() => setEditing('luggage')}
        />
        <Divider />
        <MenuRow
          icon="note-text-outline"
          label={t('drive.trip.editNote')}
          detail={trip.pickupNote ? undefined : t('drive.note.none')}
          onPress={() => setEditing('note')}
        />
        <Divider />
        <MenuRow
          icon="clock-outline"
          label={t('drive.trip.editTime')}
          detail={
            trip.timeFixed
              ? t('drive.trip.timeFixed')
              : formatDateTime(trip.departAt, trip.origin.timeZone)
          }
          disabled={trip.timeFixed}
          onPress={() => setEditing('time')}
        />
      </Card>
      {Change && <Change trip={trip} onClose={() => setEditing(undefined)} />}
    </>
  );
}

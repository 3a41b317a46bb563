import {formatPrice, type Trip} from '@carpool/core';
import {useState} from 'react';
import {Card, Divider, MenuRow} from '../../../components';
import {formatDateTime} from '../../../format/time';
import {useRedrawAtMidnight} from '../../../hooks';
import {t} from '../../../i18n';
import {NoteChange, PriceChange, SeatsChange, TimeChange} from './changes';

const SHEETS = {price: PriceChange, seats: SeatsChange, note: NoteChange, time: TimeChange};

export function EditMenu({trip}: {trip: Trip}) {
  useRedrawAtMidnight();
  const [editing, setEditing] = useState<keyof typeof SHEETS>();
  const Change = editing && SHEETS[editing];
  const booked = trip.seats.some(({state}) => state === 'booked');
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
            booked ? t('drive.trip.timeFixed') : formatDateTime(trip.departAt, trip.origin.timeZone)
          }
          disabled={booked}
          onPress={() => setEditing('time')}
        />
      </Card>
      {Change && <Change trip={trip} onClose={() => setEditing(undefined)} />}
    </>
  );
}

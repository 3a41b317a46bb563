import {blockedSeatsProblem, dayIn, parsePrice, tripChangesSchema, viasOf} from '@carpool/core';
import * as z from 'zod';
import {Banner} from '../../../components';
import {useForm} from '../../../hooks';
import {t} from '../../../i18n';
import type {Departure} from '../../../store/tripDraft';
import {departureAt, readDeparture} from '../departure';
import {DepartureFields} from '../DepartureFields';
import {LuggageField} from '../LuggageField';
import {PickupNoteField} from '../PickupNoteField';
import {blockedSeatsOf} from '../blockedSeats';
import {termsOf} from '../demand/wanted';
import {PriceEditor} from '../price/PriceEditor';
import {priceText} from '../price/usePriceControl';
import {driveQuery} from '../road/driveQuery';
import {SeatBlocker} from '../SeatBlocker';
import {ChangeSheet, type ChangeProps} from './ChangeSheet';
import {useSeatedRiders} from './useSeatedRiders';

/** A field that turns what was entered into what is sent, or gives its problem. */
const readWith = <Entered, Sent>(
  read: (entered: Entered) => [Sent | undefined, string | undefined],
) =>
  z.custom<Entered>().transform((entered, context) => {
    const [sent, problem] = read(entered);
    if (problem) context.addIssue(problem);
    return sent;
  });

const priceSchema = z.object({
  priceCents: readWith((text: string) => {
    const {cents, problem} = parsePrice(text);
    return [cents, problem];
  }),
  partWayFares: z.boolean(),
});

export function PriceChange(props: ChangeProps) {
  const {id, origin, dest, stops, departAt, priceCents, partWayFares, seats, seatsFree} =
    props.trip;
  const riders = useSeatedRiders(id);
  const form = useForm(priceSchema, {priceCents: priceText(priceCents), partWayFares});
  return (
    <ChangeSheet {...props} title={t('drive.trip.editPrice')} form={form}>
      {seats.some(({state}) => state === 'booked') && (
        <Banner message={t('drive.trip.faresKept')} />
      )}
      <PriceEditor
        ride={{...driveQuery(origin, dest, viasOf(stops)), date: dayIn(departAt, origin.timeZone)}}
        terms={termsOf(props.trip)}
        seats={seatsFree}
        bookedFares={riders.map(({fareCents}) => fareCents)}
        stops={stops}
        partWayFares={form.values.partWayFares}
        onPartWayFares={offered => form.set('partWayFares', offered)}
        value={form.values.priceCents}
        error={form.errors.priceCents}
        onChange={text => form.set('priceCents', text)}
      />
    </ChangeSheet>
  );
}

export function SeatsChange(props: ChangeProps) {
  const {car, seats} = props.trip;
  const bookedSeats = seats.filter(({state}) => state === 'booked');
  // A rider may take a seat while it is being blocked here.
  const stillFree = (seatNos: number[]) =>
    seatNos.filter(seatNo => !bookedSeats.some(seat => seat.seatNo === seatNo));
  const schema = z.object({
    blockedSeats: readWith((seatNos: number[]) => [
      stillFree(seatNos),
      blockedSeatsProblem(car.layout, stillFree(seatNos)),
    ]),
  });
  const form = useForm(schema, {blockedSeats: blockedSeatsOf(props.trip)});
  return (
    <ChangeSheet {...props} title={t('drive.trip.editSeats')} form={form}>
      <SeatBlocker
        layout={car.layout}
        blockedSeats={stillFree(form.values.blockedSeats)}
        bookedSeats={bookedSeats}
        error={form.errors.blockedSeats}
        onChange={seatNos => form.set('blockedSeats', seatNos)}
      />
    </ChangeSheet>
  );
}

export function NoteChange(props: ChangeProps) {
  const form = useForm(tripChangesSchema, {pickupNote: props.trip.pickupNote});
  return (
    <ChangeSheet {...props} title={t('drive.trip.editNote')} form={form}>
      <PickupNoteField {...form.field('pickupNote')} />
    </ChangeSheet>
  );
}

export function LuggageChange(props: ChangeProps) {
  const form = useForm(tripChangesSchema, {luggage: props.trip.luggage});
  return (
    <ChangeSheet {...props} title={t('drive.trip.editLuggage')} form={form}>
      <LuggageField value={form.values.luggage} onChange={size => form.set('luggage', size)} />
    </ChangeSheet>
  );
}

export function TimeChange(props: ChangeProps) {
  const {origin} = props.trip;
  const schema = z.object({
    departAt: readWith((departure: Departure) => {
      const {departAt, problem} = readDeparture(departure, origin.timeZone);
      return [departAt, problem];
    }),
  });
  const form = useForm(schema, {departAt: departureAt(props.trip.departAt, origin.timeZone)});
  return (
    <ChangeSheet {...props} title={t('drive.trip.editTime')} form={form}>
      <DepartureFields
        origin={origin}
        value={form.values.departAt}
        error={form.errors.departAt}
        onChange={departure => form.set('departAt', departure)}
      />
    </ChangeSheet>
  );
}

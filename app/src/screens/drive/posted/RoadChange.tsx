import {stopChoicesOf, stopsOnOffer, viasOf, type RouteStop} from '@carpool/core';
import {useState} from 'react';
import * as z from 'zod';
import {useDirectionsQuery} from '../../../api/trips';
import {QueryState, Sheet, Skeleton} from '../../../components';
import {useForm} from '../../../hooks';
import {t} from '../../../i18n';
import {driveQuery, toTripChanges} from '../road/driveQuery';
import {RoadEditor, type Road} from '../road/RoadEditor';
import {ChangeSheet, type ChangeProps} from './ChangeSheet';
import {useSeatedRiders} from './useSeatedRiders';

const roadSchema = z.object({road: z.custom<Road>()}).transform(({road}) => toTripChanges(road));

/** Which stops are off can be told only from the plan, so the form waits for it. */
export function RoadChange(props: ChangeProps) {
  const {origin, dest, stops} = props.trip;
  const [vias] = useState(viasOf(stops));
  const plan = useDirectionsQuery(driveQuery(origin, dest, vias));
  if (plan.currentData) return <RoadForm {...props} planned={plan.currentData.stops} />;
  return (
    <Sheet visible title={t('drive.trip.editRoute')} onClose={props.onClose}>
      <QueryState query={plan} skeleton={<Skeleton height={320} />} />
    </Sheet>
  );
}

function RoadForm({planned, ...props}: ChangeProps & {planned: RouteStop[]}) {
  const {id, origin, dest, stops, seats} = props.trip;
  const bookedStopIds = useSeatedRiders(id).flatMap(({pickup, dropoff}) => [
    pickup.place.id,
    dropoff.place.id,
  ]);
  const choices = stopChoicesOf(stops, stopsOnOffer(stops, planned));
  const form = useForm(roadSchema, {road: {...choices, vias: viasOf(stops)}});
  const {road} = form.values;
  return (
    <ChangeSheet {...props} title={t('drive.trip.editRoute')} form={form}>
      <RoadEditor
        origin={origin}
        dest={dest}
        posted={{stops, bookedStopIds, isFixed: seats.some(({state}) => state === 'booked')}}
        value={road}
        onChange={changes => form.set('road', {...road, ...changes})}
      />
    </ChangeSheet>
  );
}

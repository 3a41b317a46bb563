import {
  earningsAt,
  fareFor,
  formatPrice,
  MAX_PASSENGERS,
  optionalStops,
  placeName,
  viasOf,
  type KnownTerms,
  type Place,
  type RouteStop,
  type SeatPrice,
} from '@carpool/core';
import {useDemandQuery} from '../../../api/demand';
import {useDirectionsQuery} from '../../../api/trips';
import {Button, Card, IconDisc, Row, Titled} from '../../../components';
import {Section} from '../../../components/basics/Section';
import {routeLabel} from '../../../format/places';
import {useRefetchOnFocus} from '../../../hooks';
import {t} from '../../../i18n';
import {driveQuery} from '../road/driveQuery';
import type {Road} from '../road/RoadEditor';
import {isServed, withLegs, type WantedLeg} from './wanted';

const SHOWN = 5;

interface Props {
  origin: Place;
  dest: Place;
  date: string;
  terms: KnownTerms;
  /** Those that the driver keeps. */
  stops: RouteStop[];
  price?: SeatPrice;
  adding?: boolean;
  onAdd: (road: Partial<Road>, place: string) => void;
}

/** The day's wanted rides that a trip serves, and those that one tap would make it serve. */
export function WantedOnRoute({origin, dest, date, terms, stops, price, adding, onAdd}: Props) {
  const drive = driveQuery(origin, dest, viasOf(stops));
  const planned = useDirectionsQuery(drive).currentData?.stops ?? stops;
  const query = useDemandQuery({...drive, date, ...terms});
  useRefetchOnFocus(query);
  // The last list stays while a change of time, seats or road is being counted.
  const isStale = !query.currentData && query.isFetching;
  const all = withLegs(isStale ? query.data : query.currentData);
  const [served, unserved] = [true, false].map(wanted =>
    all.filter(each => isServed(each, stops) === wanted),
  );
  const shown = [...unserved!.slice(0, SHOWN - 2), ...served!].slice(0, SHOWN);
  if (shown.length === 0) return null;

  /** Both of their stops are turned on, and the driver's other choices stay. */
  function roadFor({leg, vias}: WantedLeg): Partial<Road> {
    const theirs = [leg.pickupId, leg.dropoffId];
    const ends = [origin.id, dest.id, ...(vias ?? []).map(({id}) => id)];
    if (vias && theirs.every(id => ends.includes(id))) return {vias};
    const kept = [...stops.map(({place}) => place.id), ...theirs];
    const skippedStopIds = optionalStops(planned)
      .map(({place}) => place.id)
      .filter(id => !kept.includes(id));
    return {...(vias && {vias}), stopsOnTheWay: true, skippedStopIds};
  }

  function describe(wanted: WantedLeg): string {
    const {extraMinutes: count, students, leg} = wanted;
    const cost = isServed(wanted, stops)
      ? t('demand.served')
      : count === undefined
        ? t('demand.stopOff')
        : t('demand.detour', {count: Math.max(1, count)});
    if (!price) return cost;
    const {totalCents} = earningsAt(
      fareFor(price, leg),
      Math.min(students, terms.seats ?? MAX_PASSENGERS),
    );
    return t('demand.upTo', {cost, amount: formatPrice(totalCents)});
  }

  return (
    <Section title={t('demand.onRoute')}>
      <Card>
        {shown.map(wanted => {
          const place =
            wanted.leg.pickupId === origin.id
              ? placeName(wanted.dest)
              : routeLabel(wanted.origin, wanted.dest);
          return (
            <Row key={`${wanted.origin.id} ${wanted.dest.id}`} gap="md">
              <IconDisc name="hand-wave-outline" tone="success" />
              <Titled
                variant="name"
                title={t('demand.studentsWant', {count: wanted.students, place})}
                detail={describe(wanted)}
              />
              {!isServed(wanted, stops) && (
                <Button
                  compact
                  variant="outline"
                  label={t('demand.add')}
                  accessibilityLabel={t('demand.addPlace', {place})}
                  loading={adding || isStale}
                  onPress={() => onAdd(roadFor(wanted), place)}
                />
              )}
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

import {formatPrice, type ChosenStops, type Stop, type Trip} from '@carpool/core';
import {useState} from 'react';
import {
  Button,
  Card,
  OptionSheet,
  RouteTimeline,
  Stack,
  Text,
  Touchable,
  type TimelineStop,
} from '../../components';
import {PLACE_ICONS} from '../../components/places/PlaceRow';
import {legFare} from '../../components/ride/fare';
import {distanceLeft} from '../../components/ride/GapNotice';
import {formatMiles, formatRideTime, formatStopTime, placeLabel} from '../../format/time';
import {t} from '../../i18n';
import type {Gaps} from '../../store';
import {makeStyles, useLargeText} from '../../theme';
import type {Leg} from './leg';

export interface ItineraryProps {
  trip: Trip;
  leg: Leg;
  gaps: Gaps;
  /** Without it, the stops are fixed. */
  onChange?: (stops: ChosenStops) => void;
}

type End = 'pickup' | 'dropoff';

export function Itinerary({trip, leg, gaps, onChange}: ItineraryProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const [expanded, setExpanded] = useState(false);
  const [changing, setChanging] = useState<End>();
  const {stops, departAt, pickupNote, route} = trip;
  const {pickup, dropoff} = leg;
  const [first, last] = [stops[0], stops.at(-1)];
  const choices = {pickup: leg.pickups, dropoff: leg.dropoffs};
  const keyStops = stops.filter(stop => [first, pickup, dropoff, last].includes(stop));
  const timeAt = (stop: Stop) => formatStopTime(stop, departAt, pickup);

  const fareWith = (end: End, stop: Stop) =>
    formatPrice(legFare(trip, {...leg, [end]: stop}).cents);

  const changeButton = (end: End) =>
    onChange &&
    choices[end].length > 1 && (
      <ChangeButton key={end} end={end} whole={largeText} onPress={() => setChanging(end)} />
    );

  function toRow(stop: Stop): TimelineStop {
    const title = placeLabel(stop.place);
    const time = timeAt(stop);
    if (stop === pickup) {
      const noted = stop === first && pickupNote;
      const spot = noted ? t('trip.stops.note', {note: pickupNote}) : t('trip.stops.agree');
      return {
        title,
        marker: 'start',
        label: `${t('trip.stops.pickup')} · ${time}`,
        detail: [distanceLeft(gaps.pickup), spot].filter(Boolean).join('\n'),
        trailing: !largeText && changeButton('pickup'),
      };
    }
    if (stop === dropoff) {
      return {
        title,
        marker: 'end',
        label: `${t('trip.stops.dropoff')} · ${time}`,
        detail: distanceLeft(gaps.dropoff),
        trailing: !largeText && changeButton('dropoff'),
      };
    }
    const role = stop === first ? 'start' : stop === last ? 'end' : undefined;
    return {
      title,
      marker: 'via',
      muted: stop.miles < pickup.miles || stop.miles > dropoff.miles,
      label: role ? `${t(`trip.stops.${role}`)} · ${time}` : time,
    };
  }

  const facts = [
    formatMiles(dropoff.miles - pickup.miles),
    t('find.time.estimate', {time: formatRideTime(pickup, dropoff, departAt)}),
    // The named road is the whole trip's, and a part of the trip may never touch it.
    pickup === first && dropoff === last && route.via && t('trip.via', {road: route.via}),
    // The fare at the top of the screen is out of sight while she changes stops.
    onChange && trip.partWayFares && formatPrice(legFare(trip, leg).cents),
  ];

  return (
    <Card>
      <RouteTimeline stops={(expanded ? stops : keyStops).map(toRow)} />
      {largeText && [changeButton('pickup'), changeButton('dropoff')]}
      {stops.length > keyStops.length && (
        <Button
          variant="text"
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={
            expanded ? t('trip.stops.showFewer') : t('trip.stops.showAll', {count: stops.length})
          }
          onPress={() => setExpanded(!expanded)}
          style={styles.toggle}
        />
      )}
      <Stack gap="xxs" style={styles.facts}>
        <Text variant="metaStrong" align="center">
          {facts.filter(Boolean).join('  ·  ')}
        </Text>
        <Text variant="caption" weight={500} align="center">
          {t('find.time.traffic')}
        </Text>
      </Stack>
      {changing && (
        <OptionSheet
          visible
          title={t(`trip.stops.changeTo.${changing}`)}
          value={leg[changing].place.id}
          options={choices[changing].map(stop => ({
            value: stop.place.id,
            icon: PLACE_ICONS[stop.place.kind],
            label: placeLabel(stop.place),
            detail: trip.partWayFares
              ? `${timeAt(stop)} · ${fareWith(changing, stop)}`
              : timeAt(stop),
          }))}
          footer={
            <Text color="muted">
              {t(trip.partWayFares ? 'trip.stops.partWay' : 'trip.stops.onePrice')}
            </Text>
          }
          onSelect={id => onChange?.({[`${changing}Id`]: id})}
          onClose={() => setChanging(undefined)}
        />
      )}
    </Card>
  );
}

/** Beside a stop it needs one word. On a line of its own it says the `whole` label. */
function ChangeButton({end, whole, onPress}: {end: End; whole: boolean; onPress: () => void}) {
  const label = t(`trip.stops.changeTo.${end}`);
  return (
    <Touchable label={label} onPress={onPress}>
      <Text variant="bodyStrong" color="link" align={whole ? 'center' : 'right'}>
        {whole ? label : t('trip.stops.change')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  toggle: {marginVertical: -space.sm},
  facts: {padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill},
}));

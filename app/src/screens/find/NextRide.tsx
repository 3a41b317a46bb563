import {dayIn, HOUR, type Booking, type Place} from '@carpool/core';
import {Card, Icon} from '../../components';
import {DiscRow} from '../../components/lists/DiscRow';
import {formatDateTime, formatStopDateTime, routeLabel, spoken} from '../../format/time';
import {useServerNow} from '../../hooks/useServerNow';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {useAppSelector} from '../../store';
import {savedMyBookings, savedPostedTrips} from '../../store/rides';
import {space} from '../../theme';

/** So that a ride just after midnight is pinned on the evening before. */
const SOON = 6 * HOUR;

const dayOf = (at: Date | string, {timeZone}: Place) => dayIn(at, timeZone);

const isDue = (at: string, place: Place, now: Date) =>
  dayOf(at, place) <= dayOf(now, place) || Date.parse(at) - now.getTime() <= SOON;

/** The upcoming list keeps a ride until its trip is closed, hours after she has got out. */
const isAhead = ({status, dropoff}: Booking, now: Date) =>
  (status === 'held' || status === 'boarded') && Date.parse(dropoff.at) + HOUR > now.getTime();

interface Props {
  /** A day being searched. Her seat on it is shown unless `listed`, as a full car never is. */
  date?: string;
  listed?: (tripId: string) => boolean;
}

/** The ride that she takes or drives today, one tap from its code. */
export function NextRide({date, listed}: Props) {
  const navigation = useAppNavigation();
  const now = useServerNow();
  // Her saved rides are kept fresh for as long as she is signed in.
  const rides = useAppSelector(state => state.rides);
  const bookings = savedMyBookings(rides, 'upcoming')?.pages[0]?.bookings ?? [];
  const trips = savedPostedTrips(rides, 'upcoming')?.pages[0]?.trips ?? [];

  const seats = bookings
    .filter(booking => isAhead(booking, now))
    .map(({id, trip, pickup, dropoff}) => ({
      at: pickup.at,
      shown:
        isDue(pickup.at, pickup.place, now) ||
        (dayOf(pickup.at, pickup.place) === date && !listed?.(trip.id)),
      icon: 'ticket-confirmation-outline' as const,
      title: t('find.next.ride', {route: routeLabel(pickup.place, dropoff.place)}),
      detail: formatStopDateTime(pickup, trip.departAt),
      onPress: () => navigation.navigate('YourBooking', {bookingId: id}),
    }));
  const drives = trips.map(({id, origin, dest, departAt}) => ({
    at: departAt,
    shown: isDue(departAt, origin, now),
    icon: 'steering' as const,
    title: t('find.next.drive', {route: routeLabel(origin, dest)}),
    detail: formatDateTime(departAt, origin.timeZone),
    onPress: () => navigation.navigate('MyTrip', {tripId: id}),
  }));
  const [next] = [...seats, ...drives]
    .filter(({shown}) => shown)
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
  if (!next) return null;

  const {icon, title, detail, onPress} = next;
  return (
    <Card padded={false} testID="next-ride">
      <DiscRow
        {...{icon, title, detail, onPress}}
        tone="success"
        label={spoken(`${title} · ${detail}`)}
        trailing={<Icon name="chevron-right" color="muted" />}
        style={{paddingHorizontal: space.md}}
      />
    </Card>
  );
}

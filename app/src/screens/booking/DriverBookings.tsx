import {tripWindows, type Booking, type Trip} from '@carpool/core';
import {useIsFocused} from '@react-navigation/native';
import {useTripBookingsQuery} from '../../api/bookings';
import {Card, IconDisc, QueryState, Row, SkeletonCards, Titled} from '../../components';
import {Section} from '../../components/basics/Section';
import {useRefetchOnFocus} from '../../hooks';
import {useServerNow} from '../../hooks/useServerNow';
import {t} from '../../i18n';
import {CancelTrip, CompleteTrip} from './driver/EndTrip';
import {MessageRiders} from './driver/MessageRiders';
import {RiderCard} from './driver/RiderCard';

const POLL_MS = 15_000;

/** A booking that came to nothing counts as no rider, unless it earned money or a rating. */
const concernsDriver = ({status, driverShareCents, boardedAt}: Booking) =>
  ['held', 'no_show', 'cancelled_driver'].includes(status) ||
  driverShareCents > 0 ||
  boardedAt !== null;

/** The part of My trip where money moves: its riders and their codes, completing and cancelling. */
export function DriverBookings({trip}: {trip: Trip}) {
  const now = useServerNow();
  const ended = trip.status === 'completed' || trip.status === 'cancelled';
  const query = useTripBookingsQuery(trip.id, {
    pollingInterval: useIsFocused() && !ended ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  useRefetchOnFocus(query);
  const bookings = [...(query.currentData?.bookings ?? [])].sort(
    (one, other) => one.pickup.minutes - other.pickup.minutes || one.seatNo - other.seatNo,
  );
  const riders = bookings.filter(concernsDriver);
  // Someone who cancelled can still write, and their card is the way to the thread, Report and Block.
  const chatsOpen = now < tripWindows(new Date(trip.departAt)).chatClosesAt;
  const former = bookings.filter(booking => chatsOpen && !concernsDriver(booking));
  const cardOf = (booking: Booking) => <RiderCard key={booking.id} booking={booking} now={now} />;
  const departed = trip.status === 'departed' || now >= new Date(trip.departAt);
  const canEnd = !ended && query.currentData !== undefined;
  const completionIsDue = departed && !riders.some(({status}) => status === 'held');
  const complete = <CompleteTrip trip={trip} bookings={riders} departed={departed} />;
  const travelling = riders.filter(({status}) => status === 'held' || status === 'boarded');

  return (
    <Section title={t('booking.driver.riders')}>
      {canEnd && completionIsDue && complete}
      {travelling.length > 1 && <MessageRiders tripId={trip.id} />}
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {() => (riders.length > 0 ? riders.map(cardOf) : <NoRiders over={ended || departed} />)}
      </QueryState>
      {former.map(cardOf)}
      {canEnd && !completionIsDue && complete}
      {canEnd && <CancelTrip trip={trip} bookings={riders} />}
    </Section>
  );
}

function NoRiders({over}: {over: boolean}) {
  return (
    <Card dashed>
      <Row gap="md">
        <IconDisc name="account-multiple-outline" tone="neutral" />
        <Titled
          variant="name"
          title={t(over ? 'booking.driver.nobodyRode' : 'booking.driver.none')}
          detail={over ? undefined : t('booking.driver.noneDetail')}
        />
      </Row>
    </Card>
  );
}

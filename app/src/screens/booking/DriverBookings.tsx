import type {Booking, Trip} from '@carpool/core';
import {useIsFocused} from '@react-navigation/native';
import {useTripBookingsQuery} from '../../api/bookings';
import {Card, IconDisc, QueryState, Row, SkeletonCards, Titled} from '../../components';
import {Section} from '../../components/basics/Section';
import {useRefetchOnFocus} from '../../hooks';
import {useServerNow} from '../../hooks/useServerNow';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import {EndTrip} from './driver/EndTrip';
import {RiderCard} from './driver/RiderCard';

const POLL_MS = 15_000;

/** A booking that came to nothing is left out, unless it earned money or a rating. */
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
  // Someone who cancelled can still write, and their card is the way to the thread.
  const unread = useUnread().bookingIds;
  const riders = query.currentData?.bookings
    .filter(booking => concernsDriver(booking) || unread.includes(booking.id))
    .sort((one, other) => one.seatNo - other.seatNo);

  return (
    <Section title={t('booking.driver.riders')}>
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {() =>
          riders?.length ? (
            riders.map(booking => <RiderCard key={booking.id} booking={booking} now={now} />)
          ) : (
            <NoRiders over={ended || now >= new Date(trip.departAt)} />
          )
        }
      </QueryState>
      {!ended && riders && <EndTrip trip={trip} bookings={riders} now={now} />}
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

import type {TripList} from '@carpool/core';
import {useState} from 'react';
import {bookingsApi, useMyBookingsInfiniteQuery} from '../../api/bookings';
import {tripsApi, usePostedTripsInfiniteQuery} from '../../api/trips';
import {Chip, ChipRow, EmptyState, Screen, Segments} from '../../components';
import {PagedList} from '../../components/lists/PagedList';
import {useChecking, useRefetchOnFocus} from '../../hooks';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import type {TabProps} from '../../routes';
import {BookingCard} from './BookingCard';
import {PostedTripCard} from './PostedTripCard';
import {RatingsOwed} from './RatingsOwed';

const KINDS = ['bookings', 'posted'] as const;
const PERIODS = ['upcoming', 'past'] as const;

export function TripsScreen({navigation}: TabProps<'Trips'>) {
  const [chosenKind, setKind] = useState<TripList['kind']>();
  const [when, setWhen] = useState<TripList['when']>('upcoming');
  const bookings = useMyBookingsInfiniteQuery(when);
  const posted = usePostedTripsInfiniteQuery(when);
  const unread = useUnread().lists;
  const checking = {
    bookings: useChecking(bookingsApi.endpoints.bookSeat),
    posted: useChecking(tripsApi.endpoints.postTrip),
  };
  useRefetchOnFocus(bookings);
  useRefetchOnFocus(posted);

  // Someone who is only driving lands on their own trips.
  const onlyDriving =
    bookings.currentData?.pages[0]?.bookings.length === 0 &&
    Boolean(posted.currentData?.pages[0]?.trips.length);
  const kind = chosenKind ?? (onlyDriving ? 'posted' : 'bookings');

  const header = (
    <>
      <Segments
        options={KINDS.map(value => ({
          value,
          label: t(`trips.kind.${value}`),
          dot: unread.some(list => list.kind === value),
        }))}
        value={kind}
        onChange={setKind}
      />
      <ChipRow wrap>
        {PERIODS.map(period => (
          <Chip
            key={period}
            label={t(`trips.when.${period}`)}
            dot={unread.some(list => list.kind === kind && list.when === period)}
            selected={period === when}
            onPress={() => {
              setKind(kind);
              setWhen(period);
            }}
          />
        ))}
      </ChipRow>
      <RatingsOwed />
    </>
  );
  // "Nothing booked" could be false while the answer to a booking is still unknown.
  const empty =
    checking[kind] && when === 'upcoming' ? (
      <EmptyState
        icon="timer-sand"
        title={t(`trips.empty.${kind}.checking`)}
        message={t('trips.empty.checking')}
      />
    ) : (
      <EmptyState
        icon={kind === 'bookings' ? 'ticket-confirmation-outline' : 'steering'}
        title={t(`trips.empty.${kind}.${when}`)}
        message={t(`trips.empty.${kind}.message`)}
        action={{
          label: t(`trips.empty.${kind}.action`),
          onPress: () => navigation.navigate(kind === 'bookings' ? 'Find' : 'Drive'),
        }}
      />
    );

  return (
    <Screen title={t('trips.title')} scroll={false}>
      {kind === 'bookings' ? (
        <PagedList
          {...{header, empty}}
          query={bookings}
          itemsOf={page => page.bookings}
          renderItem={booking => <BookingCard booking={booking} />}
        />
      ) : (
        <PagedList
          {...{header, empty}}
          query={posted}
          itemsOf={page => page.trips}
          renderItem={trip => <PostedTripCard trip={trip} />}
        />
      )}
    </Screen>
  );
}

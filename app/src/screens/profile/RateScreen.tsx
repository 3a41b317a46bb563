import {firstName, type Booking} from '@carpool/core';
import {useBookingQuery} from '../../api/bookings';
import {
  EmptyState,
  QueryState,
  Screen,
  SkeletonCards,
  type EmptyStateProps,
} from '../../components';
import {countStars} from '../../components/person/ReviewBody';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes/params';
import {RateForm} from './RateForm';

const ratedRole = ({role}: Booking) => (role === 'rider' ? 'driver' : 'rider');

function whyNot(booking: Booking): EmptyStateProps {
  if (booking.myStars !== null) {
    const name = firstName(booking[ratedRole(booking)].name);
    const message = t('profile.rate.doneHelp', {name, stars: countStars(booking.myStars)});
    return {icon: 'star', tone: 'warning', title: t('profile.rate.done'), message};
  }
  const reason = booking.boardedAt ? 'closed' : 'notBoarded';
  return {
    icon: 'star-off-outline',
    title: t(`profile.rate.${reason}`),
    message: t(`profile.rate.${reason}Help`),
  };
}

export function RateScreen({route, navigation}: ScreenProps<'Rate'>) {
  const query = useBookingQuery(route.params.bookingId);
  const booking = query.currentData;
  const backToTrips = () => navigation.popTo('Tabs', {screen: 'Trips'});

  if (booking?.canRate) {
    return (
      <RateForm key={booking.id} booking={booking} role={ratedRole(booking)} onDone={backToTrips} />
    );
  }
  return (
    <Screen title={t('profile.rate.title')}>
      <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
        {loaded => (
          <EmptyState
            {...whyNot(loaded)}
            action={{label: t('profile.rate.backToTrips'), onPress: backToTrips}}
          />
        )}
      </QueryState>
    </Screen>
  );
}

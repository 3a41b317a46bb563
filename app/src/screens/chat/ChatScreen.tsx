import {firstName} from '@carpool/core';
import {useBookingQuery} from '../../api/bookings';
import {Button, QueryState, Screen, Sheet, Skeleton, Stack, useSheet} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation, type ScreenProps} from '../../routes/params';
import {space} from '../../theme';
import {BlockButton} from '../safety/BlockButton';
import {Conversation} from './Conversation';
import {RideLine} from './RideLine';
import {useThread} from './useThread';

// A tap on a notice can turn an open chat to another booking, which must start from nothing.
export const ChatScreen = ({route: {params}}: ScreenProps<'Chat'>) => (
  <Chat key={params.bookingId} bookingId={params.bookingId} />
);

function Chat({bookingId}: {bookingId: string}) {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const {thread, state} = useThread(bookingId);
  const booking = useBookingQuery(bookingId);
  const other = booking.currentData?.[booking.currentData.role === 'rider' ? 'driver' : 'rider'];
  const name = firstName(other?.name ?? '');
  const ready = state.loaded && other !== undefined;

  const query = {
    currentData: ready ? state : undefined,
    error: ready ? undefined : (state.error ?? booking.error),
    isFetching: false,
    refetch() {
      thread.connect();
      void booking.refetch();
    },
  };

  return (
    <Screen
      scroll={false}
      title={other?.name ?? t('chat.title')}
      action={
        other && {
          icon: 'dots-vertical',
          label: t('chat.options'),
          onPress: sheet.open,
        }
      }>
      {booking.currentData && <RideLine booking={booking.currentData} />}
      <QueryState query={query} skeleton={<LoadingBubbles />}>
        {() => <Conversation bookingId={bookingId} name={name} thread={thread} state={state} />}
      </QueryState>
      {other && (
        <Sheet {...sheet} title={t('chat.options')}>
          <Button
            compact
            variant="quiet"
            icon="flag-outline"
            label={t('chat.report', {name})}
            onPress={() => {
              sheet.onClose();
              navigation.navigate('Report', {userId: other.id, bookingId});
            }}
          />
          <BlockButton person={other} />
        </Sheet>
      )}
    </Screen>
  );
}

const LoadingBubbles = () => (
  <Stack role="progressbar" aria-label={t('common.loading')} style={{padding: space.lg}}>
    <Skeleton width={200} height={52} />
    <Stack align="flex-end">
      <Skeleton width={160} height={52} />
    </Stack>
    <Skeleton width={230} height={52} />
  </Stack>
);

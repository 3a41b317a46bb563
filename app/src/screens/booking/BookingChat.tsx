import {tripWindows, type Booking} from '@carpool/core';
import {StyleSheet, View} from 'react-native';
import {Button, UnreadDot} from '../../components';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {otherName} from './RatingPrompt';

/** The way into a booking's thread, from when its fare is held until the thread closes. */
export function BookingChat({booking, now}: {booking: Booking; now: Date}) {
  const navigation = useAppNavigation();
  const {id, status, trip} = booking;
  const closed = now >= tripWindows(new Date(trip.departAt)).chatClosesAt;
  const unread = useUnread().bookingIds.includes(id);
  if (closed || status === 'pending_payment' || (status === 'expired' && !unread)) return null;
  return (
    <View>
      <Button
        compact
        variant="outline"
        icon="message-text-outline"
        label={t(unread ? 'chat.openUnread' : 'chat.open', {name: otherName(booking)})}
        onPress={() => navigation.navigate('Chat', {bookingId: id})}
      />
      {unread && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({dot: {position: 'absolute', top: -2, right: -2}});

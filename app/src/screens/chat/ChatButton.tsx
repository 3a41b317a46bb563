import {StyleSheet, View} from 'react-native';
import {Button, UnreadDot} from '../../components';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes/params';

export function ChatButton({bookingId, name}: {bookingId: string; name: string}) {
  const navigation = useAppNavigation();
  const unread = useUnread().bookingIds.includes(bookingId);
  return (
    <View>
      <Button
        compact
        variant="outline"
        icon="message-text-outline"
        label={t(unread ? 'chat.openUnread' : 'chat.open', {name})}
        onPress={() => navigation.navigate('Chat', {bookingId})}
      />
      {unread && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({dot: {position: 'absolute', top: -2, right: -2}});

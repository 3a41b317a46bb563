import moment from 'moment-timezone';
import {useRef, type ComponentProps} from 'react';
import {View} from 'react-native';
import {GiftedChat} from 'react-native-gifted-chat';
import {toApiError} from '../../api';
import {Banner, Button, EmptyState, showToast, Stack, Text} from '../../components';
import {formatDay} from '../../format/time';
import {useMe, useOnline} from '../../hooks';
import {t} from '../../i18n';
import {askToNotify} from '../../push/permission';
import {makeStyles} from '../../theme';
import {Bubble} from './Bubble';
import {Composer} from './Composer';
import {toRows, type ChatRow} from './rows';
import type {ThreadState} from './thread/state';
import type {Thread} from './thread/thread';

type ListRef = NonNullable<ComponentProps<typeof GiftedChat<ChatRow>>['messagesContainerRef']>;

interface Props {
  bookingId: string;
  /** The other person's first name. */
  name: string;
  thread: Thread;
  state: ThreadState;
}

export function Conversation({bookingId, name, thread, state}: Props) {
  const styles = useStyles();
  const me = useMe();
  const online = useOnline();
  const list = useRef(null) as unknown as ListRef;
  const {closedReason, reconnecting, hasEarlier} = state;
  const rows = toRows(state, me.id);

  function send(body: string) {
    thread.send(body);
    list.current?.scrollToOffset({offset: 0, animated: false});
    askToNotify();
  }

  const loadEarlier = () =>
    thread.loadEarlier().catch(error => showToast(toApiError(error).message, 'error'));

  const toolbar = (
    <Stack gap="xs" style={styles.toolbar}>
      {closedReason ? (
        <Banner icon="lock-outline" message={t(`chat.closed.${closedReason}`, {name})} />
      ) : (
        <>
          {reconnecting && online && (
            <Text role="status" variant="meta" color="muted" align="center">
              {t('chat.reconnecting')}
            </Text>
          )}
          <Composer bookingId={bookingId} onSend={send} />
        </>
      )}
    </Stack>
  );

  return (
    <GiftedChat<ChatRow>
      messages={rows}
      user={{_id: me.id}}
      messagesContainerRef={list}
      isDayAnimationEnabled={false}
      // The header and the offline strip vary in height, so the view finds its own place.
      keyboardAvoidingViewProps={{
        behavior: 'padding',
        automaticOffset: true,
        keyboardVerticalOffset: 0,
      }}
      renderMessage={({currentMessage}) => (
        <Bubble
          row={currentMessage}
          otherName={name}
          onRetry={closedReason ? undefined : thread.retry}
          onDiscard={thread.discard}
        />
      )}
      renderDay={({createdAt}) => (
        <Text variant="label" color="muted" align="center" style={styles.day}>
          {formatDay(moment(createdAt).format('YYYY-MM-DD'))}
        </Text>
      )}
      loadEarlierMessagesProps={{isAvailable: hasEarlier, isLoading: false, onPress: loadEarlier}}
      renderLoadEarlier={() => (
        <Button compact variant="text" label={t('chat.earlier')} onPress={loadEarlier} />
      )}
      renderChatFooter={() =>
        rows.length === 0 && (
          <View style={styles.empty}>
            <EmptyState
              icon="message-text-outline"
              title={t('chat.emptyTitle')}
              message={closedReason ? undefined : t('chat.emptyMessage', {name})}
            />
          </View>
        )
      }
      renderInputToolbar={() => toolbar}
    />
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  toolbar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  day: {paddingVertical: space.md},
  empty: {position: 'absolute', inset: 0, overflow: 'hidden'},
}));

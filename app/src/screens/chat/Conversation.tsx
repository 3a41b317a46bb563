import {useRef, type ComponentProps} from 'react';
import {MessagesContainer} from 'react-native-gifted-chat';
import {toApiError} from '../../api';
import {Banner, Button, EmptyState, showToast, Stack, Text} from '../../components';
import {KeyboardLift} from '../../device/KeyboardLift';
import {useMe, useOnline} from '../../hooks';
import {t} from '../../i18n';
import {askToNotify} from '../../push/permission';
import {makeStyles} from '../../theme';
import {Bubble} from './Bubble';
import {Composer} from './Composer';
import {DayHeading} from './DayHeading';
import {toRows, type ChatRow} from './rows';
import type {ThreadState} from './thread/state';
import type {Thread} from './thread/thread';

type ListRef = NonNullable<ComponentProps<typeof MessagesContainer<ChatRow>>['forwardRef']>;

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

  if (closedReason === 'ended') {
    return (
      <EmptyState
        icon="lock-outline"
        title={t('chat.endedTitle')}
        message={t('chat.closed.ended')}
      />
    );
  }
  return (
    <KeyboardLift>
      {rows.length === 0 ? (
        <Stack style={styles.empty}>
          <EmptyState
            icon="message-text-outline"
            title={t('chat.emptyTitle')}
            message={closedReason ? undefined : t('chat.emptyMessage', {name})}
          />
        </Stack>
      ) : (
        // Gifted Chat's list alone: its frame would add a second KeyboardProvider to the app's.
        <MessagesContainer<ChatRow>
          messages={rows}
          user={{_id: me.id}}
          forwardRef={list}
          isDayAnimationEnabled={false}
          listProps={{tabIndex: 0}}
          renderMessage={({currentMessage}) => (
            <Bubble
              row={currentMessage}
              otherName={name}
              onRetry={closedReason ? undefined : thread.retry}
              onDiscard={thread.discard}
            />
          )}
          renderDay={({createdAt}) => <DayHeading at={createdAt} />}
          loadEarlierMessagesProps={{
            isAvailable: hasEarlier,
            isLoading: false,
            onPress: loadEarlier,
          }}
          renderLoadEarlier={() => (
            <Button variant="text" label={t('chat.earlier')} onPress={loadEarlier} />
          )}
        />
      )}
      <Stack gap="xs" style={styles.toolbar}>
        {closedReason ? (
          <Banner icon="lock-outline" message={t(`chat.closed.${closedReason}`, {name})} />
        ) : (
          <>
            {reconnecting && online && (
              <Text role="status" variant="meta" align="center">
                {t('chat.reconnecting')}
              </Text>
            )}
            <Composer bookingId={bookingId} onSend={send} />
          </>
        )}
      </Stack>
    </KeyboardLift>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  toolbar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  empty: {flex: 1, overflow: 'hidden'},
}));

import type {ChatTicket, ClientEvent, Messages, MessagesQuery, ServerEvent} from '@carpool/core';
import {openSocket} from '../device/chatSocket';
import type {AppDispatch, AppThunk} from '../store';
import {threadSeen} from '../store/savedChat';
import {api, UNCHECKED} from './api';
import {serverUrl} from './http';

export interface SocketHandlers {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  /** Also called when the socket never opened. */
  onClose(): void;
}

export interface ChatSocket {
  send(event: ClientEvent): void;
  close(): void;
}

/** One thread's two ways to the server. */
export interface ChatLink {
  fetch(query: MessagesQuery): Promise<Messages>;
  connect(handlers: SocketHandlers): ChatSocket;
}

const {endpoints, useMarkThreadReadMutation} = api.injectEndpoints({
  endpoints: build => ({
    // Not a query: the thread merges pages itself, and a cached page would hide missed messages.
    fetchMessages: build.mutation<Messages, MessagesQuery & {bookingId: string}>({
      ...UNCHECKED,
      query: ({bookingId, ...params}) => ({url: `/bookings/${bookingId}/messages`, params}),
    }),
    issueChatTicket: build.mutation<ChatTicket, string>({
      ...UNCHECKED,
      query: bookingId => ({url: `/bookings/${bookingId}/chat-ticket`, method: 'POST'}),
    }),
    markThreadRead: build.mutation<unknown, {bookingId: string; upTo: string}>({
      ...UNCHECKED,
      query: ({bookingId, ...body}) => ({
        url: `/bookings/${bookingId}/messages/read`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_, error) => (error ? [] : ['Notices']),
    }),
  }),
});

export {useMarkThreadReadMutation};

const UNTRACKED = {track: false};

/** Saves a thread's latest messages on the phone, without marking them read. */
export const saveThread =
  (bookingId: string): AppThunk =>
  async (dispatch, getState) => {
    const {token} = getState().session;
    const page = await dispatch(endpoints.fetchMessages.initiate({bookingId}, UNTRACKED)).unwrap();
    if (getState().session.token === token) dispatch(threadSeen({bookingId, ...page}));
  };

export function createChatLink(dispatch: AppDispatch, token: string, bookingId: string): ChatLink {
  const url = serverUrl(`/bookings/${bookingId}/chat`).replace(/^http/, 'ws');
  const getTicket = async () =>
    (await dispatch(endpoints.issueChatTicket.initiate(bookingId, UNTRACKED)).unwrap()).ticket;
  return {
    fetch: query =>
      dispatch(endpoints.fetchMessages.initiate({bookingId, ...query}, UNTRACKED)).unwrap(),
    connect({onOpen, onEvent, onClose}) {
      let current: WebSocket | undefined;
      const made = openSocket(url, {token, getTicket}).then(socket => {
        socket.onopen = onOpen;
        socket.onmessage = ({data}) => onEvent(JSON.parse(String(data)) as ServerEvent);
        socket.onclose = onClose;
        current = socket;
      }, onClose);
      return {
        send: event => current?.send(JSON.stringify(event)),
        close: () => void made.then(() => current?.close()),
      };
    },
  };
}

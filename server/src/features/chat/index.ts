import {
  chatTicketSchema,
  emptySchema,
  idParamsSchema,
  messagesQuerySchema,
  messagesSchema,
  readMarkSchema,
  tripMessageSchema,
  tripMessageSentSchema,
  unreadSchema,
} from '@carpool/core';
import type {Api, Feature} from '../../platform/http/feature';
import {countUnreadNotices} from '../notices';
import {issueTicket, chatUserOf} from './admission';
import {clearUnread, forgetMessages} from './forget';
import {messageRiders} from './message-riders';
import {readMessages} from './messages';
import {addSocketRoute} from './socket-route';
import {loadReadableThread} from './thread';
import {followTripTime, listUnreadThreads, markThreadRead} from './unread';
import {mailUnread} from './unread-mail';

export const chat: Feature = {
  async routes(app, services) {
    const params = idParamsSchema;

    app.get(
      '/bookings/:id/messages',
      {
        schema: {
          summary: "A page of a booking's messages, and whether its thread is open",
          params,
          querystring: messagesQuerySchema,
          response: {200: messagesSchema},
        },
      },
      async request => {
        const user = chatUserOf(request);
        const {closedReason} = await loadReadableThread(services, user);
        const page = await readMessages(services.db, user, request.query);
        return {...page, open: closedReason === null, closedReason};
      },
    );

    app.post(
      '/bookings/:id/messages/read',
      {
        schema: {
          summary: 'Mark a message and all before it as read',
          params,
          body: readMarkSchema,
          response: {200: emptySchema},
        },
      },
      async request => {
        const thread = await loadReadableThread(services, chatUserOf(request));
        await markThreadRead(services, thread, Number(request.body.upTo));
        return {};
      },
    );

    app.post(
      '/trips/:id/messages',
      {
        schema: {
          summary: "Send one message to each of your riders' threads",
          params,
          body: tripMessageSchema,
          response: {201: tripMessageSentSchema},
        },
      },
      async (request, reply) => {
        const riders = await messageRiders(
          services,
          chatUserOf(request),
          request.params.id,
          request.body.body,
        );
        return reply.status(201).send({riders});
      },
    );

    app.post(
      '/bookings/:id/chat-ticket',
      {
        schema: {
          summary: 'A single-use ticket that lets a browser open WS /bookings/{id}/chat',
          params,
          response: {201: chatTicketSchema},
        },
      },
      async (request, reply) =>
        reply.status(201).send({ticket: await issueTicket(services, chatUserOf(request))}),
    );

    app.get(
      '/me/unread',
      {
        schema: {
          summary: 'The threads and notices you have yet to read',
          response: {200: unreadSchema},
        },
      },
      async ({viewer}) => {
        const [threads, count] = await Promise.all([
          listUnreadThreads(services, viewer.id),
          countUnreadNotices(services.db, viewer.id),
        ]);
        return {...threads, ...count};
      },
    );

    // In a scope of its own, since the plugin wraps every route that it can see.
    await app.register((scope: Api) => addSocketRoute(scope, services));
  },
  deadlines: {end_thread: ({db}, bookingId) => clearUnread(db, [bookingId])},
  bulkDeadlines: {mail_unread: mailUnread},
  subscriptions: [followTripTime, forgetMessages],
};

import {shift, TICKET_PREFIX} from '@carpool/core';
import type {FastifyRequest} from 'fastify';
import {spendQuota} from '../../platform/http/quota';
import {bearerToken} from '../../platform/http/authentication';
import {unauthenticated} from '../../platform/http/errors';
import {hashToken, randomToken} from '../../platform/secrets';
import type {Services} from '../../platform/services';
import {TICKET_LIFE, TICKETS_ISSUED} from './limits';
import {loadOpenThread, type ChatUser} from './thread';

type ThreadRequest = FastifyRequest<{Params: {id: string}}>;

export const chatUserOf = (request: ThreadRequest): ChatUser => ({
  bookingId: request.params.id.toLowerCase(),
  viewerId: request.viewer.id,
  sessionHash: hashToken(bearerToken(request) ?? ''),
});

export async function issueTicket(services: Services, user: ChatUser): Promise<string> {
  const {db, clock} = services;
  const {bookingId, sessionHash} = user;
  await spendQuota(services, TICKETS_ISSUED, user.viewerId);
  await loadOpenThread(services, user);
  const ticket = randomToken();
  const expiresAt = shift(clock.now(), TICKET_LIFE);
  await db.transaction().execute(async trx => {
    // A sign-out at this very moment either waits, or has already won.
    await trx
      .selectFrom('sessions')
      .select('userId')
      .where('tokenHash', '=', sessionHash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(unauthenticated);
    await trx
      .deleteFrom('chatTickets')
      .where('sessionHash', '=', sessionHash)
      .where('expiresAt', '<=', clock.now())
      .execute();
    await trx
      .insertInto('chatTickets')
      .values({ticketHash: hashToken(ticket), sessionHash, bookingId, expiresAt})
      .execute();
  });
  return ticket;
}

const redeemTicket = (
  {db, clock}: Services,
  ticket: string,
  bookingId: string,
): Promise<ChatUser> =>
  db
    .deleteFrom('chatTickets')
    .using('sessions')
    .whereRef('sessions.tokenHash', '=', 'chatTickets.sessionHash')
    .where('ticketHash', '=', hashToken(ticket))
    .where('bookingId', '=', bookingId)
    .where('expiresAt', '>', clock.now())
    .returning(['bookingId', 'sessionHash', 'sessions.userId as viewerId'])
    .executeTakeFirstOrThrow(unauthenticated);

/** Who is opening a socket. A ticket travels as a subprotocol, since addresses end up in logs. */
export async function identify(services: Services, request: ThreadRequest): Promise<ChatUser> {
  const offered = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/);
  const ticket = offered?.find(name => name.startsWith(TICKET_PREFIX))?.slice(TICKET_PREFIX.length);
  if (ticket) return redeemTicket(services, ticket, request.params.id);
  if (!request.viewer) throw unauthenticated();
  return chatUserOf(request);
}

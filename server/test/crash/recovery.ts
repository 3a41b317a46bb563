import {dayIn, MINUTE, type SearchResults} from '@carpool/core';
import {setTimeout as sleep} from 'node:timers/promises';
import {bookedPair, openChat} from '../chat-client';
import type {Cluster} from './cluster';

/** Waits for `check` to give true, and gives up with its name or its own last error. */
export async function eventually(what: string, check: () => boolean | Promise<boolean>) {
  let cause: unknown;
  for (const limit = Date.now() + 2 * MINUTE; Date.now() < limit; await sleep(100)) {
    try {
      if (await check()) return;
    } catch (error) {
      cause = error;
    }
  }
  throw new Error(`It never came about that ${what}`, {cause});
}

/** Opens a thread with one end on each server, and gives a check to run once the database is back. */
export async function watchRecovery({world, servers}: Cluster) {
  const {id, ...pair} = await bookedPair(world);
  const ends = [pair.rider, pair.driver].map(
    (person, side) => () => openChat(servers[side]!.url, id, person),
  );
  const chats = await Promise.all(ends.map(open => open()));

  async function chatCrosses() {
    for (const [side, open] of ends.entries()) {
      // A socket that was at work when the database went is closed, and the app opens another.
      if (chats[side]!.socket.readyState !== chats[side]!.socket.OPEN) chats[side] = await open();
    }
    const text = crypto.randomUUID();
    for (const [side, chat] of chats.entries()) {
      await chat.send(text + side);
      const other = chats[1 - side]!;
      await eventually(
        'a message crossed',
        () => other.bodies().includes(text + side) || other.socket.readyState !== other.socket.OPEN,
      );
    }
    return chats.every(({socket}) => socket.readyState === socket.OPEN);
  }

  return async () => {
    for (const server of servers) await eventually('a server was healthy', server.isHealthy);
    await eventually('chat crossed both ways', chatCrosses);
    for (const {socket} of chats) socket.terminate();

    const [driver, rider] = [await world.driver(), await world.student()];
    const trip = await world.postTrip(driver, {from: 'Boston, MA', hoursAhead: 60});
    const date = dayIn(trip.departAt, trip.origin.timeZone);
    const search = `GET /trips?${new URLSearchParams({origin: trip.origin.id, dest: trip.dest.id, date})}`;
    for (const server of servers) {
      const {body} = await server.call<SearchResults>(search, rider);
      if (!body.trips?.some(({id}) => id === trip.id)) throw new Error('Search missed a new trip');
    }

    // The gateway's answer is lost, so only a server's deadline can finish this booking.
    const booking = await world.book(rider, trip, {cardToken: 'tok_timeout'});
    await eventually('a deadline settled a booking', async () => {
      const {body} = await rider.get<typeof booking>(`/bookings/${booking.id}`);
      return body.status === 'held';
    });
    await world.succeeded(driver.patch(`/trips/${trip.id}`, {blockedSeats: [3, 4, 5]}));
  };
}

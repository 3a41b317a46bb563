import {HOUR, type Booking} from '@carpool/core';
import {hash} from 'node:crypto';
import {ownsSecret} from '../../src/entry/production/secret-check';
import {accountCalls, PASSWORD} from '../accounts';
import {openChat} from '../chat-client';
import {addPhoto} from '../photos';
import type {World} from '../world';

export const SAMPLE_SECRET = 'a sample secret that protects only sample data';
const MESSAGES = ['Sample message: see you at the library.', 'Sample reply: I have one bag 🎒'];

export const digestOf = (bytes: Buffer) => hash('sha256', bytes);

export async function ledgerOf({services: {db}}: World) {
  const rows = await db
    .selectFrom('ledgerEntries')
    .select(({fn}) => ['account', fn.sum<number>('amountCents').as('cents')])
    .groupBy('account')
    .orderBy('account')
    .execute();
  return Object.fromEntries(rows.map(({account, cents}) => [account, cents]));
}

async function samplePhoto(world: World, student: {token: string}) {
  const url = (await addPhoto(world, student)).photoUrl ?? '';
  return {url, digest: digestOf((await world.app.inject({url})).rawPayload)};
}

/**
 * Plays a few days of sample use through the API, and gives what a copy of the database must still
 * show. The server must be listening. Its deadlines are stopped at the end, with work waiting.
 */
export async function playScene(world: World) {
  const {succeeded} = world;
  await ownsSecret(world.services);
  const accounts = accountCalls(world);
  const rider = await accounts.join('rider@sample.cornell.edu', {name: 'Sample Rider'});
  const driver = await world.driver({name: 'Sample Driver'});
  const bookAhead = async (hoursAhead: number) =>
    world.book(rider, await world.postTrip(driver, {hoursAhead, pickupNote: 'Sample ride'}));

  const [completed, cancelled, noShow] = [
    await bookAhead(3),
    await bookAhead(20),
    await bookAhead(30),
  ];
  await succeeded(rider.post(`/bookings/${cancelled.id}/cancel`));
  await world.board(driver, completed);
  await succeeded(rider.post('/ratings', {bookingId: completed.id, stars: 4, comment: 'Sample'}));
  await world.advance(48 * HOUR);

  const [upcoming, unboarded] = [await bookAhead(6), await bookAhead(10 * 24)];
  for (const [turn, {token}] of [rider, driver].entries()) {
    const chat = await openChat(world.services.settings.publicUrl, upcoming.id, {token});
    await chat.send(MESSAGES[turn] ?? '');
    chat.socket.close();
  }
  const photo = await samplePhoto(world, driver);

  await world.workers.stop();
  const newcomer = 'newcomer@sample.cornell.edu';
  await succeeded(accounts.signUp(newcomer, {name: 'Sample Newcomer'}));

  const bookings = [completed, cancelled, noShow, upcoming, unboarded];
  const statusOf = async ({id}: Booking) =>
    [id, (await succeeded(rider.get<Booking>(`/bookings/${id}`))).status] as const;
  return {
    note: 'Sample data. These people, rides and secrets are made up.',
    now: world.clock.now().toISOString(),
    secret: SAMPLE_SECRET,
    password: PASSWORD,
    rider: {email: rider.email, token: rider.token},
    driver: {id: driver.id, name: driver.name, token: driver.token, ratingAvg: 4},
    newcomer,
    photo,
    messages: MESSAGES,
    statuses: Object.fromEntries(await Promise.all(bookings.map(statusOf))),
    upcoming: {
      id: upcoming.id,
      tripId: upcoming.trip.id,
      departAt: upcoming.trip.departAt,
      pickupCode: upcoming.pickupCode,
    },
    unboarded: {id: unboarded.id, departAt: unboarded.trip.departAt},
    ledger: await ledgerOf(world),
  };
}

export type Facts = Awaited<ReturnType<typeof playScene>>;

import {dayIn} from '@carpool/core';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {openChat} from '../../../test/chat-client';
import {deletionCalls} from '../../../test/deletion';
import {addPhoto} from '../../../test/photos';
import {shareRide} from '../../../test/shared-ride';
import {useWorld} from '../../../test/use-world';

const world = useWorld();
const {leave, tablesHolding} = deletionCalls(world);

/** The tables that may still hold a deleted student's id, and why. docs/accounts.md tells students. */
const KEPT = {
  users: 'the anonymous row that the rest refer to',
  user_changes: "tells each process's search index of the deletion",
  trip_announcements: 'each goes as soon as it has been matched against alerts',
  former_addresses: 'knows the address if it rejoins',
  trips: 'the ledger',
  bookings: 'the ledger',
  payouts: 'the ledger',
  driver_balances: 'the ledger',
  carried_fares: 'typical fares',
  companions: 'who shared a car',
  ratings: 'stars count on',
  star_counts: 'stars count on',
  rider_stars: 'stars count on',
  blocks: "other people's blocks",
  absences: 'missed rides count on',
  reports: 'safety',
  report_messages: 'safety',
};

/** Tables with a foreign key to users, or a column named as one would be. */
async function tablesAboutPeople() {
  const {rows} = await sql<{name: string}>`
    select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
    union select table_name from information_schema.columns
    join pg_tables on tablename = table_name and schemaname = table_schema
    where table_schema = 'public' and column_name ~ '(user|owner|driver|rider|student)_id$'
  `.execute(world.services.db);
  return rows.map(({name}) => name);
}

/** A student who has used everything. What they typed contains "Zebra". */
async function busyStudent() {
  const [ann, dana] = [await world.driver({name: 'Ann Zebra'}), await world.driver()];
  const {succeeded} = world;
  const carId = (await succeeded(ann.post('/cars', {model: 'Zebra GT', color: 'Zebra', layout: 5})))
    .id;
  await succeeded(ann.patch('/me', {bio: 'Zebra keeper'}));
  await succeeded(ann.put('/me/push-token', {pushToken: 'Zebra phone'}));
  await addPhoto(world, ann);

  const {trip, bookingIds} = await shareRide(world, {...ann, carId}, [dana]);
  const [bookingId] = bookingIds;
  await succeeded(ann.post(`/trips/${trip.id}/complete`));
  const url = await world.listen();
  for (const person of [ann, dana]) {
    await succeeded(person.post('/ratings', {bookingId, stars: 5, comment: 'Zebra talk'}));
    const chat = await openChat(url, bookingId, person);
    await chat.send(person === ann ? 'Zebra crossing' : 'Hello');
    chat.socket.close();
  }
  // A stranger's alert tells her of Ann's next trip, with Ann's card.
  const {departAt} = world.tripBody(carId, {hoursAhead: 200});
  const route = {origin: trip.origin.id, dest: trip.dest.id};
  const stranger = await world.student();
  await succeeded(
    stranger.post('/alerts', {...route, date: dayIn(departAt, trip.origin.timeZone)}),
  );
  await world.postTrip({...ann, carId}, {pickupNote: 'Zebra Lane', departAt});
  await world.advance(0);
  expect((await stranger.get('/notices')).body.notices[0].body).toContain('Ann Zebra');

  const date = dayIn(world.tripBody(dana.carId).departAt, trip.origin.timeZone);
  await succeeded(ann.post('/alerts', {...route, date}));
  await world.postTrip(dana);
  await succeeded(world.guest.post('/auth/reset', {email: ann.email}));
  await world.advance(0);
  await succeeded(ann.put(`/blocks/${(await world.student()).id}`));
  await world.workers.stop();
  await succeeded(world.guest.post('/auth/resend', {email: ann.email}));
  return ann;
}

test('deletion empties every table that refers to the student, except those known to stay', async () => {
  const ann = await busyStudent();
  const toErase = (await tablesAboutPeople()).filter(table => !(table in KEPT));
  // A new table fails here until busyStudent fills it, or KEPT says why it stays.
  const filled = await tablesHolding(ann.id);
  expect(toErase.filter(table => !filled.includes(table))).toEqual([]);

  await world.succeeded(leave(ann));
  const left = await tablesHolding(ann.id);
  expect(left.filter(table => toErase.includes(table) || table === 'blocks')).toEqual([]);
  for (const detail of ['Zebra', ann.email]) expect(await tablesHolding(detail)).toEqual([]);
});

import {DAY} from '@carpool/core';
import {expect, test, vi} from 'vitest';
import {cardAt, UNBUILT_WEB_ROOT} from '../../../test/pages';
import {useWorld} from '../../../test/use-world';

const world = useWorld({webRoot: UNBUILT_WEB_ROOT});

const preview = path => world.guest.get(`/preview?path=${encodeURIComponent(path)}`);

test("a link shows the day and fare of its own stops, which are the booking's", async () => {
  const trip = await world.postTrip(await world.driver(), {partWayFares: true});
  const [pickup, dropoff] = ['Binghamton', 'Scranton'].map(name =>
    trip.stops.find(({place}) => place.name === name),
  );
  const stops = {pickupId: pickup.place.id, dropoffId: dropoff.place.id};
  const {fareCents} = await world.book(await world.student(), trip, stops);
  const path = `trips/${trip.id}?${new URLSearchParams(stops)}`;

  expect((await preview(path)).body).toEqual({
    status: 'open',
    origin: pickup.place,
    dest: dropoff.place,
    date: '2027-02-04',
    ride: {departAt: trip.departAt, pickupAt: pickup.at, fareCents, seatsFree: 3},
  });
  expect(await cardAt(world, `${path}&utm_source=chat.example`)).toMatchObject({
    title: expect.stringMatching(/^Binghamton → Scranton · Thu, Feb 4, about 1\d:\d[05] AM EST$/),
    description: '$15 a seat · 3 seats left. Book with your school e-mail.',
  });
  expect(await cardAt(world, `trips/${trip.id}/checkout/3?pickupId=nowhere`)).toMatchObject({
    title: 'Ithaca → New York City · Thu, Feb 4, 10:00 AM EST',
    description: expect.stringMatching(/^\$40 a seat/),
  });
});

test('a ride that is full, has left, was cancelled or never was says so', async () => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver, {blockedSeats: [3, 4, 5]});
  const told = async (path = `trips/${trip.id}`) => {
    const {status, body} = await preview(path);
    return [body.status ?? status, (await cardAt(world, path)).description];
  };
  await world.book(await world.student(), trip);
  expect(await told()).toEqual(['full', 'This ride is full.']);
  const now = world.clock.now();
  world.clock.set(new Date(trip.departAt));
  expect(await told()).toEqual(['departed', 'This ride has left.']);
  world.clock.set(now);
  await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
  expect(await told()).toEqual(['cancelled', 'This ride was cancelled.']);
  for (const id of [crypto.randomUUID(), 'cut-sho']) {
    expect(await told(`trips/${id}`)).toEqual([404, expect.stringMatching(/^Find another/)]);
  }
});

test('a wanted ride shows its route and day, as text, for as long as it is wanted', async () => {
  const student = await world.student();
  const [origin, dest] = ["Coeur d'Alene", 'Spokane, WA'].map(name => world.place(name).id);
  const wanted = {origin, dest, date: '2027-02-02'};
  const {id} = await world.succeeded(student.post('/alerts', {...wanted, lastDate: '2027-02-04'}));
  const bare = `drive?${new URLSearchParams(wanted)}`;
  const path = `${bare}&alert=${id}`;
  expect((await preview(path)).body).toMatchObject({status: 'wanted', ride: null});
  expect((await cardAt(world, path)).title).toBe(
    'Ride wanted: Coeur d&#39;Alene → Spokane · Tue, Feb 2',
  );
  expect((await cardAt(world, bare.replace('2027-02-02', '"><script>'))).title).toMatch(/Spokane$/);
  // A link that names no alert reads the same whether or not anyone wants the ride.
  for (const other of [bare, `drive?origin=${dest}&dest=${origin}`])
    expect((await preview(other)).body.status).toBe('wanted');
  for (const other of [`${bare}&alert=cut`, `drive?origin=${dest}&dest=${origin}&alert=${id}`])
    expect((await preview(other)).body.status).toBe('ended');

  await world.advance(2 * DAY);
  expect((await preview(path)).body).toMatchObject({status: 'wanted', date: '2027-02-03'});
  await world.succeeded(student.delete(`/alerts/${id}`));
  expect((await preview(path)).body.status).toBe('passed');
  expect(await cardAt(world, path.replace('2027-02-02', '2027-02-04'))).toMatchObject({
    title: 'Coeur d&#39;Alene → Spokane · Thu, Feb 4',
    description: expect.stringMatching(/^This request has ended/),
  });
  expect((await preview(`drive?origin=${origin}&dest=nowhere`)).status).toBe(404);
  expect(await cardAt(world, 'drive')).toEqual({});
});

test('the app still opens when its card cannot be made', async () => {
  const away = vi.spyOn(world.services.db, 'selectFrom').mockImplementation(() => {
    throw new Error('The database is away');
  });
  const page = await world.app.inject({url: `/app/trips/${crypto.randomUUID()}`});
  away.mockRestore();
  expect(page.statusCode).toBe(200);
  expect(page.body).toContain('id="root"');
});

import {fareFor, milesBetween, pickupStops} from '@carpool/core';
import fc from 'fast-check';
import {describe, expect, it, vi} from 'vitest';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();
const idOf = query => world.place(query).id;
const namesOf = ({stops}) => stops.map(({place}) => place.name);

async function posted(options) {
  const driver = await world.driver();
  const trip = await world.postTrip(driver, options);
  return {driver, trip, change: changes => driver.patch(`/trips/${trip.id}`, changes)};
}

const search = async (rider, from, to) =>
  (await rider.get(`/trips?origin=${idOf(from)}&dest=${idOf(to)}&date=2027-02-04`)).body.trips;

describe('via places', () => {
  const texas = {from: 'Kerrville, TX', to: 'Lorena, TX'};

  it('become stops that riders find, even with the other stops off', async () => {
    const {trip} = await posted({...texas, viaIds: [idOf('Austin, TX')], stopsOnTheWay: false});
    expect(namesOf(trip)).toEqual(['Kerrville', 'Austin', 'Lorena']);
    const found = await search(await world.student(), 'Kerrville, TX', 'Austin, TX');
    expect(found.map(({id}) => id)).toContain(trip.id);
  });

  it('are offered by directions, as other roads that a trip can then take', async () => {
    const driver = await world.driver();
    const url = `/directions?origin=${idOf('Ithaca, NY')}&dest=${idOf('New York City')}`;
    const [{viaIds, miles, minutes}] = (await driver.get(url)).body.alternatives;
    const planned = await driver.get(`${url}&via=${viaIds}`);
    expect(planned.body).toMatchObject({miles, minutes, alternatives: []});
    expect((await world.postTrip(driver, {viaIds})).route).toMatchObject({miles, minutes});
    expect((await driver.get(`${url}&via=nowhere`)).body.error.fields).toHaveProperty('via');
  });

  it.each([
    [['Nantucket, MA'], "We can't find a road"],
    [['Scranton', 'Scranton'], 'Scranton is already on this trip'],
    [['New York City'], 'New York City is already on this trip'],
    [['Scranton', 'Binghamton', 'Newark, NJ', 'Albany, NY'], 'at most 3'],
  ])('such as %j are refused', async (places, message) => {
    const driver = await world.driver();
    const body = world.tripBody(driver.carId, {viaIds: places.map(idOf)});
    const reply = await driver.post('/trips', body);
    expect(reply.status).toBe(422);
    expect(reply.body.error.fields.viaIds).toContain(message);
  });

  it('are not undone by a change of stops that was planned on the old road', async () => {
    const {driver, trip, change} = await posted();
    const {services} = world;
    // The price is looked up after the plan and before the lock.
    const lookUp = vi.spyOn(services, 'suggestPrice').mockImplementationOnce(async route => {
      lookUp.mockRestore();
      await world.succeeded(change({viaIds: [idOf('Albany, NY')]}));
      return services.suggestPrice(route);
    });
    expect((await change({stopsOnTheWay: false})).body.error.code).toBe('trip_changed');
    expect(namesOf((await driver.get(`/trips/${trip.id}`)).body)).toContain('Albany');
  });

  it('can change until someone books, and a cancelled booking keeps its stops', async () => {
    const {trip, change} = await posted();
    const rider = await world.student();
    const booking = await world.book(rider, trip, {pickupId: idOf('Scranton')});
    const viaIds = [idOf('Albany, NY')];
    expect((await change({viaIds})).body.error.code).toBe('route_fixed');

    await rider.post(`/bookings/${booking.id}/cancel`, {});
    const {body: changed} = await change({viaIds});
    expect(namesOf(changed)).toContain('Albany');
    expect(namesOf(changed)).not.toContain('Scranton');
    expect((await rider.get(`/bookings/${booking.id}`)).body.pickup).toEqual(booking.pickup);
    const found = await search(rider, 'Albany, NY', 'New York City');
    expect(found.map(({id}) => id)).toContain(trip.id);

    expect((await change({viaIds: []})).body.stops).toEqual(trip.stops);
  });
});

it("a trip's stops can be turned off and on, except those that are booked", async () => {
  const {trip, change} = await posted();
  const [scranton, binghamton] = ['Scranton', 'Binghamton, NY'].map(idOf);
  await world.book(await world.student(), trip, {pickupId: binghamton});

  expect(namesOf((await change({skippedStopIds: [scranton]})).body)).not.toContain('Scranton');
  expect(namesOf((await change({priceCents: 3000, viaIds: []})).body)).not.toContain('Scranton');
  for (const changes of [{skippedStopIds: [binghamton]}, {stopsOnTheWay: false}]) {
    expect((await change(changes)).body.error).toMatchObject({code: 'stop_booked'});
  }
  expect((await change({skippedStopIds: []})).body.stops).toEqual(trip.stops);
});

it('luggage is unsaid until the driver says it', async () => {
  const {trip, change} = await posted();
  expect(trip.luggage).toBeNull();
  expect((await change({luggage: 'suitcase'})).body.luggage).toBe('suitcase');
  expect((await change({pickupNote: 'By the gate'})).body.luggage).toBe('suitcase');
  expect((await change({luggage: null})).body.luggage).toBeNull();
  expect((await change({luggage: 'piano'})).status).toBe(422);
});

describe('a part-way fare', () => {
  const leg = () => ({pickupId: idOf('Scranton')});

  it('is off unless given, and can be turned on later without changing a booking', async () => {
    const {trip, change} = await posted();
    const rider = await world.student();
    const booking = await world.book(rider, trip, leg());
    await change({partWayFares: true});
    expect((await rider.get(`/bookings/${booking.id}`)).body.fareCents).toBe(4000);
    const later = await world.book(await world.student(), trip, {...leg(), seat: 3});
    expect(later.fareCents).toBe(2200);
  });

  it('is charged when a higher fare was shown, and asked about when a lower one was', async () => {
    const {trip} = await posted({partWayFares: true});
    const rider = await world.student();
    const pay = body =>
      rider.post(`/trips/${trip.id}/bookings`, {seat: 2, cardToken: 'tok_ok', ...body});
    expect((await pay({fareCents: 2200})).body.error.code).toBe('price_changed');
    expect((await pay({...leg(), dropoffId: idOf('Binghamton, NY')})).status).toBe(422);
    expect((await pay({dropoffId: idOf('Cortland, OH')})).status).toBe(422);
    expect((await pay({...leg(), fareCents: 4000})).body.fareCents).toBe(2200);
  });

  it('is the same in search, on the trip and on the booking', async () => {
    const choices = fc.tuple(fc.integer({min: 1500, max: 6000}), fc.nat(), fc.nat());
    await fc.assert(
      fc.asyncProperty(choices, async ([priceCents, one, other]) => {
        const {driver, trip} = await posted({priceCents, partWayFares: true, hoursAhead: 96});
        const rider = await world.student();
        const from = one % (pickupStops(trip.stops).length - 1);
        const to = from + 1 + (other % (trip.stops.length - 1 - from));
        const [origin, dest] = [from, to].map(at => trip.stops[at].place.id);
        const {body} = await rider.get(`/trips?origin=${origin}&dest=${dest}&date=2027-02-05`);
        const match = body.trips.find(({id}) => id === trip.id);
        const [pickupId, dropoffId] = [match.pickup.place.id, match.dropoff.place.id];
        const booking = await world.book(rider, trip, {pickupId, dropoffId});
        const fare = fareFor(trip, milesBetween(trip.stops, booking.pickup, booking.dropoff));
        expect([match.priceCents, booking.fareCents]).toEqual([fare, fare]);
        await driver.post(`/trips/${trip.id}/cancel`);
      }),
      {seed: 44, numRuns: 12},
    );
  });
});

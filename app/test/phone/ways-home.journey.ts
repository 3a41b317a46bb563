import type {Bookings} from '@carpool/core';
import type {Student} from '../../../server/test/world';
import {open, pick, see, tap, world} from './harness';
import {choosePlace} from './steps';

async function pay(rider: Student, amount: string) {
  await tap('Continue to payment');
  await tap('Use test card');
  await tap(`Pay ${amount}`);
  await see("You're booked");
  return (await rider.get<Bookings>('/me/bookings')).body.bookings[0];
}

test('a rider books a close ride, knowing the gap, then searches the way back', async () => {
  const rider = await world.student();
  await world.postTrip(await world.driver());
  open(rider);
  await choosePlace('To', 'Edison, NJ');
  await tap(/^Thu, Feb 4/, 'radio');
  await tap(/Drops you in Newark, 2\d mi from Edison.*Dana Driver/);
  await see('You make your own way from there.');
  await tap('Seat 2, free');
  await see('Continue to payment');
  await see(/Drops you in Newark, 2\d mi from Edison/);
  expect(await pay(rider, '$40.00')).toMatchObject({dropoff: {place: {name: 'Newark'}}});
  await tap('Find the way back');
  await see(/Edison → Cornell/);
});

test('a rider finds a via ride in the month, arriving in time, and books it', async () => {
  const rider = await world.student({domain: 'utexas.edu'});
  const viaIds = [world.place('Austin, TX').id];
  await world.postTrip(await world.driver(), {from: 'Kerrville, TX', to: 'Lorena, TX', viaIds});
  open(rider);
  await choosePlace('From', 'Kerrville, TX');
  await choosePlace('To', 'Austin, TX');
  await tap(/^Change search/);
  await tap(/^Date:/);
  await tap('Thu, Feb 4, 1 ride from $40', 'radio');
  await tap('Show rides');
  await tap('Filters');
  await tap(/^Arrive by/, 'switch');
  await pick('Latest arrival, local time', '10:00');
  await see('No rides match');
  await pick('Latest arrival, local time', '12:00');
  await tap('Show 1 ride');
  await tap(/Part of Kerrville to Lorena/);
  await tap('Seat 2, free');
  expect(await pay(rider, '$40.00')).toMatchObject({dropoff: {place: {id: viaIds[0]}}});
});

test('a rider changes a stop and pays the new fare', async () => {
  const rider = await world.student();
  const trip = await world.postTrip(await world.driver(), {partWayFares: true});
  open(rider, `trips/${trip.id}`);
  await tap('Change drop-off');
  await tap(/^Scranton, PA/, 'radio');
  await see(/Lower fare for part of the way/);
  await tap('Seat 2, free');
  expect(await pay(rider, '$19.00')).toMatchObject({fareCents: 1900});
});

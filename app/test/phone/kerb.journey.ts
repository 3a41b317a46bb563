import {fill, open, phone, see, tap, until, world} from './harness';
import {bookedRide} from './steps';

test('a rider sends her trip details to the share sheet, without the code', async () => {
  const {rider, booking} = await bookedRide();
  open(rider, `bookings/${booking.id}`);
  await tap('Send trip details');
  await until(() => expect(phone.shared.join()).toMatch(/Dana Driver.*Blue Honda Civic/s));
  expect(phone.shared.join()).not.toMatch(new RegExp(`${booking.pickupCode}|undefined`));
});

test('a driver writes to all her riders, then removes one', async () => {
  const {driver, trip} = await bookedRide();
  await world.book(await world.student({name: 'Maya Chen'}), trip, {seat: 3});
  open(driver, `drive/${trip.id}`);
  await tap('Message all riders');
  await fill('Message', 'Bring a coat');
  await tap('Send to all');
  await see('Sent to 2 riders');
  await tap('Remove Maya');
  await tap('Yes, remove');
  await see('Maya was removed and refunded');
});

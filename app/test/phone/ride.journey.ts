import type {Booking, Trip} from '@carpool/core';
import {fill, gone, open, phone, pick, quit, see, setOnline, tap, until, world} from './harness';
import {bookedRide, choosePlace, spokenCode} from './steps';

test("a driver posts a trip with the system's pickers, within the price rule", async () => {
  const driver = await world.driver();
  open(driver);
  await tap('Drive');
  await choosePlace('To', 'New York City');
  await tap(/^Day:/);
  await pick('Or pick any day', '2027-02-11');
  await tap('Done');
  await pick('Departure time', '15:30');
  await see('via I-81');
  await tap('Next');
  await tap('Seat 3, free');
  await tap('Next');
  await fill('Seat price', '61');
  await see(/\$15.*\$60/);
  await fill('Seat price', '42');
  await tap('Next');
  await tap('Publish');
  await see('No riders yet');

  const {body} = await driver.get<{trips: Trip[]}>('/me/trips');
  expect(body.trips).toMatchObject([{departAt: '2027-02-11T20:30:00.000Z', priceCents: 4200}]);
});

test('a rider finds a ride, sees who drives, picks a seat and pays', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver);
  open(rider);
  await choosePlace('To', 'New York City');
  await tap(/^Thu, Feb 4/, 'radio');
  await tap(/\$40.*Dana Driver.*Junior.*Cornell University.*New driver/);
  await tap('Share this ride');
  await until(() => expect(phone.shared.join()).toContain(`/app/trips/${trip.id}`));
  await tap('Seat 3, free');
  await tap('Continue to payment');
  await fill('Card number', '4242424242424242');
  await fill('Expiry', '1230');
  await fill('CVC', '123');
  await tap('Pay $40.00');
  await see("You're booked");

  const {body} = await rider.get<{bookings: Booking[]}>('/me/bookings');
  expect(body.bookings).toMatchObject([{seatNo: 3, status: 'held'}]);
  await see(spokenCode(body.bookings[0]!.pickupCode));
  await until(() => expect(phone.prompted).toContain('notifications'));
  await until(() => expect(phone.reminders.size).toBe(1));
});

test('the pickup code comes from the keychain after a restart with no network', async () => {
  const {rider, booking} = await bookedRide();
  const code = booking.pickupCode!;
  open(rider, `bookings/${booking.id}`);
  await see(spokenCode(code));
  await tap('Back');
  await tap('Trips');
  await see(/Booked, Seat 2/);
  await quit();
  const stored = (entries: Map<string, unknown>) => JSON.stringify([...entries]);
  expect(stored(phone.keychain)).toContain(code);
  expect(stored(phone.storage)).not.toMatch(new RegExp(`\\b${code}\\b|${rider.token}`));

  setOnline(false);
  open();
  await see("You're offline");
  await tap('Trips');
  await tap(/Booked, Seat 2/);
  await see(spokenCode(code));
  setOnline(true);
  await gone("You're offline");
});

test("the driver enters the rider's code, is credited and rates them", async () => {
  const {driver, trip, booking} = await bookedRide();
  await world.setClock(trip.departAt);
  open(driver, `drive/${trip.id}`);
  await tap('Enter code');
  await fill('Pickup code', booking.pickupCode === '111111' ? '222222' : '111111');
  await see('4 tries left');
  await fill('Pickup code', booking.pickupCode!);
  await see('$36.00 credited to you');
  await tap('Mark complete');
  await tap('Complete');
  await tap('Rate Sam');
  await tap('5 stars');
  await tap('Submit rating');
  await gone('Submit rating');
  const {body} = await driver.get(`/bookings/${booking.id}`);
  expect(body).toMatchObject({status: 'completed', driverShareCents: 3600});
});

import {HOUR, shift} from '@carpool/core';
import {open, see, tap, world} from './harness';
import {bookedRide} from './steps';

test("a driver says that a rider didn't come, and she disputes it", async () => {
  const {driver, rider, trip, booking} = await bookedRide();
  await world.setClock(shift(new Date(trip.departAt), HOUR));
  open(driver, `drive/${trip.id}`);
  await tap("Sam didn't come");
  await tap("They didn't come");
  await see("You said Sam didn't come");

  open(rider, `bookings/${booking.id}`);
  await see("Dana says you didn't come");
  await tap('Dispute this');
  await tap('Dispute');
  await see(/^You disputed it/);
});

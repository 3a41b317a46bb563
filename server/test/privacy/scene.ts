import {dayIn} from '@carpool/core';
import sharp from 'sharp';
import {hashPassword} from '../../src/features/members/accounts/passwords';
import {PASSWORD} from '../accounts';
import {shareRide} from '../shared-ride';
import type {World} from '../world';

export const VIEWERS = ['stranger', 'fellow', 'driver'] as const;
export type ViewerName = (typeof VIEWERS)[number];

/** Four students with everything private filled in, one finished trip, and one about to leave. */
export async function setScene(world: World) {
  const people = {
    rider: await world.driver({name: 'Rae Quillfeather', plate: 'RAE 7421'}),
    stranger: await world.driver({name: 'Stan Outside'}),
    fellow: await world.driver({name: 'Fay Fellow'}),
    driver: await world.driver({plate: 'DAN 9183'}),
  };
  const {rider, fellow, driver} = people;
  for (const [index, {id}] of Object.values(people).entries()) {
    await world.services.db
      .updateTable('users')
      .set({
        dob: `200${index}-06-1${index}`,
        passwordHash: await hashPassword(PASSWORD),
        pushToken: crypto.randomUUID(),
      })
      .where('id', '=', id)
      .execute();
  }

  const past = await shareRide(world, driver, [rider, fellow]);
  const [rated] = past.bookingIds;
  await world.succeeded(driver.post(`/trips/${past.trip.id}/complete`));
  await world.succeeded(rider.post('/ratings', {bookingId: rated, stars: 5, comment: 'Good'}));
  await world.succeeded(driver.post('/ratings', {bookingId: rated, stars: 5, comment: 'Kind'}));

  const trip = await world.postTrip(driver, {hoursAhead: 1.5});
  const booking = await world.book(rider, trip);
  const fellowsBooking = await world.book(fellow, trip, {seat: 3});
  const date = dayIn(trip.departAt, trip.origin.timeZone);
  const wanted = {origin: trip.origin.id, dest: trip.dest.id, date};
  const alert = await world.succeeded(fellow.post<{id: string}>('/alerts', wanted));
  const sharedPaths = [
    `trips/${trip.id}`,
    `trips/${past.trip.id}`,
    `drive?${new URLSearchParams({...wanted, alert: alert.id})}`,
  ];

  const square = {width: 8, height: 8, channels: 3, background: 'red'} as const;
  const photo = new FormData();
  photo.append('photo', new Blob([await sharp({create: square}).png().toBuffer()]), 'me.png');

  return {world, people, past, trip, booking, fellowsBooking, wanted, sharedPaths, photo};
}

export type Scene = Awaited<ReturnType<typeof setScene>>;

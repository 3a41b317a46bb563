// Steps that several journeys take.
import type {TripOptions} from '../../../server/test/world';
import {fill, see, tap, world} from './harness';

export async function choosePlace(field: 'From' | 'To', name: string) {
  await tap(new RegExp(`^${field}:`));
  await fill('Search places', name);
  await tap(new RegExp(`^${name}`));
}

/** Dana's $40 trip from Ithaca to New York, on which Sam has booked seat 2. */
export async function bookedRide(options?: TripOptions) {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver, options);
  return {driver, rider, trip, booking: await world.book(rider, trip)};
}

/** The pickup code as a screen reader hears it. */
export const spokenCode = (code?: string | null) => `Pickup code: ${[...code!].join(' ')}`;

/** From Welcome, as Maya Chen. */
export async function signUp(email: string, password: string) {
  await tap('Create account');
  await fill('School e-mail', email);
  await fill('Password', password);
  await fill('Legal name', 'Maya Chen');
  await tap('Senior');
  await fill('Date of birth', '4/12/2005');
  await tap('Create account');
  await see('Check your inbox');
}

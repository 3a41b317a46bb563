import type {Page} from '@playwright/test';
import type {TripOptions, World} from '../server/test/world';
import {button, expect} from './fixtures';

export const cardField = (page: Page, label: 'Card number' | 'Expiry' | 'CVC') =>
  page.getByRole('textbox', {name: label});

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', {name}).filter({visible: true});

/** From Ride details to Checkout. */
export async function tapSeat(page: Page, seatNo: number) {
  await button(page, `Seat ${seatNo}, free`).click();
  await expect(heading(page, 'Checkout')).toBeVisible();
}

/** From Checkout to a card sheet that is ready to pay. */
export async function fillTestCard(page: Page) {
  await button(page, 'Continue to payment').click();
  await button(page, 'Use test card').click();
}

export async function shownCode(page: Page) {
  const boxes = page.getByRole('img', {name: /^Pickup code/});
  await expect(boxes).toBeVisible();
  return (await boxes.getAttribute('aria-label'))?.replace(/\D/g, '') ?? '';
}

export const codeField = (page: Page) => page.getByRole('textbox', {name: 'Pickup code'});

/** Dana's $40 trip from Ithaca to New York, and Sam, who wants a seat on it. */
export async function tripOnOffer(world: World, options?: TripOptions) {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver, options);
  return {driver, rider, trip, checkout: `trips/${trip.id}/checkout/2`};
}

/** The same, once Sam has booked seat 2. */
export async function heldBooking(world: World, options?: TripOptions, cardToken = 'tok_ok') {
  const scene = await tripOnOffer(world, options);
  const booking = await world.book(scene.rider, scene.trip, {cardToken});
  return {...scene, booking, detail: `bookings/${booking.id}`, myTrip: `drive/${scene.trip.id}`};
}

export const holdsOf = async (world: World) =>
  (await world.guest.get<{holds: object[]}>('/dev/gateway')).body.holds;

export const injectFault = (world: World, route: string, respond: 409 | 422 | 'timeout') =>
  world.succeeded(world.guest.post('/dev/faults', {route, respond, times: 1}));

/** The server looks a lost answer up at once, and could have it before the screen is drawn. */
export function silenceGateway({services: {gateway}}: World) {
  const {lookUp} = gateway;
  gateway.lookUp = () => Promise.reject(new Error('The gateway timed out'));
  return () => void (gateway.lookUp = lookUp);
}

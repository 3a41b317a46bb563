import {HOUR, type Trip} from '@carpool/core';
import type {Page} from '@playwright/test';
import {expectAccessible} from './accessibility';
import {button, expect, shown, test, UNHURRIED} from './fixtures';
import {holdBack, setOffline} from './network';
import {useLargeText} from './legibility';
import {
  cardField,
  fillTestCard,
  heading,
  heldBooking,
  holdsOf,
  injectFault,
  shownCode,
  tapSeat,
  tripOnOffer,
  silenceGateway,
} from './paying';

const BOOK = 'POST /trips/:id/bookings';
const ONE_HOLD = [{amountCents: 4000, state: 'held'}];

const expectBooked = (page: Page) => expect(heading(page, "You're booked")).toBeVisible();

function watchPayments(page: Page) {
  const sent: {key?: string; body: string}[] = [];
  page.on('request', request => {
    if (request.method() !== 'POST' || !request.url().endsWith('/bookings')) return;
    sent.push({key: request.headers()['idempotency-key'], body: request.postData() ?? ''});
  });
  return sent;
}

test('a rider sees the terms, pays with a double tap and gets one booking', async ({
  open,
  world,
}) => {
  const {rider, trip} = await tripOnOffer(world, {pickupNote: 'By the clock tower'});
  const page = await open(rider, `trips/${trip.id}`);
  const sent = watchPayments(page);
  await tapSeat(page, 2);
  await expect(
    shown(page, 'Cancel free until Tue 10:00 AM. After that, $28.00 back'),
  ).toBeVisible();
  await expect(shown(page, 'By the clock tower')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Continue to payment').click();
  await expect(page.getByRole('dialog').getByText('no real money moves')).toBeVisible();
  await cardField(page, 'Card number').pressSequentially('5555555555554444');
  await cardField(page, 'Expiry').pressSequentially('126');
  await button(page, 'Pay $40.00').click();
  await expect(cardField(page, 'Card number')).toHaveAccessibleDescription(/Only test cards/);
  await expect(cardField(page, 'Expiry')).toHaveAccessibleDescription(/MM\/YY/);
  await expect(cardField(page, 'Card number')).toBeFocused();
  await expectAccessible(page);

  await cardField(page, 'Card number').fill('4242-4242-4242-4242');
  await cardField(page, 'Expiry').fill('4/2030');
  await cardField(page, 'CVC').fill('987');
  await button(page, 'Pay $40.00').dblclick();
  await expectBooked(page);
  expect(await shownCode(page)).toMatch(/^\d{6}$/);
  await expectAccessible(page);
  expect(await holdsOf(world)).toMatchObject(ONE_HOLD);
  expect(sent.map(({body}) => JSON.parse(body))).toEqual([
    {
      seat: 2,
      cardToken: 'tok_ok',
      departAt: trip.departAt,
      pickupAt: trip.departAt,
      fareCents: 4000,
      pickupId: trip.origin.id,
      dropoffId: trip.dest.id,
    },
  ]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/4242.?4242/);

  await button(page, /^Back$/).click();
  await expect(page).toHaveURL(new RegExp(`/trips/${trip.id}$`));
});

test('a pickup on the way, within 48 hours, gets its own words', async ({open, world}) => {
  const scene = await tripOnOffer(world, {hoursAhead: 48, priceCents: 1999, pickupNote: 'Gate B'});
  const {place} = scene.trip.stops[2]!;
  const query = new URLSearchParams({pickupId: place.id});
  const page = await open(scene.rider, `${scene.checkout}?${query}`);
  await expect(shown(page, /Cancel before \w+ .* and get \$14.00 back/)).toBeVisible();
  await fillTestCard(page);
  await button(page, 'Pay $19.99').click();
  await expectBooked(page);
  await expect(shown(page, place.name)).toBeVisible();
  await expect(shown(page, 'Agree the spot in chat')).toBeVisible();
  await expect(shown(page, 'Gate B')).toBeHidden();
});

test('acceptance check 5: of two riders paying for one seat, one is told it was just taken', async ({
  open,
  otherPhone,
  world,
}) => {
  const {rider, checkout} = await tripOnOffer(world);
  const rival = await world.student({name: 'Riley Rival'});
  const phones = [await open(rider, checkout), await open(rival, checkout, await otherPhone())];
  for (const phone of phones) await fillTestCard(phone);
  await Promise.all(phones.map(phone => button(phone, 'Pay $40.00').dispatchEvent('click')));

  const lost = (phone: Page) => phone.getByRole('dialog').getByText('Seat just taken');
  const loser = await Promise.any(
    phones.map(phone =>
      lost(phone)
        .waitFor()
        .then(() => phone),
    ),
  );
  await expectBooked(phones.find(phone => phone !== loser)!);
  await expect(loser.getByRole('dialog').getByLabel(/^Seat 2, .*(Sam|Riley|taken)/)).toBeVisible();
  expect(await holdsOf(world)).toMatchObject(ONE_HOLD);

  await button(loser, 'Seat 3, free').click();
  await button(loser, 'Pay $40.00').click();
  await expectBooked(loser);
  await expect(shown(loser, 'Seat 3')).toBeVisible();
});

test('a price change during Checkout is shown and agreed before anything is held', async ({
  open,
  world,
}) => {
  const {driver, rider, trip, checkout} = await tripOnOffer(world);
  const reprice = (priceCents: number) =>
    world.succeeded(driver.patch(`/trips/${trip.id}`, {priceCents}));
  const page = await open(rider, checkout);
  await fillTestCard(page);
  await reprice(4500);
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, 'was $40.00 and is now $45.00')).toBeVisible();
  await button(page, 'Accept $45.00').dblclick();
  await expect(button(page, 'Pay $45.00')).toBeEnabled();

  // Coming back online refetches the trip.
  await setOffline(page, true);
  await reprice(5000);
  await setOffline(page, false);
  await expect(shown(page, 'was $45.00 and is now $50.00')).toBeVisible();
  await expect(button(page, /^Pay/)).toBeHidden();
  expect(await holdsOf(world)).toEqual([]);

  await button(page, 'Accept $50.00').click();
  await button(page, 'Pay $50.00').click();
  await expectBooked(page);
  expect(await holdsOf(world)).toMatchObject([{amountCents: 5000}]);
});

test('a declined card frees the seat and keeps what was typed', async ({open, world}) => {
  const {rider, trip, checkout} = await tripOnOffer(world);
  const page = await open(rider, checkout);
  const sent = watchPayments(page);
  await fillTestCard(page);
  await cardField(page, 'Card number').fill('4000000000000002');
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, 'Your card was declined')).toBeVisible();
  await expect(cardField(page, 'Card number')).toHaveValue('4000 0000 0000 0002');
  const {body} = await rider.get<Trip>(`/trips/${trip.id}`);
  expect(body.seats[1]).toEqual({seatNo: 2, state: 'available'});

  await button(page, 'Use test card').click(UNHURRIED);
  await button(page, 'Pay $40.00').click();
  await expectBooked(page);
  expect(new Set(sent.map(({key}) => key)).size).toBe(2);
});

test('a card whose answer is lost shows "Checking your payment" and resolves itself', async ({
  open,
  world,
}) => {
  const {rider, checkout} = await tripOnOffer(world);
  const page = await open(rider, checkout);
  await button(page, 'Continue to payment').click();
  await button(page, 'Other test cards').click();
  await button(page, 'Slow card').click();
  const answerAgain = silenceGateway(world);
  await button(page, 'Pay $40.00').click();
  await expect(heading(page, 'Checking your payment')).toBeVisible();
  answerAgain();
  await world.advance(1000);
  await expectBooked(page);
  expect(await holdsOf(world)).toMatchObject(ONE_HOLD);
});

test('an injected 409, 422 and time-out each show the right message', async ({open, world}) => {
  const {rider, checkout} = await tripOnOffer(world);
  const page = await open(rider, checkout);
  const sent = watchPayments(page);
  await fillTestCard(page);

  await injectFault(world, BOOK, 409);
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, 'Seat just taken')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Seat 3, free').click();

  await injectFault(world, BOOK, 422);
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, 'The server refused this value')).toBeVisible();

  await injectFault(world, BOOK, 'timeout');
  const outcome = await holdBack(page, url => url.pathname === '/outcomes');
  await button(page, 'Pay $40.00').click();
  await shown(page, 'Checking your payment').waitFor({timeout: 30_000});
  await outcome.asked();
  await outcome.release();
  await expectBooked(page);
  expect(sent).toHaveLength(4);
  expect(await holdsOf(world)).toMatchObject(ONE_HOLD);
});

test('"Seat just taken" is in view on a small phone with large text', async ({
  open,
  page,
  world,
}) => {
  const {rider, trip, checkout} = await tripOnOffer(world);
  await page.setViewportSize({width: 320, height: 640});
  await useLargeText(page);
  await open(rider, checkout);
  await fillTestCard(page);
  await world.book(await world.student({name: 'Riley Rival'}), trip);
  await button(page, 'Pay $40.00').click();
  await expect(page.getByRole('dialog').getByLabel(/^Seat 2, .*Riley/)).toBeVisible();
  await expect(page.getByRole('dialog').getByText('Seat just taken')).toBeInViewport();
});

test('a rider whose hold could not be renewed gives another card', async ({open, world}) => {
  const {rider, detail} = await heldBooking(world, {hoursAhead: 240}, 'tok_declines_later');
  await world.advance(169 * HOUR);
  const page = await open(rider, detail);
  await expect(shown(page, 'Give another card by Tue 10:00 AM')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Give another card').click();
  await button(page, 'Use test card').click();
  await button(page, 'Hold $40.00 on this card').click();
  await expect(shown(page, 'Your seat is safe')).toBeVisible();
  await expect(shown(page, 'Your card needs replacing')).toBeHidden();
});

test('a booking that gets no other card expires, and can be made again', async ({open, world}) => {
  const {rider, trip, detail} = await heldBooking(world, {hoursAhead: 240}, 'tok_declines_later');
  await world.advance(169 * HOUR);
  await world.advance(23 * HOUR);
  const page = await open(rider, detail);
  await expect(heading(page, 'This booking expired')).toBeVisible();
  await expect(page.getByTestId('receipt')).toContainText('You paid$0.00');
  await button(page, 'Book a seat again').click();
  await expect(page).toHaveURL(new RegExp(`/trips/${trip.id}`));
});

import {expectAccessible} from './accessibility';
import {button, expect, shown, test} from './fixtures';
import {fillTestCard, heading, heldBooking} from './paying';
import {nextUntil, reachPrice} from './posting';

test('a booking leads with what to check, also offline, and sends it without the code', async ({
  open,
  world,
  context,
}) => {
  const [driver, rider] = [await world.driver({plate: 'ABC 1234'}), await world.student()];
  const {id, pickupCode} = await world.book(rider, await world.postTrip(driver));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const page = await open(rider, `bookings/${id}`);
  const check = page.getByTestId('car-check');
  await expect(check).toContainText(/Dana Driver.*Blue Honda Civic.*ABC 1234/);
  await expect(check).toBeInViewport({ratio: 1});
  await expectAccessible(page);

  await button(page, 'Send trip details').click();
  await expect(shown(page, 'Trip details copied')).toBeVisible();
  const sent = await page.evaluate(() => navigator.clipboard.readText());
  expect(sent).toMatch(/Dana Driver.*Blue Honda Civic.*ABC 1234.*Ithaca.*Feb 4.*New York City/s);
  expect(sent).not.toContain(pickupCode);

  await page.route(`${world.url}/bookings/**`, route => route.abort());
  await page.reload();
  await expect(check).toContainText('ABC 1234');
});

test('My trip leads with what is due, lists riders by pickup and writes to all', async ({
  open,
  world,
}) => {
  const driver = await world.driver();
  const trip = await world.postTrip(driver);
  const page = await open(driver, `drive/${trip.id}`);
  await expect(button(page, 'Invite riders')).toBeInViewport();

  const [maya, sam] = [await world.student({name: 'Maya Chen'}), await world.student()];
  const bookings = [
    await world.book(maya, trip, {pickupId: trip.stops[2]?.place.id}),
    await world.book(sam, trip, {seat: 3}),
  ];
  await world.setClock(trip.departAt);
  await page.reload();
  await expect(page.getByTestId('rider-booking')).toContainText(['Sam Rider', 'Maya Chen']);
  await expect(button(page, 'Enter code').first()).toBeInViewport();
  await button(page, 'Message all riders').click();
  await button(page, 'Running 15 minutes late').click();
  await expectAccessible(page);
  await button(page, 'Send to all').click();
  await expect(shown(page, 'Sent to 2 riders')).toBeVisible();

  for (const booking of bookings) await world.board(driver, booking);
  await page.reload();
  await expect(button(page, 'Mark complete')).toBeInViewport();
});

test('a ride at the same time is named, and opens', async ({open, world}) => {
  const {rider} = await heldBooking(world);
  const other = await world.postTrip(await world.driver(), {hoursAhead: 73});
  const page = await open(rider, `trips/${other.id}/checkout/2`);
  await fillTestCard(page);
  await button(page, 'Pay $40.00').click();
  await expect(shown(page, "You're already riding from Ithaca on Thu, Feb 4")).toBeVisible();
  await button(page, 'Open that ride').click();
  await expect(heading(page, "You're booked")).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  const driver = await world.driver();
  await world.postTrip(driver, {hoursAhead: 76});
  await open(driver, 'drive');
  await reachPrice(page);
  await nextUntil(page, 'Ready to publish?');
  await button(page, 'Publish').click();
  await expect(shown(page, "You're already driving from Ithaca")).toBeVisible();
  await button(page, 'Open that ride').click();
  await expect(heading(page, 'My trip')).toBeVisible();
});

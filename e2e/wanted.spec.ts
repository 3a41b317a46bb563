import {expectAccessible} from './accessibility';
import {searchFor} from './finding';
import {button, expect, shown, test} from './fixtures';
import {fillTestCard, heading, tapSeat} from './paying';
import {chooseDeparture, choosePlace, nextUntil, priceField} from './posting';

test('an empty search becomes an alert, a detour and a booked seat', async ({
  world,
  open,
  otherPhone,
}) => {
  const [student, classmate] = [await world.student(), await world.student()];
  const [origin, dest] = ['Kerrville, TX', 'Austin, TX'].map(name => world.place(name).id);
  await classmate.post('/alerts', {origin, dest, date: '2027-02-04', maxPriceCents: 1500});

  const rider = await open(student);
  await searchFor(rider, 'Kerrville', 'Austin, TX', /^Wed, Feb 3/);
  await button(rider, 'Alert me').click();
  await rider.getByRole('checkbox', {name: 'Fri, Feb 5'}).click();
  await expect(rider.getByRole('checkbox', {name: 'Thu, Feb 4'})).toBeChecked();
  await expect(shown(rider, 'never who')).toBeVisible();
  await expectAccessible(rider);
  await button(rider, 'Set alert').click();
  await expect(shown(rider, 'Alert is on')).toBeVisible();

  const driver = await open(await world.driver(), 'drive', await otherPhone());
  await choosePlace(driver, 'From', 'Kerrville');
  await expect(button(driver, '2 want Austin, Thu, Feb 4')).toBeVisible();
  await expectAccessible(driver);
  await choosePlace(driver, 'To', 'Lorena, TX');
  await chooseDeparture(driver, '2027-02-04', '15:00');
  await expect(shown(driver, /^\d minutes more, earns up to \$\d\d/)).toBeVisible();
  await expectAccessible(driver);
  await button(driver, 'Add Austin').click();
  await expect(shown(driver, /^On your way/)).toBeVisible();
  await nextUntil(driver, 'Set your seat price');
  await priceField(driver).fill('40');
  await expect(shown(driver, 'Your price suits 1 of 2 students')).toBeVisible();
  await expectAccessible(driver);
  await nextUntil(driver, 'Ready to publish?');
  await button(driver, 'Publish').click();
  await expect(heading(driver, 'My trip')).toBeVisible();

  const [mail] = await world.mailTo(student.email);
  expect(mail.subject).toBe('New ride: Kerrville to Austin');
  await rider.goto(/^http\S+/m.exec(mail.text)![0]);
  await tapSeat(rider, 2);
  await fillTestCard(rider);
  await button(rider, /^Pay \$2\d/).click();
  await expect(shown(rider, "You're booked")).toBeVisible();
  expect((await student.get('/me/bookings')).body.bookings).toMatchObject([
    {pickup: {place: {id: origin}}, dropoff: {place: {id: dest}}},
  ]);
  expect((await student.get('/alerts')).body.alerts).toEqual([]);
});

test("a tap on a wanted ride fills in the first of its days that the driver's time allows", async ({
  world,
  open,
}) => {
  const [origin, dest] = ['Cornell', 'Boston'].map(name => world.place(name).id);
  const days = {date: '2027-02-01', lastDate: '2027-02-03'};
  await world.succeeded((await world.student()).post('/alerts', {origin, dest, ...days}));
  const page = await open(await world.driver(), 'drive');
  await expect(button(page, /^1 wants Boston/)).toBeInViewport({ratio: 1});
  await button(page, /^1 wants Boston/).click();
  await expect(button(page, 'Day: Tomorrow')).toBeVisible();
  await expect(shown(page, '1 student wants Boston')).toBeVisible();
});

test('a wanted ride runs its search, and its link opens Drive filled in', async ({world, open}) => {
  const student = await world.student();
  const [origin, dest] = ['Cornell', 'Boston'].map(name => world.place(name).id);
  await student.post('/alerts', {origin, dest, date: '2027-02-05', maxPriceCents: 3000});
  const page = await open(student, 'alerts');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(shown(page, '1 seat · Up to $30')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Ask friends/).click();
  await expect(shown(page, /copied/i)).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, /^Search Cornell/).click();
  await expect(button(page, 'Filters, 1 on')).toBeVisible();

  await open(await world.driver(), /\/app\/(\S+)/.exec(shared)![1]);
  await expect(button(page, /^To: Boston/)).toBeVisible();
  await expect(button(page, 'Day: Fri, Feb 5')).toBeVisible();
  await expect(shown(page, '1 student wants Boston')).toBeVisible();
});

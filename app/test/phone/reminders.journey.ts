import {HOUR, MINUTE} from '@carpool/core';
import {
  bringBack,
  find,
  followLink,
  open,
  phone,
  putAway,
  quit,
  ringReminders,
  see,
  tap,
  tapNotification,
  until,
  world,
} from './harness';
import {bookedRide} from './steps';

/** Each waiting reminder's title, and the minutes from now until it shows. */
const expectReminders = (...expected: [title: string, minutes: number][]) =>
  until(() => {
    const waiting = [...phone.reminders.values()].map(({notification, timestamp}) => [
      notification.title,
      // The server's clock is held while the phone's runs on.
      expect.closeTo((timestamp - Date.now()) / MINUTE, -1),
    ]);
    expect(expected).toEqual(waiting);
  });

async function lookForNews() {
  await putAway();
  await bringBack();
}

test('a rider with a new phone is reminded two hours before her own pickup, until the ride is off', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  const trip = await world.postTrip(driver, {hoursAhead: 5});
  const {pickup} = await world.book(rider, trip, {pickupId: world.place('Binghamton, NY').id});
  const minutes = (Date.parse(pickup.at) - 2 * HOUR - world.clock.now().getTime()) / MINUTE;
  open(rider);
  await expectReminders(['Pickup at about 3:55 PM, Mon, Feb 1', minutes]);

  await quit();
  ringReminders();
  await tapNotification(/Dana picks you up in Binghamton/);
  await see('Pickup code');

  // One that is showing is withdrawn too.
  await expectReminders(['Pickup at about 3:55 PM, Mon, Feb 1', minutes]);
  ringReminders();
  const showing = () => [...phone.notifications.values()].map(({title}) => title);
  expect(showing()).toContain('Pickup at about 3:55 PM, Mon, Feb 1');
  await world.succeeded(driver.post(`/trips/${trip.id}/cancel`));
  await lookForNews();
  await see('Your driver cancelled');
  await until(() => expect(showing()).not.toContain('Pickup at about 3:55 PM, Mon, Feb 1'));
  await expectReminders();
});

test("a driver's reminder follows her trip's time, and goes at sign-out", async () => {
  phone.prompted.add('notifications');
  const driver = await world.driver();
  const trip = await world.postTrip(driver, {hoursAhead: 5});
  open(driver, 'profile');
  await expectReminders(['You leave at 3:00 PM, Mon, Feb 1', 180]);
  await world.succeeded(driver.patch(`/trips/${trip.id}`, {departAt: '2027-02-01T22:00:00Z'}));
  await lookForNews();
  await expectReminders(['You leave at 5:00 PM, Mon, Feb 1', 300]);

  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await see('Create account');
  await expectReminders();
});

test("a mail's link turns its kind off, and Profile turns it back on", async () => {
  const {rider} = await bookedRide({hoursAhead: 25});
  await world.advance(HOUR);
  const [reminder] = await world.mailTo(rider.email);
  open(rider, 'profile');
  await see('E-mail settings');
  followLink(reminder!.text.split('\n').at(-1)!);
  await tap('Unsubscribe');
  await see("You're unsubscribed");
  await tap('Open Carpool');

  await tap('E-mail settings');
  expect(await find('switch', /^Ride reminders/)).not.toBeChecked();
  await tap(/^Ride reminders/);
  await tap(/^Unread messages/);
  await until(async () =>
    expect((await rider.get('/me/mail')).body).toEqual({
      alerts: true,
      messages: false,
      reminders: true,
    }),
  );
});

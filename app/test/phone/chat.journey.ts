import {openChat} from '../../../server/test/chat-client';
import {
  bringBack,
  fill,
  gone,
  notification,
  open,
  phone,
  putAway,
  quit,
  see,
  setOnline,
  tap,
  tapNotification,
  until,
} from './harness';
import {bookedRide} from './steps';

async function say(text: string) {
  await fill('Message', text);
  await tap('Send');
}

/** Sam has written to Dana, which is when the app asks to send notifications. */
async function startChat() {
  const {driver, rider, booking} = await bookedRide();
  const dana = await openChat(phone.serverUrl, booking.id, driver);
  open(rider, `bookings/${booking.id}`);
  await tap('Message Dana');
  await say('Where do we meet?');
  await see(/^You: Where do we meet\?.*Sent$/);
  return dana;
}

/** The app looks for news whenever it comes to the front. */
async function lookForNews() {
  await putAway();
  await bringBack();
}

test('chat runs over a socket that sends the token as a header, and outlives a lost network', async () => {
  const dana = await startChat();
  await until(() => expect(dana.bodies()).toEqual(['Where do we meet?']));
  await dana.send('By the library');
  await see('Dana: By the library');

  setOnline(false);
  await see("You're offline");
  await dana.send('At ten');
  setOnline(true);
  await see('Dana: At ten');
  await say('See you');
  await until(() => expect(dana.bodies()).toContain('See you'));
});

test('a tap on a notification opens its chat, from the background or from a cold start', async () => {
  const dana = await startChat();
  await tap('Back');
  await gone('Where do we meet?');
  await dana.send('By the library');
  await lookForNews();
  await notification(/Message from Dana/);
  await putAway();
  await tapNotification(/Message from Dana/);
  await see('Dana: By the library');

  await tap('Back');
  await gone('Where do we meet?');
  await dana.send('At ten');
  await lookForNews();
  await notification(/Message from Dana/);
  await quit();
  await tapNotification(/Message from Dana/);
  await see('Dana: At ten');
});

test('with notifications refused, news still shows in the app', async () => {
  phone.allows.notifications = false;
  const dana = await startChat();
  await tap('Back');
  await gone('Where do we meet?');
  await dana.send('By the library');
  await lookForNews();
  await see('New message from Dana');
  expect(phone.prompted).toContain('notifications');
  expect(phone.notifications.size).toBe(0);
});

import {HOUR, MINUTE} from '@carpool/core';
import {expect, test} from 'vitest';
import {bookedPair} from '../../../test/chat-client';
import {useWorld} from '../../../test/use-world';
import {mailUnread} from './unread-mail';

const world = useWorld();

async function thread() {
  const {id, trip, driver, rider} = await bookedPair(world);
  const path = `/bookings/${id}/messages`;
  return {
    id,
    driver,
    rider,
    write: body => world.succeeded(driver.post(`/trips/${trip.id}/messages`, {body})),
    read: async () =>
      rider.post(`${path}/read`, {upTo: (await rider.get(path)).body.messages.at(-1).id}),
    mails: async () =>
      (await world.mailTo(rider.email)).filter(({subject}) => subject === 'Message from Dana'),
  };
}

test('a message left unread for ten minutes is mailed, once until the thread is read', async () => {
  const {id, rider, write, read, mails} = await thread();
  await write('One');
  await world.advance(9 * MINUTE);
  await write('<b>Two</b>');
  expect(await mails()).toEqual([]);
  await world.advance(MINUTE);
  expect((await mails())[0].text).toMatch(new RegExp(`^"<b>Two</b>"[^]+/bookings/${id}/chat\n`));

  await write('Three');
  await world.advance(HOUR);
  await mailUnread(world.services, `${id} ${rider.id}`);
  expect(await mails()).toHaveLength(1);
  await read();
  await write('Four');
  await world.advance(10 * MINUTE);
  expect(await mails()).toHaveLength(2);
});

test('reading starts the ten minutes afresh', async () => {
  const {write, read, mails} = await thread();
  await write('One');
  await world.advance(5 * MINUTE);
  await read();
  await write('Two');
  await world.advance(9 * MINUTE);
  await read();
  await world.advance(HOUR);
  expect(await mails()).toEqual([]);
});

test('nothing is mailed from someone since blocked, or to someone who turned it off', async () => {
  const [blocked, muted] = [await thread(), await thread()];
  for (const {write} of [blocked, muted]) await write('Hello');
  await world.succeeded(blocked.rider.put(`/blocks/${blocked.driver.id}`));
  await muted.rider.patch('/me/mail', {messages: false});
  await world.advance(HOUR);
  expect([await blocked.mails(), await muted.mails()]).toEqual([[], []]);
});

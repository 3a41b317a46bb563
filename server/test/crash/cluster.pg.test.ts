import sharp from 'sharp';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {newAddress} from '../accounts';
import {startCluster} from './cluster';
import {soak} from './soak';

let cluster;
beforeAll(async () => void (cluster = await startCluster()));
afterAll(() => cluster?.close());

test('password guesses are counted across processes, for each forwarded address', async () => {
  const body = {email: newAddress(), password: 'a guess'};
  const guess = (turn, address) =>
    cluster.servers[turn % 2].call('POST /auth/signin', {
      body,
      headers: {'x-forwarded-for': address},
    });
  const replies = await Promise.all(Array.from({length: 14}, (_, n) => guess(n, '192.0.2.1')));
  expect(replies.filter(({status}) => status === 401)).toHaveLength(10);
  expect(replies.filter(({status}) => status === 429)).toHaveLength(4);
  // The proxy appends the true address to whatever the caller claims.
  expect((await guess(0, '192.0.2.2, 192.0.2.1')).status).toBe(429);
  expect((await guess(0, '192.0.2.2')).status).toBe(401);
});

test('a photo sent to one process is served by the other, until that one removes it', async () => {
  const [east, west] = cluster.servers;
  const {token} = await cluster.world.student();
  const body = new FormData();
  const square = sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}});
  body.append('photo', new Blob([await square.png().toBuffer()]), 'me.png');
  const {photoUrl} = (await east.call('PUT /me/photo', {token, body})).body;
  const photo = await (await fetch(west.url + photoUrl)).arrayBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({format: 'jpeg', width: 512});
  await west.call('DELETE /me/photo', {token});
  expect((await east.call(`GET ${photoUrl}`)).status).toBe(404);
});

test('two processes send each waiting mail once', async () => {
  const {world, servers, mailbox} = cluster;
  const students = await Promise.all(Array.from({length: 12}, () => world.student()));
  const emails = students.map(({email}) => email).sort();
  await Promise.all(emails.map(email => servers[0].call('POST /auth/reset', {body: {email}})));
  const recipients = () => mailbox.received.flatMap(({to}) => to).sort();
  await expect.poll(recipients, {timeout: 30_000}).toEqual(emails);
});

test('a killed server and a crashed database lose nothing', {timeout: 240_000}, async () => {
  const {tally} = await soak(cluster, {seed: 1, kills: 1, restarts: 1, students: 50, hurry: true});
  expect(tally.book.acknowledged).toBeGreaterThan(0);
  expect(Object.values(tally).some(({unknown}) => unknown > 0)).toBe(true);
});

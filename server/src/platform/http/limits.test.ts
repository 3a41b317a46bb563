import {HOUR, MAX_PHOTO_BYTES, MINUTE} from '@carpool/core';
import {once} from 'node:events';
import {connect} from 'node:net';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {accountCalls, newAddress, PASSWORD} from '../../../test/accounts';
import {bookedPair, openChat} from '../../../test/chat-client';
import {UNBUILT_WEB_ROOT} from '../../../test/pages';
import {addPhoto} from '../../../test/photos';
import {useWorld} from '../../../test/use-world';
import {RESET_MAILS} from '../../features/members/accounts/limits';
import {buildApp} from '../../entry/app';
import {tooFast} from './errors';
import {MAX_NESTING} from './json-bodies';
import {REQUESTS_PER_STUDENT, SIGNED_OUT_REQUESTS_PER_NETWORK} from './rate-limits';
import {MAX_BODY_BYTES, MAX_HEADER_BYTES} from './request-limits';

const world = useWorld();
let app;
/** A header that stands for a flood, which would take seconds to send. */
const PAST_LIMIT = 'past-limit';
const refuseIfTold = async ({headers}) => {
  if (headers[PAST_LIMIT]) throw tooFast('Too many requests', MINUTE);
};

beforeAll(async () => {
  app = await buildApp(world.services, {
    limitRates: true,
    webRoot: UNBUILT_WEB_ROOT,
    extend: api => void api.addHook('onRequest', refuseIfTold),
  });
  await app.listen({host: '127.0.0.1', port: 0});
});
afterAll(() => {
  app?.server.closeAllConnections();
  return app?.close();
});

/** Sends the start of a request and never its end, so an answer shows that the server didn't wait. */
async function answerTo(lines: string[], body = '') {
  const socket = connect(app.server.address().port, '127.0.0.1').on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  socket.write(`${lines.join('\r\n')}\r\n${body}`);
  const [head, text] = String((await once(socket, 'data'))[0]).split('\r\n\r\n');
  return `${head.split(' ')[1]} ${JSON.parse(text).error.code}`;
}

const SIGN_IN = ['POST /auth/signin HTTP/1.1', 'Host: a', 'Content-Type: application/json'];
const chunk = (text: string) => `${text.length.toString(16)}\r\n${text}\r\n`;

test('an oversized body is refused before it ends, whether or not its length is given', async () => {
  const declared = [...SIGN_IN, `Content-Length: ${MAX_BODY_BYTES + 1}`, ''];
  expect(await answerTo(declared)).toBe('413 too_large');
  const chunked = [...SIGN_IN, 'Transfer-Encoding: chunked', ''];
  expect(await answerTo(chunked, chunk(' '.repeat(MAX_BODY_BYTES + 1)))).toBe('413 too_large');
});

test('so is an oversized photo', async () => {
  const upload = [
    'PUT /me/photo HTTP/1.1',
    'Host: a',
    `Authorization: Bearer ${(await world.student()).token}`,
    'Content-Type: multipart/form-data; boundary=x',
  ];
  expect(await answerTo([...upload, 'Content-Length: 5000000000', ''])).toBe('413 too_large');
  const part = '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n';
  const start = chunk(part + 'a'.repeat(MAX_PHOTO_BYTES + 100));
  expect(await answerTo([...upload, 'Transfer-Encoding: chunked', ''], start)).toBe(
    '413 too_large',
  );
});

test('huge headers and broken HTTP are refused in the usual shape', async () => {
  const cookie = `Cookie: ${'a'.repeat(MAX_HEADER_BYTES)}`;
  expect(await answerTo([...SIGN_IN, cookie])).toBe('431 too_large');
  expect(await answerTo([...SIGN_IN, 'Idempotency-Key: a\0b'])).toBe('400 bad_request');
});

test('a request that stalls in its headers or its body is refused', async () => {
  const {headersTimeout, requestTimeout} = app.server;
  expect([headersTimeout, requestTimeout]).toEqual([10_000, 120_000]);
  onTestFinished(() => void Object.assign(app.server, {headersTimeout, requestTimeout}));
  Object.assign(app.server, {headersTimeout: 50, requestTimeout: 100});
  expect(
    await Promise.all([answerTo(SIGN_IN), answerTo([...SIGN_IN, 'Content-Length: 9', ''], '{')]),
  ).toEqual(['408 too_slow', '408 too_slow']);
});

test('JSON may nest only so deep', async () => {
  const student = await world.student();
  const nested = levels => (levels === 0 ? 1 : {inner: nested(levels - 1)});
  expect((await student.patch('/me', nested(MAX_NESTING))).status).toBe(200);
  expect((await student.patch('/me', nested(MAX_NESTING + 1))).status).toBe(413);
});

const remainingFor = async (remoteAddress, headers = {}, url = '/cars') =>
  Number((await app.inject({url, remoteAddress, headers})).headers['x-ratelimit-remaining']);

test("one student's flood stops that student, and nobody else at the address", async () => {
  const [flooder, neighbour] = [await world.student(), await world.student()];
  const as = ({token}) => ({authorization: `Bearer ${token}`});
  const send = () => app.inject({url: '/places', remoteAddress: '192.0.2.1', headers: as(flooder)});
  await Promise.all(Array.from({length: REQUESTS_PER_STUDENT}, send));
  const refusal = await send();
  expect([refusal.statusCode, refusal.json().error.code]).toEqual([429, 'rate_limited']);
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  expect(await remainingFor('192.0.2.1', as(neighbour))).toBe(REQUESTS_PER_STUDENT - 1);
  expect(await remainingFor('192.0.2.1')).toBe(SIGNED_OUT_REQUESTS_PER_NETWORK - 1);
});

test("a student's chat socket spends nothing of their network's quota", async () => {
  const {id, rider} = await bookedPair(world);
  const {socket} = await openChat(app.listeningOrigin, id, rider);
  socket.terminate();
  const {pathname} = new URL(socket.url);
  expect(await remainingFor('127.0.0.1', {}, pathname)).toBe(SIGNED_OUT_REQUESTS_PER_NETWORK - 1);
});

test('a made-up token, a claimed address or another of one /64 earns no new quota', async () => {
  const first = await remainingFor('2001:db8::1');
  expect(await remainingFor('2001:db8::1', {authorization: 'Bearer made-up'})).toBe(first - 1);
  expect(await remainingFor('2001:db8::1', {'x-forwarded-for': '192.0.2.9'})).toBe(first - 2);
  expect(await remainingFor('2001:db8::2')).toBe(first - 3);
  expect(await remainingFor('2001:db8:1::1')).toBe(first);
});

test('a network may mail a whole campus and no more, and is told how long to wait', async () => {
  const askForReset = remoteAddress =>
    app.inject({method: 'POST', url: '/auth/reset', remoteAddress, body: {email: newAddress()}});
  await askForReset('192.0.2.3');
  await world.services.db
    .updateTable('quotaCounts')
    .set({used: RESET_MAILS.limitPerNetwork - 1})
    .execute();
  await world.advance(HOUR - MINUTE);
  expect((await askForReset('192.0.2.3')).statusCode).toBe(202);
  expect(await askForReset('192.0.2.3')).toMatchObject({
    statusCode: 429,
    headers: {'retry-after': '60'},
  });
  expect((await askForReset('192.0.2.4')).statusCode).toBe(202);
});

test("junk spends nothing of a network's count for photos or any other public route", async () => {
  const FULL = SIGNED_OUT_REQUESTS_PER_NETWORK - 1;
  const remaining = url => remainingFor('192.0.2.5', {}, url);
  const {photoUrl} = await addPhoto(world, await world.student());
  for (const url of ['/cars', '/nothing', '/health', '/photos/junk']) await remaining(url);
  expect([await remaining(photoUrl), await remaining('/auth/schools')]).toEqual([FULL, FULL]);
  expect(await remaining(`${photoUrl}?another=spelling`)).toBe(FULL - 1);
  expect(await remaining('/photos/other-junk')).toBe(FULL - 1);
  expect(await remaining(`${photoUrl}x`)).toBe(FULL - 2);
  expect(await remaining('/another-nothing')).toBe(FULL - 2);
});

test("previews count against a network, and the app's other pages don't", async () => {
  const FULL = SIGNED_OUT_REQUESTS_PER_NETWORK - 1;
  const remaining = url => remainingFor('192.0.2.15', {}, url);
  expect(await remaining('/preview?path=trips/a')).toBe(FULL);
  expect(await remaining('/preview?path=trips/b')).toBe(FULL - 1);
  expect(await remaining('/app/trips/a')).toBe(FULL);
  expect(await remaining('/app/trips/b')).toBe(FULL - 1);
  expect(await remaining('/app/signin')).toBeNaN();
});

test('past that limit a shared ride still opens, without its card', async () => {
  const {id} = await world.postTrip(await world.driver());
  const open = headers => app.inject({url: `/app/trips/${id}`, headers});
  expect((await open({})).body).toContain('og:title');
  const page = await open({[PAST_LIMIT]: 'yes'});
  expect([page.statusCode, page.body.includes('og:title')]).toEqual([200, false]);
  expect(page.body).toContain('</html>');
});

describe('on a network where a stranger has used up the limits', () => {
  const post = (url, body, deviceToken = '') =>
    app.inject({
      method: 'POST',
      url,
      body,
      remoteAddress: '192.0.2.6',
      headers: {'device-token': deviceToken},
    });
  const useUpCounts = () =>
    world.services.db.updateTable('quotaCounts').set({used: 6000}).execute();
  const tokenOf = async student => (await student.get('/me/device-token')).body.deviceToken;
  beforeEach(() => world.services.db.deleteFrom('quotaCounts').execute());

  test('only a device that has signed in to the account still signs in and resets', async () => {
    const student = await accountCalls(world).join();
    const {email} = student;
    const [hers, anothers] = [await tokenOf(student), await tokenOf(await world.student())];
    await post('/auth/signin', {email, password: 'only a guess'});
    await post('/auth/reset', {email});
    await useUpCounts();

    const signIn = token => post('/auth/signin', {email, password: PASSWORD}, token);
    for (const token of ['', anothers, `${hers.split('.')[0]}.${anothers.split('.')[1]}`]) {
      expect((await signIn(token)).statusCode).toBe(429);
    }
    expect((await post('/auth/reset', {email}, hers)).statusCode).toBe(202);
    expect(await signIn(hers)).toMatchObject({
      statusCode: 200,
      headers: {'x-ratelimit-remaining': String(REQUESTS_PER_STUDENT - 2)},
    });
  });

  test('a known device gets ten guesses more, and no more', async () => {
    const student = await world.student();
    const guess = {email: student.email, password: 'only a guess'};
    await post('/auth/signin', guess);
    await useUpCounts();
    const token = await tokenOf(student);
    const statuses = [];
    while (statuses.length < 11)
      statuses.push((await post('/auth/signin', guess, token)).statusCode);
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });
});

test.each(['/auth/reset', '/auth/resend', '/auth/signin'])(
  "%s for an outside address leaves the network's last try to a student",
  async url => {
    const attempt = async email =>
      (
        await app.inject({
          method: 'POST',
          url,
          remoteAddress: '192.0.2.7',
          body: {email, password: PASSWORD},
        })
      ).statusCode;
    const usual = await attempt(newAddress());
    await world.services.db.updateTable('quotaCounts').set({used: 5999}).execute();
    expect(await attempt(newAddress('example.com'))).toBe(usual);
    expect([await attempt(newAddress()), await attempt(newAddress())]).toEqual([usual, 429]);
  },
);

import {HOUR, MAX_PHOTO_BYTES, MINUTE} from '@carpool/core';
import {once} from 'node:events';
import {connect} from 'node:net';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {newAddress} from '../../../test/accounts';
import {bookedPair, openChat} from '../../../test/chat-client';
import {useWorld} from '../../../test/use-world';
import {RESET_MAILS} from '../../features/members/accounts/limits';
import {buildApp} from '../../entry/app';
import {MAX_NESTING} from './json-bodies';
import {REQUESTS_PER_STUDENT, SIGNED_OUT_REQUESTS_PER_NETWORK} from './rate-limits';
import {MAX_BODY_BYTES, MAX_HEADER_BYTES} from './request-limits';

const world = useWorld();
let app;

beforeAll(async () => {
  app = await buildApp(world.services, {limitRates: true});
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

const remainingFor = async (remoteAddress, headers = {}) =>
  Number(
    (await app.inject({url: '/cars', remoteAddress, headers})).headers['x-ratelimit-remaining'],
  );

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
  const before = await remainingFor('127.0.0.1');
  (await openChat(app.listeningOrigin, id, rider)).socket.terminate();
  expect(await remainingFor('127.0.0.1')).toBe(before - 1);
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
    .updateTable('allowances')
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

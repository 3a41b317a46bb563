import {DAY, HOUR, MINUTE} from '@carpool/core';
import {describe, expect, test} from 'vitest';
import {accountCalls, newAddress, PASSWORD} from '../../../../test/accounts';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();
const {signUp, signIn, reset, resend, mailedToken, join} = accountCalls(world);

const statusOfMe = async (token: string) => (await world.clientFor(token).get('/me')).status;

async function guessFrom(remoteAddress: string, email: string, password = 'only a guess') {
  const payload = {email, password};
  const reply = await world.app.inject({
    method: 'POST',
    url: '/auth/signin',
    payload,
    remoteAddress,
  });
  return reply.statusCode;
}

describe('sessions', () => {
  test('requests that share a query each get the student of their own token, or none', async () => {
    const [ann, bob, gone] = [await world.student(), await world.student(), await world.student()];
    await gone.post('/auth/signout');
    await world.advance(2 * MINUTE);
    const callers = [ann, gone, bob, world.clientFor('made-up'), world.guest, ann];
    const replies = await Promise.all(callers.map(caller => caller.get('/me')));
    const seen = replies.map(({status, body}) => body.id ?? status);
    expect(seen).toEqual([ann.id, 401, bob.id, 401, 401, ann.id]);
  });

  test('signing out ends one session and clears the push token', async () => {
    const {db} = world.services;
    const ann = await join();
    const other = (await signIn(ann.email)).body.token;
    await db.updateTable('users').set({pushToken: 'phone'}).where('id', '=', ann.id).execute();
    expect((await ann.post('/auth/signout')).status).toBe(200);
    expect([await statusOfMe(ann.token), await statusOfMe(other)]).toEqual([401, 200]);
    expect(
      await db.selectFrom('users').select('pushToken').where('id', '=', ann.id).execute(),
    ).toEqual([{pushToken: null}]);
  });

  test('a session lasts 90 days from its last use', async () => {
    const {token} = await join();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ] as const) {
      await world.advance(days * DAY);
      expect(await statusOfMe(token)).toBe(status);
    }
  });

  test('passwords and tokens are stored only as hashes', async () => {
    const {db} = world.services;
    const ann = await join();
    await reset({email: ann.email});
    const link = await mailedToken(ann.email);
    const tables = ['users', 'sessions', 'passwordResets'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map(table => db.selectFrom(table).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, ann.token, link]) expect(stored).not.toContain(secret);
  });

  test('an accent matches however the keyboard composed it', async () => {
    const email = newAddress();
    await signUp(email, {password: 'caf\u00e9 au lait'});
    expect((await signIn(email, 'cafe\u0301 au lait')).body.error.code).toBe('email_unverified');
  });
});

test('no reply reveals whether an address has an account', async () => {
  const probe = async (email: string) => [
    await signIn(email, 'a wrong password'),
    await reset({email}),
    await resend(email),
    await signUp(email, {password: 'a chosen password'}),
    await signIn(email, 'a chosen password'),
  ];
  const replies = await probe((await join()).email);
  expect(replies).toEqual(await probe(newAddress()));
  expect(replies[0]).toMatchObject({status: 401, body: {error: {code: 'wrong_password'}}});
});

describe('guessing', () => {
  test('ten wrong passwords stop the guesser for ten minutes, but not the student', async () => {
    const {email} = await join();
    for (let guess = 0; guess < 10; guess++) expect(await guessFrom('192.0.2.1', email)).toBe(401);
    for (let guess = 0; guess < 30; guess++) {
      expect(await guessFrom('192.0.2.1', email, PASSWORD)).toBe(429);
    }
    expect((await signIn(email)).status).toBe(200);
    await world.advance(10 * MINUTE);
    expect(await guessFrom('192.0.2.1', email)).toBe(401);
  });

  test('many guessers are stopped together, and a reset lets the student back in', async () => {
    const {email} = await join();
    for (let guess = 0; guess < 30; guess++) await guessFrom(`192.0.2.${guess}`, email);
    expect((await signIn(email)).status).toBe(429);
    await reset({email});
    await reset({token: await mailedToken(email), password: 'a new password'});
    expect((await signIn(email, 'a new password')).status).toBe(200);
  });
});

describe('resetting a password', () => {
  test('changes it, ends every session and spends every link', async () => {
    const {email, token: session} = await join();
    expect((await reset({email})).status).toBe(202);
    const first = await mailedToken(email);
    await reset({email});
    const second = await mailedToken(email);
    expect(await statusOfMe(session)).toBe(200);

    expect((await reset({token: first, password: 'short'})).body.error.fields).toHaveProperty(
      'password',
    );
    expect((await reset({token: first, password: 'a new password'})).status).toBe(200);
    expect(await statusOfMe(session)).toBe(401);
    expect((await signIn(email)).status).toBe(401);
    expect((await signIn(email, 'a new password')).status).toBe(200);
    for (const token of [first, second]) {
      expect((await reset({token, password: 'yet another one'})).body.error.code).toBe(
        'link_expired',
      );
    }
  });

  test('a link lasts an hour', async () => {
    const {email} = await join();
    await reset({email});
    const token = await mailedToken(email);
    await world.advance(HOUR);
    expect((await reset({token, password: 'a new password'})).body.error.code).toBe('link_expired');
  });

  test('an unverified student is told to sign up again, and an unknown address gets nothing', async () => {
    const [unverified, unknown] = [newAddress(), newAddress()];
    await signUp(unverified);
    for (const email of [unverified, unknown]) await reset({email});
    expect((await world.mailTo(unverified))[0]?.text).toContain('/app/signup');
    expect(await world.mailTo(unknown)).toEqual([]);
  });

  test('a request that is neither form names what is missing', async () => {
    expect((await reset({})).body.error.fields).toHaveProperty('email');
    expect((await reset({token: 'abc'})).body.error.fields).toHaveProperty('password');
  });
});

test('expired sign-ups, links, sessions and quota counts are cleared away', async () => {
  await reset({email: (await join()).email});
  await signUp(newAddress());
  await world.advance(0);
  await world.advance(1000 * DAY);
  for (const table of ['signUps', 'passwordResets', 'sessions', 'quotaCounts'] as const) {
    expect(await world.services.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});

import {DAY, HOUR} from '@carpool/core';
import {expect, test} from 'vitest';
import {accountCalls, newAddress} from '../../../../test/accounts';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();
const {signUp, signIn, verify, reset, resend, mailedToken, join} = accountCalls(world);

const check = (kind: string, token?: string) => world.guest.post('/auth/link', {kind, token});
const dead = {status: 422, body: {error: {code: 'link_expired'}}};

test('a link says whose it is without being spent, until it is used or expires', async () => {
  const email = newAddress();
  await signUp(email);
  expect((await world.mailTo(email))[0].text).toContain('/app/verify#token=');
  const token = await mailedToken(email);
  expect((await check('verify', token)).body).toEqual({email});
  expect(await check('reset', token)).toMatchObject(dead);
  expect((await verify(token)).status).toBe(200);
  expect(await check('verify', token)).toMatchObject(dead);

  await reset({email});
  expect((await world.mailTo(email))[0].text).toContain('/app/reset#token=');
  const resetToken = await mailedToken(email);
  expect((await check('reset', resetToken)).body).toEqual({email});
  await world.advance(HOUR);
  expect(await check('reset', resetToken)).toMatchObject(dead);
});

test('signing in unverified leaves a working link in the inbox, without flooding it', async () => {
  const email = newAddress();
  await signUp(email);
  await signIn(email);
  expect(await world.mailTo(email)).toHaveLength(1);
  await world.advance(3 * DAY);
  await signIn(email, 'a wrong password');
  expect(await world.mailTo(email)).toHaveLength(1);

  await signIn(email);
  expect((await signIn(email)).body.error.code).toBe('email_unverified');
  expect(await world.mailTo(email)).toHaveLength(2);
  expect((await verify(await mailedToken(email))).status).toBe(200);
});

test('with no sign-up waiting, resending mails what to do instead', async () => {
  const [late, outsider, {email: member}] = [newAddress(), newAddress('example.com'), await join()];
  await signUp(late);
  await world.advance(7 * DAY);
  for (const email of [late, outsider, member]) expect((await resend(email)).status).toBe(202);
  expect((await world.mailTo(late))[0].text).toContain('/app/signup');
  expect((await world.mailTo(member))[0].subject).toContain('already have');
  expect(await world.mailTo(outsider)).toEqual([]);
});

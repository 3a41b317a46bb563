import {HOUR} from '@carpool/core';
import {expect, test} from 'vitest';
import {accountCalls, newAddress, PASSWORD} from '../../../../test/accounts';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();
const next = 'trips/abc?pickupId=t%3A1&dropoffId=t2';

async function mailedLink(email) {
  const link = new URL(/http\S+/.exec((await world.mailTo(email))[0].text)[0]);
  expect([...link.searchParams]).toEqual([['next', next]]);
  return link.pathname + link.hash.replace(/=[\w-]+$/, '');
}

test('every link that a visitor can ask for leads on to her ride', async () => {
  const {signUp, reset, verify, mailedToken} = accountCalls(world);
  const email = newAddress();
  const resend = () => world.guest.post('/auth/resend', {email, next});
  await resend();
  expect(await mailedLink(email)).toBe('/app/signup');
  await signUp(email, {next});
  expect(await mailedLink(email)).toBe('/app/verify#token');
  await resend();
  expect(await mailedLink(email)).toBe('/app/verify#token');
  await reset({email, next});
  expect(await mailedLink(email)).toBe('/app/signup');
  await world.advance(2 * HOUR);
  await world.guest.post('/auth/signin', {email, password: PASSWORD, next});
  expect(await mailedLink(email)).toBe('/app/verify#token');

  await world.succeeded(verify(await mailedToken(email)));
  await signUp(email, {next});
  expect(await mailedLink(email)).toBe('/app/signin');
  await reset({email, next});
  expect(await mailedLink(email)).toBe('/app/reset#token');
});

test.each([
  'https://elsewhere.example',
  '//elsewhere',
  '../health',
  'trips\n\nCall us',
  'a#token=b',
])('%j is refused, and nothing is mailed', async next => {
  const email = newAddress();
  const {status, body} = await accountCalls(world).signUp(email, {next});
  expect([status, Object.keys(body.error.fields)]).toEqual([422, ['next']]);
  expect(await world.mailTo(email)).toEqual([]);
});

import {expect, test} from 'vitest';
import {accountCalls, newAddress} from '../../../../test/accounts';
import {useWorld} from '../../../../test/use-world';

const world = useWorld({postgres: true});
const {signUp, verify, reset, signIn, mailedToken, join} = accountCalls(world);

const statuses = (replies: {status: number}[]) => replies.map(({status}) => status).sort();

test('links to one address, opened at once, make one account', async () => {
  const email = newAddress();
  const tokens = [];
  for (let link = 0; link < 2; link++) {
    await signUp(email);
    tokens.push(await mailedToken(email));
  }
  const replies = await Promise.all([...tokens, ...tokens].map(token => verify(token)));
  expect(statuses(replies)).toEqual([200, 422, 422, 422]);
});

test('a reset link works once, and no session from the old password outlives it', async () => {
  const {email, id} = await join();
  await reset({email});
  const token = await mailedToken(email);
  const resets = ['first password', 'second password'].map(password => reset({token, password}));
  await Promise.all(Array.from({length: 8}, () => signIn(email)));
  expect(statuses(await Promise.all(resets))).toEqual([200, 422]);
  expect(
    await world.services.db.selectFrom('sessions').selectAll().where('userId', '=', id).execute(),
  ).toEqual([]);
});

import {MINUTE, type Booking} from '@carpool/core';
import {sql} from 'kysely';
import {describe, expect, test, vi} from 'vitest';
import {accountCalls, newAddress} from '../../../test/accounts';
import {deletionCalls} from '../../../test/deletion';
import {useWorld} from '../../../test/use-world';
import type {Student} from '../../../test/world';
import {reinstateUser} from '../members';
import {suspendUser} from './suspension';

const world = useWorld();
const {join, signUp, signIn, mailedToken} = accountCalls(world);
const {leave, tablesHolding} = deletionCalls(world);

const seenBy = async (student: Student, {id}: Booking) =>
  (await student.get<Booking>(`/bookings/${id}`)).body;

describe('deleting an account', () => {
  test('needs the password', async () => {
    const sam = await world.student();
    expect((await leave(sam, 'a guess')).body.error.fields).toHaveProperty('password');
    expect((await sam.get('/me')).status).toBe(200);
  });

  test('erases the person and frees the address', async () => {
    const ann = await join(newAddress(), {name: 'Ann Unmistakable', dob: '2001-02-03'});
    await ann.patch('/me', {bio: 'Plays the theremin'});
    await signUp(ann.email, {name: 'Ann Unmistakable'});
    expect(await tablesHolding('Unmistakable')).toContain('users');

    expect((await leave(ann)).status).toBe(200);
    expect((await ann.get('/me')).status).toBe(401);
    expect((await signIn(ann.email)).status).toBe(401);
    for (const detail of [ann.email, 'Unmistakable', '2001-02-03', 'theremin']) {
      expect(await tablesHolding(detail)).toEqual([]);
    }
    expect((await join(ann.email)).id).not.toBe(ann.id);
  });

  test("refunds a driver's riders in full", async () => {
    const [dana, sam] = [await world.driver(), await world.student()];
    const trip = await world.postTrip(dana, {hoursAhead: 24, pickupNote: '12 Private Lane'});
    const booking = await world.book(sam, trip);
    await leave(dana);
    expect(await seenBy(sam, booking)).toMatchObject({
      status: 'cancelled_driver',
      refundCents: 4000,
    });
    expect(await tablesHolding('Private Lane')).toEqual([]);
    expect(await tablesHolding(dana.carId)).not.toContain('cars');
  });

  test("cancels a rider's seat under the normal rules, and keeps the ledger", async () => {
    const [dana, sam] = [await world.driver(), await world.student()];
    const booking = await world.book(sam, await world.postTrip(dana, {hoursAhead: 24}));
    await leave(sam);
    expect(await seenBy(dana, booking)).toMatchObject({
      status: 'cancelled_rider',
      driverShareCents: 1000,
    });
    expect(await tablesHolding(booking.id)).toContain('ledger_entries');
  });

  test('waits until earnings have reached the bank', async () => {
    const [dana, sam] = [await world.driver({bankToken: 'btok_failing'}), await world.student()];
    const trip = await world.postTrip(dana);
    await world.board(dana, await world.book(sam, trip));
    expect((await leave(dana)).body.error.code).toBe('trip_under_way');

    await dana.post(`/trips/${trip.id}/complete`);
    await world.advance(0);
    expect((await leave(dana)).body.error).toMatchObject({
      code: 'money_owed',
      message: expect.stringContaining('$36.00'),
    });

    await dana.put('/me/payout-account', {bankToken: 'btok_ok'});
    await world.advance(0);
    expect((await leave(dana)).status).toBe(200);
  });

  test('is finished later if it is interrupted', async () => {
    const {db, log} = world.services;
    const sam = await world.student({name: 'Sam Halfway'});
    const logged = vi.spyOn(log, 'error').mockImplementation(() => undefined);
    await sql`alter table alerts rename to alerts_away`.execute(db);
    expect((await leave(sam)).status).toBe(200);
    await sql`alter table alerts_away rename to alerts`.execute(db);
    logged.mockRestore();
    expect(await tablesHolding('Halfway')).toEqual(['users']);
    await world.advance(MINUTE);
    expect(await tablesHolding('Halfway')).toEqual([]);
  });
});

describe('suspension', () => {
  test('locks a student out and refunds their seat in full, until they are reinstated', async () => {
    const [dana, ann] = [await world.driver(), await join()];
    const trip = await world.postTrip(dana, {hoursAhead: 24});
    const booking = await world.book(ann, trip);
    await suspendUser(world.services, ann.id);
    expect((await ann.get('/me')).status).toBe(401);
    expect((await signIn(ann.email)).body.error.code).toBe('account_suspended');
    expect((await seenBy(dana, booking)).refundCents).toBe(4000);

    await reinstateUser(world.services, ann.id);
    const back = {...ann, ...world.clientFor((await signIn(ann.email)).body.token)};
    const rebooked = await world.book(back, trip);
    await world.advance(MINUTE);
    expect((await seenBy(back, rebooked)).status).toBe('held');
  });

  test('is not escaped by deleting the account first and tagging the address', async () => {
    const ann = await join('gone@cornell.edu');
    await leave(ann);
    await suspendUser(world.services, ann.id);
    expect((await signUp('gone+new@cornell.edu')).status).toBe(202);
    expect(await mailedToken('gone+new@cornell.edu')).toBeUndefined();

    await reinstateUser(world.services, ann.id);
    expect((await join('gone@cornell.edu')).email).toBe(ann.email);
  });
});

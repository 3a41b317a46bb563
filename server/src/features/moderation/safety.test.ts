import {DAY, type BlockedPeople, type ErrorBody} from '@carpool/core';
import {describe, expect, test} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {isUnavailableTo} from '../members';

const world = useWorld();

describe('blocking', () => {
  test('works both ways, is listed only for the blocker, and only they can lift it', async () => {
    const [sam, dana] = [await world.student(), await world.student({name: 'Dana Driver'})];
    const blocked = () => isUnavailableTo(world.services.db, dana.id, sam.id);
    for (let time = 0; time < 2; time++)
      expect((await sam.put(`/blocks/${dana.id}`)).status).toBe(200);
    const {people} = (await sam.get<BlockedPeople>('/blocks')).body;
    expect(people).toMatchObject([{id: dana.id, name: 'Dana Driver'}]);
    expect((await dana.get('/blocks')).body).toEqual({people: []});

    await dana.delete(`/blocks/${sam.id}`);
    expect(await blocked()).toBe(true);
    await sam.delete(`/blocks/${dana.id}`);
    expect(await blocked()).toBe(false);
  });

  test('needs somebody else, who exists', async () => {
    const sam = await world.student();
    expect((await sam.put(`/blocks/${sam.id}`)).status).toBe(422);
    expect((await sam.put('/blocks/nobody')).status).toBe(404);
  });
});

describe('reporting', () => {
  test('keeps the words as typed, and may cite only a booking that the two share', async () => {
    const [dana, sam, other] = [await world.driver(), await world.student(), await world.student()];
    const booking = await world.book(sam, await world.postTrip(dana));
    const report = {
      userId: dana.id,
      bookingId: booking.id,
      reason: 'payment',
      details: "=1+1 '; --",
    };
    expect((await other.post('/reports', report)).status).toBe(404);
    expect((await sam.post('/reports', {...report, userId: other.id})).status).toBe(404);
    expect((await sam.post('/reports', report)).status).toBe(201);
    expect(
      await world.services.db
        .selectFrom('reports')
        .selectAll()
        .where('reportedId', '=', dana.id)
        .execute(),
    ).toMatchObject([
      {reporterId: sam.id, bookingId: booking.id, details: report.details, closedAt: null},
    ]);
  });

  test('"something else" needs details', async () => {
    const [sam, dana] = [await world.student(), await world.student()];
    const {body} = await sam.post<ErrorBody>('/reports', {userId: dana.id, reason: 'other'});
    expect(body.error.fields).toEqual({details: 'Tell us what happened'});
  });

  test('stops at ten a day', async () => {
    const [sam, dana] = [await world.student(), await world.student()];
    const report = async () =>
      (await sam.post('/reports', {userId: dana.id, reason: 'no_show'})).status;
    for (let sent = 0; sent < 10; sent++) expect(await report()).toBe(201);
    expect(await report()).toBe(429);
    await world.advance(DAY);
    expect(await report()).toBe(201);
  });
});

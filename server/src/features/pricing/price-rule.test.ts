import type {ErrorBody} from '@carpool/core';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {useWorld} from '../../../test/use-world';

const world = useWorld();

async function postAndReprice(priceCents: unknown) {
  const driver = await world.driver();
  const {id} = await world.postTrip(driver, {hoursAhead: 96});
  return [
    await driver.post<ErrorBody>('/trips', {...world.tripBody(driver.carId), priceCents}),
    await driver.patch<ErrorBody>(`/trips/${id}`, {priceCents}),
  ];
}

test.each([1500, 1999, 6000])('%i cents can be posted and repriced to', async priceCents => {
  expect(await postAndReprice(priceCents)).toMatchObject([
    {status: 201, body: {priceCents}},
    {status: 200, body: {priceCents}},
  ]);
});

test.each([1499, 6001, 0, -2000, 25, 2500.5, '2500', null, 1e21, true])(
  '%j is refused by both, naming the range',
  async priceCents => {
    for (const {status, body} of await postAndReprice(priceCents)) {
      expect(status).toBe(422);
      expect(body.error.fields).toEqual({priceCents: expect.stringContaining('$15 and $60')});
    }
  },
);

test("the database stops an operator's SQL at the same two ends", async () => {
  const {id} = await world.postTrip(await world.driver());
  const setPrice = (cents: number) =>
    sql`update trips set price_cents = ${cents} where id = ${id}`.execute(world.services.db);
  for (const cents of [1499, 6001])
    await expect(setPrice(cents)).rejects.toThrow('seat_price_from_15_to_60_dollars');
  for (const cents of [1500, 6000]) expect((await setPrice(cents)).numAffectedRows).toBe(1n);
});

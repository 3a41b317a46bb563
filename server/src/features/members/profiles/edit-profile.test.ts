import {DAY} from '@carpool/core';
import {expect, test} from 'vitest';
import {useWorld} from '../../../../test/use-world';

const world = useWorld();

test('name, year and bio change, and nothing else can', async () => {
  const student = await world.student();
  const changes = {name: "José O'Brien-Nguyễn", year: 'senior', bio: '<b>hi</b>\n=1+1'};
  const ignored = {email: 'x@mit.edu', schoolId: crypto.randomUUID(), ratingCount: 9};
  const kept = {email: student.email, school: 'Cornell University', ratingCount: 0};

  expect((await student.patch('/me', {...changes, ...ignored})).body).toMatchObject({
    ...changes,
    ...kept,
  });
  expect((await student.patch('/me', {})).body).toMatchObject(changes);
  expect((await student.patch('/me', {bio: ''})).body).toMatchObject({...changes, bio: ''});
});

test('bad changes are refused by field', async () => {
  const student = await world.student();
  expect(
    await student.patch('/me', {name: ' ', year: 'fifth', bio: 'a'.repeat(301)}),
  ).toMatchObject({
    status: 422,
    body: {
      error: {
        fields: {
          name: 'Enter your name',
          year: 'Choose your year',
          bio: 'Use at most 300 characters',
        },
      },
    },
  });
});

test('a name is locked while a trip or booking is coming up', async () => {
  const [driver, rider] = [await world.driver(), await world.student()];
  await world.book(rider, await world.postTrip(driver));

  for (const student of [driver, rider]) {
    expect(await student.patch('/me', {name: 'Someone Else', bio: 'Lost'})).toMatchObject({
      status: 409,
      body: {error: {code: 'name_locked', fields: {name: expect.stringContaining('upcoming')}}},
    });
    expect((await student.patch('/me', {name: student.name, year: 'grad'})).body).toMatchObject({
      year: 'grad',
      bio: '',
    });
    expect((await student.get(`/users/${student.id}`)).body).toMatchObject({nameLocked: true});
  }
  expect((await rider.get(`/users/${driver.id}`)).body).not.toHaveProperty('nameLocked');

  await world.advance(4 * DAY);
  for (const student of [driver, rider]) {
    expect((await student.patch('/me', {name: 'Someone Else'})).status).toBe(200);
  }
});

test('each August the year needs confirming, which only giving a year does', async () => {
  await world.setClock('2027-07-31T12:00:00Z');
  const student = await world.student();
  const asked = async (changes: object) =>
    (await student.patch<{shouldConfirmYear: boolean}>('/me', changes)).body.shouldConfirmYear;

  expect(await asked({})).toBe(false);
  await world.advance(DAY);
  expect(await asked({bio: 'Hello'})).toBe(true);
  expect(await asked({year: 'junior'})).toBe(false);
});

import {addDays} from '@carpool/core';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {countByDays} from './count-students';

const world = useWorld();
const idOf = query => world.place(query).id;

async function want(from, to, date, rest = {}, student) {
  student ??= await world.student();
  await world.succeeded(
    student.post('/alerts', {origin: idOf(from), dest: idOf(to), date, ...rest}),
  );
  return student;
}

const demand = async (driver, query) =>
  (await world.succeeded(driver.get(`/demand?${new URLSearchParams(query)}`))).wanted;

it('counts the students near a campus by destination and day, and names nobody', async () => {
  const driver = await world.driver();
  const twice = await want('Cornell', 'New York City', '2027-02-05', {maxPriceCents: 3000});
  await want('Ithaca, NY', 'New York City', '2027-02-05', {maxPriceCents: 3500}, twice);
  await want('Cornell', 'New York City', '2027-02-04', {lastDate: '2027-02-06'});
  await want('Cornell', 'Boston', '2027-02-10', {lastDate: '2027-02-11'});
  await want('Syracuse, NY', 'New York City', '2027-02-05');
  await want('Cornell', 'New York City', '2027-02-05', {}, driver);
  const blocker = await want('Cornell', 'New York City', '2027-02-05');
  await world.succeeded(blocker.put(`/blocks/${driver.id}`));

  const origin = world.place('Cornell');
  expect(await demand(driver, {origin: origin.id})).toEqual([
    {
      origin,
      dest: world.place('New York City'),
      date: '2027-02-05',
      lastDate: '2027-02-05',
      students: 2,
      priceLimitsCents: [3500],
    },
    {
      origin,
      dest: world.place('Boston'),
      date: '2027-02-10',
      lastDate: '2027-02-11',
      students: 1,
      priceLimitsCents: [],
    },
  ]);
});

it('lists what a route serves, then what a short detour would', async () => {
  const [driver, date] = [await world.driver(), '2027-02-12'];
  await want('Kerrville, TX', 'Austin, TX', date);
  await want('Kerrville, TX', 'Austin, TX', date);
  await want('Fredericksburg, TX', 'Waco, TX', date);
  await want('Kerrville, TX', 'Houston', date);
  await want('Kerrville, TX', 'College Station, TX', date);
  await want('Waco, TX', 'Kerrville, TX', date);
  await want('Kerrville, TX', 'Waco, TX', '2027-02-13');

  const drive = {origin: idOf('Kerrville, TX'), dest: idOf('Lorena, TX'), date};
  const [served, detour, ...others] = await demand(driver, drive);
  expect(served).toMatchObject({dest: {name: 'Waco'}, students: 1});
  expect(served.extraMinutes).toBeUndefined();
  expect(detour).toMatchObject({dest: {name: 'Austin'}, students: 2, viaIds: [idOf('Austin, TX')]});
  expect(detour.extraMinutes).toBeLessThan(10);
  expect(others).toEqual([]);

  const [nowServed] = await demand(driver, {...drive, via: detour.viaIds.join()});
  expect(nowServed).toMatchObject({students: 2, leg: detour.leg});
  expect(nowServed.viaIds).toBeUndefined();
  const {date: _, ...undated} = drive;
  expect((await driver.get(`/demand?${new URLSearchParams(undated)}`)).status).toBe(422);
});

it('gives, for any ranges, true counts that leave out no student and no busiest day', () => {
  const place = world.place('Boston');
  const range = fc.tuple(fc.nat(12), fc.nat(6)).map(([first, more]) => ({
    date: addDays('2027-03-01', first),
    lastDate: addDays('2027-03-01', first + more),
  }));
  fc.assert(
    fc.property(fc.array(range, {minLength: 1}), ranges => {
      const counts = countByDays(
        ranges.map((days, id) => ({
          ...days,
          origin: place,
          dest: place,
          askers: [[`${id}`, null]],
        })),
      );
      const wanting = day => ranges.filter(({date, lastDate}) => date <= day && day <= lastDate);
      for (const {date, lastDate, students} of counts) {
        expect([wanting(date).length, wanting(lastDate).length]).toEqual([students, students]);
      }
      expect(new Set(counts.flatMap(({date}) => wanting(date))).size).toBe(ranges.length);
      const most = Math.max(...ranges.map(({date}) => wanting(date).length));
      expect(Math.max(...counts.map(({students}) => students))).toBe(most);
    }),
    {seed: 40},
  );
});

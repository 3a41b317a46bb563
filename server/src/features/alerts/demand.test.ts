import {addDays, DAY} from '@carpool/core';
import fc from 'fast-check';
import {sql} from 'kysely';
import {expect, it} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {mostWantedFirst} from './count-students';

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

it('leaves out students whose filters rule out the driver, or what is known of her trip', async () => {
  const [driver, date] = [await world.driver(), '2027-02-19'];
  const picky = filters => want('Binghamton, NY', 'Scranton, PA', date, filters);
  await picky({});
  await picky({mySchool: true});
  const outsider = await world.student({domain: 'mit.edu'});
  await want('Binghamton, NY', 'Scranton, PA', date, {mySchool: true}, outsider);
  for (const filters of [
    {minRating: 4},
    {startsAtOrigin: true},
    {seats: 3},
    {luggage: 'carry_on'},
    {timeOfDay: 'morning'},
    {arriveBy: '16:00'},
  ])
    await picky(filters);
  await want('Binghamton, NY', 'Scranton, PA', '2027-02-20');
  expect((await demand(driver, {origin: idOf('Binghamton, NY')}))[0].students).toBe(7);

  const drive = {origin: idOf('Ithaca, NY'), dest: idOf('New York City'), date};
  const count = async terms => (await demand(driver, {...drive, ...terms}))[0];
  for (const [terms, students] of [
    [{}, 6],
    [{seats: 3, luggage: 'suitcase', departAt: `${date}T09:00:00-05:00`}, 6],
    [{seats: 2}, 5],
    [{luggage: 'backpack'}, 5],
    [{luggage: 'unstated'}, 5],
    [{departAt: `${date}T11:30:00-05:00`}, 5],
    [{departAt: `${date}T15:00:00-05:00`}, 4],
  ])
    expect((await count(terms)).students, JSON.stringify(terms)).toBe(students);
  // The car reaches Binghamton after midnight.
  expect(await count({departAt: `${date}T23:30:00-05:00`})).toMatchObject({
    date: '2027-02-20',
    students: 1,
  });
});

it('lists, for any ranges, the ten busiest runs of days with their true counts', async () => {
  const driver = await world.driver();
  const students = await Promise.all(Array.from({length: 40}, () => world.student()));
  const origin = world.place('Denver');
  const dests = ['Boulder, CO', 'Pueblo, CO', 'Vail, CO'].map(idOf);
  const day = number => addDays('2027-03-01', number);
  const range = fc.tuple(fc.constantFrom(...dests), fc.nat(20), fc.nat(6));

  for (const ranges of fc.sample(fc.array(range, {maxLength: 40, size: 'max'}), {
    seed: 40,
    numRuns: 4,
  })) {
    await world.services.db.deleteFrom('alerts').execute();
    for (const [at, [dest, first, more]] of ranges.entries()) {
      const days = {date: day(first), lastDate: day(first + more)};
      await world.succeeded(students[at].post('/alerts', {origin: origin.id, dest, ...days}));
    }
    const wanting = (to, on) =>
      ranges.filter(([dest, first, more]) => dest === to && first <= on && on <= first + more);
    // Each day's students, unless another day has them all and more, or had the same ones earlier.
    const runs = dests.flatMap(dest => {
      const days = Array.from({length: 27}, (_, on) => wanting(dest, on));
      const outdoes = (other, at, those, on) =>
        those.every(one => other.includes(one)) && (other.length > those.length || at < on);
      return days.flatMap((those, on) =>
        those.length === 0 || days.some((other, at) => outdoes(other, at, those, on))
          ? []
          : {dest: {id: dest}, date: day(on), students: those.length},
      );
    });
    expect(await demand(driver, {origin: origin.id})).toMatchObject(
      runs.sort(mostWantedFirst).slice(0, 10),
    );
  }
});

it('follows each alert and block at once, and reads afresh once the database has lost its past', async () => {
  const [driver, {db}] = [await world.driver(), world.services];
  const counts = async () => (await demand(driver, {origin: idOf('Omaha')})).map(w => w.students);
  const wantOne = () => want('Omaha', 'Des Moines', '2027-02-02');
  expect(await counts()).toEqual([]);
  const [leaver, blocked] = [await wantOne(), await wantOne(), await wantOne()];
  expect(await counts()).toEqual([3]);
  await leaver.delete(`/alerts/${(await leaver.get('/alerts')).body.alerts[0].id}`);
  expect(await counts()).toEqual([2]);
  await world.succeeded(driver.put(`/blocks/${blocked.id}`));
  expect(await counts()).toEqual([1]);

  await wantOne();
  await sql`truncate alert_changes, search_epoch`.execute(db);
  expect(await counts()).toEqual([2]);

  await wantOne();
  await sql`update alert_changes set logged_at = now() - interval '25 hours'`.execute(db);
  await world.advance(2 * DAY);
  expect(await counts()).toEqual([]);
  const old =
    await sql`select from alert_changes where logged_at < now() - interval '1 hour'`.execute(db);
  expect(old.rows).toEqual([]);
});

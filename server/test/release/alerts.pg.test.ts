import {expect, test} from 'vitest';
import {sampleGeography} from '../sample-geography';
import {useRestoring} from './open-restored';
import {readReleases} from './releases';

const {openRestored} = useRestoring();
const {find} = sampleGeography();
const [origin, dest] = ['Binghamton, NY', 'New York City'].map(find);

/** As release 1.0.0 would store it: a third student's alert, and a trip still to be announced. */
const waitingAlert = (tripId: string) => `
  with student as (
    insert into users (id, email, email_key, password_hash, name, year, year_confirmed_at, school_id, dob, created_at)
    select 'third', 'third@sample.cornell.edu', 'third', '', 'Sample Third', year, created_at, school_id, dob, created_at
    from users limit 1 returning id)
  insert into alerts (user_id, origin_id, dest_id, date, seats, ends_at)
  select student.id, '${origin.id}', '${dest.id}', (depart_at at time zone '${origin.timeZone}')::date,
    1, depart_at + interval '12 hours'
  from student, trips where trips.id = '${tripId}';
  insert into deadlines (kind, subject_id, due_at) values ('announce-trip', '${tripId}', 'epoch')
  on conflict do nothing`;

test("release 1.0.0's alerts are still answered, and counted as demand only where they start", async () => {
  const {dump, facts} = readReleases().find(({version}) => version === '1.0.0')!;
  const world = await openRestored(dump, facts, waitingAlert(facts.upcoming.tripId));
  await world.setClock(facts.now);
  const notices = world.services.db.selectFrom('notices').select('title');
  expect(await notices.where('userId', '=', 'third').execute()).toEqual([
    {title: 'New ride: Binghamton to New York City'},
  ]);
  const near = async ({id}) =>
    (await world.clientFor(facts.driver.token).get(`/demand?origin=${id}`)).body.wanted;
  expect(await near(origin)).toMatchObject([{dest: {id: dest.id}, students: 1}]);
  expect(await near(find('Boston'))).toEqual([]);
});

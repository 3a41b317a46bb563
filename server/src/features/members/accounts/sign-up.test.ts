import {DAY, HOUR} from '@carpool/core';
import {describe, expect, test} from 'vitest';
import {accountCalls, newAddress, PASSWORD} from '../../../../test/accounts';
import {useWorld} from '../../../../test/use-world';
import {loadCampuses} from '../schools/campuses';

const world = useWorld();
const {signUp, verify, signIn, resend, mailedToken, join} = accountCalls(world);
const NOT_PARTICIPATING = "Your school isn't participating yet";

async function addSchool(name: string, emailDomain: string) {
  const {db} = world.services;
  const {id} = await db
    .insertInto('schools')
    .values({name, state: 'MI', lat: 43, lng: -83.7, timeZone: 'America/Detroit'})
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('schoolDomains').values({schoolId: id, emailDomain}).execute();
  await loadCampuses(world.services);
  return id;
}

describe('who may sign up', () => {
  test('acceptance check 1: an unlisted domain is blocked', async () => {
    const {status, body} = await signUp('ann@example.edu');
    expect([status, body.error.fields]).toEqual([422, {email: NOT_PARTICIPATING}]);
    expect(await world.mailTo('ann@example.edu')).toEqual([]);
  });

  test('acceptance check 2: a 17-year-old is rejected', async () => {
    const {status, body} = await signUp(newAddress(), {dob: '2009-06-01'});
    expect([status, body.error.fields]).toEqual([422, {dob: expect.stringContaining('18')}]);
  });

  test('at 11 pm Pacific, turning 18 today is enough and tomorrow is not', async () => {
    world.clock.set(new Date('2027-02-01T23:00:00-08:00'));
    expect((await signUp(newAddress('ucla.edu'), {dob: '2009-02-01'})).status).toBe(202);
    expect((await signUp(newAddress('ucla.edu'), {dob: '2009-02-02'})).status).toBe(422);
    expect((await signUp(newAddress('mit.edu'), {dob: '2009-02-02'})).status).toBe(202);
  });

  test.each(['notcornell.edu', 'cornell.edu.example.com', 'alum.mit.edu', 'a.alumni.ucla.edu'])(
    '%s is refused',
    async domain => {
      const {status, body} = await signUp(newAddress(domain));
      expect([status, Object.keys(body.error.fields ?? {})]).toEqual([422, ['email']]);
    },
  );

  test('the operator can refuse a subdomain', async () => {
    await world.services.db
      .insertInto('refusedDomains')
      .values({emailDomain: 'staff.mit.edu'})
      .execute();
    expect((await signUp(newAddress('it.staff.mit.edu'))).status).toBe(422);
  });

  test('a subdomain belongs to the most specific school', async () => {
    await addSchool('Flint Campus', 'flint.umich.edu');
    expect((await join(newAddress('g.ucla.edu'))).school).toContain('Los Angeles');
    expect((await join(newAddress('cs.flint.umich.edu'))).school).toBe('Flint Campus');
  });

  test('where campuses share a domain, the student picks one of them', async () => {
    const north = await addSchool('North Campus', 'shared.edu');
    const south = await addSchool('South Campus', 'shared.edu');
    const elsewhere = await addSchool('Elsewhere', 'elsewhere.edu');
    const email = newAddress('shared.edu');
    expect((await world.guest.get(`/auth/schools?email=${email}`)).body).toEqual({
      schools: [
        {id: north, name: 'North Campus'},
        {id: south, name: 'South Campus'},
      ],
    });
    for (const schoolId of [undefined, elsewhere]) {
      expect((await signUp(email, {schoolId})).body.error.fields).toHaveProperty('schoolId');
    }
    expect((await join(email, {schoolId: south})).school).toBe('South Campus');
  });

  test('deactivating a school stops sign-ups, even half-done ones, but not its students', async () => {
    const id = await addSchool('Leaving College', 'leaving.edu');
    const member = await join(newAddress('leaving.edu'));
    const late = newAddress('leaving.edu');
    await signUp(late);
    await world.services.db
      .updateTable('schools')
      .set({active: false})
      .where('id', '=', id)
      .execute();
    expect((await signUp(newAddress('leaving.edu'))).body.error.message).toBe(NOT_PARTICIPATING);
    expect((await verify(await mailedToken(late))).body.error.message).toBe(NOT_PARTICIPATING);
    expect((await signIn(member.email)).status).toBe(200);
  });

  test('every bad field is named at once', async () => {
    const bad = {password: 'short', name: ' ', year: 'fifth', dob: '2005-02-30'};
    const {body} = await signUp('ann@cornell.edu\nbcc: x@example.com', bad);
    expect(Object.keys(body.error.fields ?? {})).toEqual(['email', ...Object.keys(bad)]);
  });

  test.each(["José O'Brien-Nguyễn", '李明', '<b>hi</b>', "'; --"])(
    '%s is kept whole',
    async name => {
      expect((await join(newAddress(), {name})).name).toBe(name);
    },
  );
});

describe('verifying', () => {
  test('the account is locked until the link and its password open it, once', async () => {
    const email = newAddress();
    expect(await signUp(email)).toEqual({status: 202, body: {}});
    expect(await signIn(email)).toMatchObject({
      status: 403,
      body: {error: {code: 'email_unverified'}},
    });
    const token = await mailedToken(email);
    expect((await verify(token, 'a typing slip')).body.error.code).toBe('wrong_password');

    const {body} = await verify(token);
    expect(body.user).toMatchObject({email, emailVerified: true, school: 'Cornell University'});
    expect((await world.clientFor(body.token).get('/me')).body).toEqual(body.user);
    expect((await verify(token)).body.error.code).toBe('link_expired');
  });

  test("a stranger's sign-up neither reserves an address nor plants an account on it", async () => {
    const email = newAddress();
    await signUp(email, {password: 'the stranger knows this', name: 'Stranger'});
    const planted = await mailedToken(email);
    expect((await verify(planted, PASSWORD)).status).toBe(401);
    expect((await join(email)).name).toBe('Ann Lee');
    expect((await verify(planted, 'the stranger knows this')).body.error.code).toBe('link_expired');
    expect((await signIn(email, 'the stranger knows this')).status).toBe(401);
  });

  test('a link expires after a day, and another can be sent', async () => {
    const email = newAddress();
    await signUp(email);
    const first = await mailedToken(email);
    await world.advance(DAY);
    expect((await verify(first)).body.error.code).toBe('link_expired');
    expect((await resend(email)).status).toBe(202);
    expect((await verify(await mailedToken(email))).status).toBe(200);
  });

  test('resending leaves the first link good', async () => {
    const email = newAddress();
    await signUp(email);
    const first = await mailedToken(email);
    await resend(email);
    expect((await verify(first)).status).toBe(200);
  });

  test('case, spaces and +tags make one account', async () => {
    const {id, email} = await join('Ann@Cornell.EDU ');
    expect(email).toBe('ann@cornell.edu');
    expect((await signUp('ann+x@cornell.edu', {password: 'another password'})).status).toBe(202);
    expect(await world.mailTo('ann+x@cornell.edu')).toEqual([]);
    expect((await world.mailTo(email))[0]?.subject).toContain('already have');
    expect(await mailedToken(email)).toBeUndefined();
    expect((await signIn(' ANN+y@cornell.edu')).body.user.id).toBe(id);
  });
});

describe('mail to an unverified address', () => {
  test('quotes nothing that was typed', async () => {
    const email = newAddress();
    await signUp(email, {name: 'Win prizes at spam.example'});
    const [mail] = await world.mailTo(email);
    expect(`${mail?.subject} ${mail?.text}`).not.toMatch(/prizes|spam\.example/);
  });

  test('stops at five an hour, however the address is tagged', async () => {
    await signUp('flood@cornell.edu');
    for (const tag of 'abcd') await resend(`flood+${tag}@cornell.edu`);
    expect((await signUp('flood+e@cornell.edu')).status).toBe(429);
    expect(await world.mailTo('flood@cornell.edu')).toHaveLength(5);
    await world.advance(HOUR);
    expect((await resend('flood@cornell.edu')).status).toBe(202);
  });
});

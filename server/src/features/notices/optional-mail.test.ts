import {DAY, HOUR} from '@carpool/core';
import {beforeAll, expect, test, vi} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {mailUnlessMuted} from './optional-mail';

const world = useWorld();
beforeAll(async () => void (await world.listen()));
const ALL_ON = {alerts: true, messages: true, reminders: true};

/** Gives the mail as the mail server got it, or nothing if none was sent. */
async function mail({id}, kind) {
  const send = vi.spyOn(world.services.mailer, 'send').mockClear();
  const expiresAt = new Date(+world.clock.now() + HOUR);
  await mailUnlessMuted(world.services, world.services.db, kind, [
    {userId: id, subject: 'News', paragraphs: ['Text'], expiresAt},
  ]);
  await world.advance(0);
  return send.mock.lastCall?.[0];
}
const oneClickOf = ({headers}) => /^<(.+)>$/.exec(headers['List-Unsubscribe'])[1];
const settingsOf = async student => (await student.get('/me/mail')).body;

test('each switch stops its own kind, and none stops mail about a booking', async () => {
  const student = await world.student();
  expect(await settingsOf(student)).toEqual(ALL_ON);
  await Promise.all(
    [{alerts: false}, {reminders: false}].map(off => student.patch('/me/mail', off)),
  );
  expect(await mail(student, 'alerts')).toBeUndefined();
  expect(await mail(student, 'messages')).toMatchObject({to: student.email});
  const {body} = await student.patch('/me/mail', {alerts: true, messages: false});
  expect(body).toEqual({alerts: true, messages: false, reminders: false});
  expect((await student.patch('/me/mail', {alerts: 'no'})).status).toBe(422);

  await student.patch('/me/mail', {alerts: false});
  await world.book(student, await world.postTrip(await world.driver()));
  expect((await world.mailTo(student.email))[0].subject).toMatch(/^You're booked/);
});

test.each([
  ['URL-encoded', () => new URLSearchParams({'List-Unsubscribe': 'One-Click'})],
  [
    'multipart',
    () => new Response(new URLSearchParams({'List-Unsubscribe': 'One-Click'})).formData(),
  ],
])("a mail program's %s POST unsubscribes, and a GET changes nothing", async (_, form) => {
  const student = await world.student();
  const sent = await mail(student, 'messages');
  expect(sent.headers['List-Unsubscribe-Post']).toBe('List-Unsubscribe=One-Click');
  const url = oneClickOf(sent);

  const visit = await fetch(url, {redirect: 'manual'});
  expect(sent.text.split('\n').at(-1)).toBe(visit.headers.get('location'));
  expect(await settingsOf(student)).toEqual(ALL_ON);

  await world.advance(20 * DAY);
  for (let tries = 0; tries < 2; tries++) {
    expect((await fetch(url, {method: 'POST', body: await form()})).status).toBe(200);
  }
  expect(await settingsOf(student)).toEqual({...ALL_ON, messages: false});
});

test('a link serves only its own student and kind', async () => {
  const [student, other] = [await world.student(), await world.student()];
  const {search} = new URL(oneClickOf(await mail(student, 'alerts')));
  for (const altered of [
    search.replace(student.id, other.id),
    search.replace('alerts', 'messages'),
    search.slice(0, -1),
  ]) {
    expect((await world.guest.post(`/unsubscribe${altered}`)).status).toBe(403);
  }
  expect([await settingsOf(student), await settingsOf(other)]).toEqual([ALL_ON, ALL_ON]);
});

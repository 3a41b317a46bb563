import {HOUR, MINUTE} from '@carpool/core';
import {expect, test, vi} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {notify} from './notify';
import {NOTICE_LIFE, PRUNED_AT_ONCE} from './prune';

const world = useWorld();

const tell = ({id}, title, db = world.services.db) =>
  notify(world.services, db, {userId: id, kind: 'alert', title, body: 'News', path: 'alerts'});

test('notices page newest first, for their owner alone', async () => {
  const [student, other] = [await world.student(), await world.student()];
  const titles = Array.from({length: 25}, (_, index) => `n${index}`);
  for (const title of titles) await tell(student, title);
  const first = (await student.get('/notices')).body;
  const second = (await student.get(`/notices?cursor=${first.nextCursor}`)).body;
  expect([...first.notices, ...second.notices].map(({title}) => title)).toEqual(
    titles.toReversed(),
  );
  expect(second.nextCursor).toBeNull();
  expect((await other.get('/notices')).body.notices).toEqual([]);
  expect((await student.get('/notices?cursor=nonsense')).status).toBe(422);
});

test("marking read leaves later notices, and other people's, unread", async () => {
  const [student, other] = [await world.student(), await world.student()];
  await tell(other, 'Theirs');
  for (const title of ['Old', 'Seen', 'Unseen']) await tell(student, title);
  const [unseen, seen] = (await student.get('/notices')).body.notices;
  await student.post('/notices/read', {upTo: seen.id});
  expect((await student.get('/notices')).body.notices.map(({read}) => read)).toEqual([
    false,
    true,
    true,
  ]);
  expect((await student.get('/me/unread')).body).toMatchObject({
    notices: 1,
    latestNoticeId: unseen.id,
  });
  expect((await other.get('/me/unread')).body.notices).toBe(1);
});

test("a committed notice is pushed to the phone's present user, again if that fails", async () => {
  const send = vi
    .spyOn(world.services.push, 'send')
    .mockRejectedValueOnce(new Error('Push is down'));
  vi.spyOn(world.services.log, 'error').mockImplementationOnce(() => undefined);
  const [former, present] = [await world.student(), await world.student()];
  for (const student of [former, present]) {
    await world.succeeded(student.put('/me/push-token', {pushToken: 'one-phone'}));
  }
  await tell(former, 'For the former user');
  await tell(present, 'For the present user');
  const undone = world.services.db.transaction().execute(async trx => {
    await tell(present, 'Never happened', trx);
    throw new Error('Rolled back');
  });
  await expect(undone).rejects.toThrow('Rolled back');
  await world.advance(0);
  await world.advance(MINUTE);
  const call = ['one-phone', {title: 'For the present user'}];
  expect(send.mock.calls).toMatchObject([call, call]);
  expect((await present.put('/me/push-token', {pushToken: ' '})).status).toBe(422);
});

test('notices go after 90 days, however many there are', async () => {
  const student = await world.student();
  const old = {userId: student.id, kind: 'alert', title: 'Old', body: 'News', path: 'alerts'};
  await notify(world.services, world.services.db, ...Array(PRUNED_AT_ONCE + 1).fill(old));
  await world.advance(NOTICE_LIFE - HOUR);
  await tell(student, 'Recent');
  const titles = () => world.services.db.selectFrom('notices').select('title').execute();
  expect((await titles()).length).toBeGreaterThan(PRUNED_AT_ONCE + 1);
  await world.advance(HOUR);
  expect(await titles()).toEqual([{title: 'Recent'}]);
});

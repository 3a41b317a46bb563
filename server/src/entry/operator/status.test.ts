import {sql} from 'kysely';
import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {useWorld} from '../../../test/use-world';
import {MINUTE} from '@carpool/core';
import {queueMail} from '../../platform/mail/outbox';
import {readStatus} from './status';

const world = useWorld();
const status = () => readStatus(world.services.db);
const trouble = (text: RegExp) => ({isTrouble: true, text: expect.stringMatching(text)});
const queue = () =>
  queueMail(world.services, world.services.db, {to: 'a@mit.edu', subject: 'Hi', text: 'Hi'});
afterEach(() => sql`truncate deadlines, reports cascade`.execute(world.services.db));

test('work that has just been queued is no trouble, and is late after five minutes', async () => {
  await sql`truncate deadlines`.execute(world.services.db);
  await queue();
  expect(await status()).toEqual({
    isTrouble: false,
    text: 'Database: accepts writes\nLate work: none\nFailing work: none\nStuck payments: none\nOpen reports: none',
  });
  await sql`update deadlines set scheduled_at = now() - interval '6 minutes'`.execute(
    world.services.db,
  );
  expect(await status()).toEqual(trouble(/Late work: 1\n {2}send_mail: 1, since 20/));
});

test('work that keeps failing is trouble', async () => {
  world.services.log.level = 'silent';
  const send = vi.spyOn(world.services.mailer, 'send').mockRejectedValue(new Error('Down'));
  onTestFinished(() => send.mockRestore());
  await queue();
  for (let tries = 0; tries < 3; tries++) await world.advance(MINUTE);
  expect(await status()).toEqual(trouble(/Failing work: 1\n {2}send_mail: 1/));
});

test('a report is mailed to the support address, and is trouble until it is closed', async () => {
  const [reporter, reported] = [await world.student(), await world.student()];
  const report = {userId: reported.id, reason: 'harassment', details: 'Private words'};
  const {id} = await world.succeeded(reporter.post('/reports', report));
  const {supportEmail} = (await world.guest.get('/health')).body;
  const [mail] = await world.mailTo(supportEmail);
  expect(mail.text).toContain(id);
  expect(mail.text).not.toContain('Private words');
  expect(await status()).toEqual(trouble(/Open reports: 1\n {2}harassment: 1/));
  await sql`update reports set closed_at = now()`.execute(world.services.db);
  expect((await status()).isTrouble).toBe(false);
});

test('a database that refuses writes is trouble', async () => {
  await sql`set default_transaction_read_only = on`.execute(world.services.db);
  const found = await status();
  await sql`reset default_transaction_read_only`.execute(world.services.db);
  expect(found).toEqual(trouble(/^Database: refuses writes \(.*read-only/));
});

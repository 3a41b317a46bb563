import {DAY, HOUR, MINUTE, RESET_LINK_LIFE, shift} from '@carpool/core';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {PASSWORD} from '../../../test/accounts';
import {startMailbox} from '../../../test/mailbox';
import {addPhoto} from '../../../test/photos';
import {freePort} from '../../../test/postgres';
import {useWorld} from '../../../test/use-world';
import {hashPassword} from '../../features/members/accounts/passwords';
import {MAIL_LIFE, queueMail, queueMails} from '../../platform/mail/outbox';
import {createLog} from './log';
import {createSmtpMailer, withDefaults} from './smtp-mailer';

const world = useWorld();
const sender = {from: 'Carpool <carpool@example.edu>'};
let mailbox, smtpUrl, refusal, logged;

beforeAll(async () => {
  const port = await freePort();
  smtpUrl = `smtp://127.0.0.1:${port}`;
  mailbox = await startMailbox(port, {
    onRcptTo({address}, _session, answer) {
      const [responseCode, text] = refusal ?? [];
      answer(refusal && Object.assign(new Error(`${text} <${address}>`), {responseCode}));
    },
  });
  world.services.mailer = createSmtpMailer(smtpUrl, sender);
  const log = createLog({write: line => void (logged += line)});
  Object.assign(world.services.log, {warn: log.warn.bind(log), error: log.error.bind(log)});
});
afterAll(() => mailbox.close());
beforeEach(async () => {
  [refusal, logged, mailbox.received.length] = [undefined, '', 0];
  await world.services.db.deleteFrom('outbox').execute();
});

const MAIL = {to: 'ann.lee@cornell.edu', subject: 'Hello', text: 'Hello'};
const waiting = () => world.services.db.selectFrom('outbox').select('id').execute();
async function send(options = {}) {
  await queueMail(world.services, world.services.db, {...MAIL, ...options});
  await world.workers.runDue();
}

test.each([
  [550, '5.1.1 User unknown', 0],
  [550, '5.4.1 Recipient address rejected: Access denied', 0],
  [550, 'No ann.lee here', 0],
  [550, '5.7.1 Denied', 1],
  [550, 'Relay not permitted', 1],
  [530, 'Sign in first', 1],
  [450, '4.2.0 Try later', 1],
])('after %i %s, %i mail waits and no address is logged', async (code, text, left) => {
  refusal = [code, text];
  await send();
  expect(await waiting()).toHaveLength(left);
  expect(logged).toContain(`RCPT TO with ${code}`);
  expect(logged).not.toContain('ann.lee');
});

test.each([
  ['its own expiry', HOUR, true],
  ['five days', MAIL_LIFE, false],
])('mail that has waited past %s is never sent', async (_name, life, hasExpiry) => {
  refusal = [450, 'Try later'];
  await send({expiresAt: hasExpiry ? shift(world.clock.now(), life) : undefined});
  await world.advance(life - MINUTE);
  expect(await waiting()).toHaveLength(1);
  refusal = undefined;
  await world.advance(DAY);
  expect([await waiting(), mailbox.received]).toEqual([[], []]);
});

test('bulk mail goes out with its headers, which cannot add others', async () => {
  const headers = {
    'List-Unsubscribe': '<https://carpool.example.edu/off>',
    'X-Note': 'a\r\nBcc: b',
  };
  const mails = ['a@mit.edu', 'b@mit.edu'].map(to => ({...MAIL, to, headers, bulk: true}));
  await queueMails(world.services, world.services.db, mails);
  await world.workers.runDue();
  expect(mailbox.received.map(({to}) => to)).toEqual([['a@mit.edu'], ['b@mit.edu']]);
  const [{text}] = mailbox.received;
  expect(text).toContain('List-Unsubscribe: <https://carpool.example.edu/off>');
  expect(text).not.toMatch(/^Bcc/m);
});

test('an acknowledgement is awaited for the ten minutes of RFC 5321', () => {
  expect(withDefaults(smtpUrl).searchParams.get('socketTimeout')).toBe(String(10 * MINUTE));
});

test.each([
  ['smtp://mail.example.edu', 'true'],
  ['smtp://127.example.edu', 'true'],
  ['smtp://mail.example.edu?requireTLS=false', 'false'],
  ['smtp://mail.example.edu?ignoreTLS=true', 'false'],
  ['smtp://localhost:25', 'false'],
  ['smtp://[::1]:25', 'false'],
])('%s requires TLS: %s', (url, required) => {
  expect(withDefaults(url).searchParams.get('requireTLS')).toBe(required);
});

test('a server without the TLS that is required gets no mail, and the remedy is named', async () => {
  const mailer = createSmtpMailer(`${smtpUrl}?requireTLS=true`, sender);
  await expect(mailer.send(MAIL, 'id')).rejects.toThrow('?requireTLS=false');
  expect(mailbox.received).toEqual([]);
});

test('a reset link that has ended is not sent', async () => {
  const {email} = await world.student();
  refusal = [450, 'Try later'];
  await world.succeeded(world.guest.post('/auth/reset', {email}));
  await world.workers.runDue();
  expect(await waiting()).toHaveLength(1);
  refusal = undefined;
  await world.advance(RESET_LINK_LIFE);
  expect([await waiting(), mailbox.received]).toEqual([[], []]);
});

test('deleting an account discards its waiting mail, and sends only the confirmation', async () => {
  const {id, email, ...student} = await world.student();
  const passwordHash = await hashPassword(PASSWORD);
  await world.services.db.updateTable('users').set({passwordHash}).where('id', '=', id).execute();
  refusal = [450, 'Try later'];
  await world.book({id, email, ...student}, await world.postTrip(await world.driver()));
  await world.succeeded(world.guest.post('/auth/reset', {email}));
  await world.workers.runDue();
  await world.succeeded(student.delete('/me', {password: PASSWORD}));
  refusal = undefined;
  await world.advance(MINUTE);
  const hers = mailbox.received.filter(({to}) => to[0] === email);
  expect(hers).toEqual([{to: [email], text: expect.stringContaining('account was deleted')}]);
});

/** The rider's confirmation as it arrives, held back until `meanwhile` is done. */
async function confirmationFrom(driver, meanwhile = async () => undefined) {
  const rider = await world.student();
  refusal = [450, 'Try later'];
  await world.book(rider, await world.postTrip(driver));
  await meanwhile();
  refusal = undefined;
  await world.advance(MINUTE);
  const {text} = mailbox.received.find(({to}) => to[0] === rider.email);
  return text.replaceAll('=3D', '=');
}

test("a confirmation leads with the driver's photo, name, car and plate, all as text", async () => {
  const driver = await world.driver({plate: 'ABC 1234'});
  const car = {model: '<b>Civic</b>', color: '"Red" &', layout: 5, plate: 'ABC 1234'};
  const {id: carId} = await world.succeeded(driver.post('/cars', car));
  const {photoUrl} = await addPhoto(world, driver);
  const mail = await confirmationFrom({...driver, carId});

  const [, text, html, image] = mail.split(/Content-Type: (?:text|image)\/.*/);
  expect(text).toContain('Dana Driver\r\n"Red" & <b>Civic</b>\r\nPlate ABC 1234');
  expect(html).toMatch(
    /src="cid:photo@carpool".*>Dana Driver<.*>&quot;Red&quot; &amp; &lt;b&gt;Civic.*>Plate ABC 1234<.*Seat 2/s,
  );
  expect(image).toMatch(/Content-ID: <photo@carpool>.*Content-Disposition: inline/s);
  const {rawPayload} = await world.app.inject({url: photoUrl});
  expect(image.replaceAll('\r\n', '')).toContain(rawPayload.toString('base64').replace(/=+$/, ''));
});

test('a photo that is removed while the confirmation waits is left out', async () => {
  const driver = await world.driver();
  await addPhoto(world, driver);
  const mail = await confirmationFrom(driver, () => driver.delete('/me/photo'));
  expect(mail).toMatch(/text\/html.*>Dana Driver<.*>Blue Honda Civic</s);
  expect(mail).not.toMatch(/<img|image\/jpeg|Plate/);
});

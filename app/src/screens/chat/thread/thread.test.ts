import fc from 'fast-check';
import {createEchoLink} from '../../../../test/echoLink';
import {ANSWER_TIMEOUT, PING_INTERVAL} from './line';
import {unsentOf} from './state';
import {createThread} from './thread';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const wait = (milliseconds = 10) => jest.advanceTimersByTimeAsync(milliseconds);

async function start(server = createEchoLink(), unsent = unsentOf([])) {
  const thread = createThread('booking', server.link, unsent);
  thread.connect();
  await wait();
  const shown = () => [
    ...thread.getState().messages.map(({body}) => body),
    ...thread.getState().outgoing.map(({body, status}) => `${body} (${status})`),
  ];
  const retryAll = () => thread.getState().outgoing.forEach(({clientId}) => thread.retry(clientId));
  return {server, thread, shown, retryAll};
}

test('a message is sending until it is acked', async () => {
  const {server, thread, shown} = await start();
  thread.send('Hi');
  expect(shown()).toEqual(['Hi (sending)']);
  server.reply('Hello');
  await wait(2 * ANSWER_TIMEOUT);
  expect(shown()).toEqual(['Hi', 'Hello']);
});

test('with no answer it fails, and goes only when retried', async () => {
  const {server, thread, shown, retryAll} = await start();
  server.faults.unreachable = true;
  server.drop();
  thread.send('Hi');
  await wait(ANSWER_TIMEOUT);
  server.faults.unreachable = false;
  await wait(20_000);
  expect(shown()).toEqual(['Hi (failed)']);
  retryAll();
  await wait();
  expect(shown()).toEqual(['Hi']);
});

test('one written during a short drop goes by itself', async () => {
  const {server, thread, shown} = await start();
  server.drop();
  thread.send('Hi');
  expect(thread.getState().reconnecting).toBe(true);
  await wait(1000);
  expect([shown(), thread.getState().reconnecting]).toEqual([['Hi'], false]);
});

test('one whose ack was lost turns out to be sent', async () => {
  const {server, thread, shown} = await start();
  server.faults.silent = true;
  thread.send('Hi');
  await wait(ANSWER_TIMEOUT);
  expect(shown()).toEqual(['Hi (failed)']);
  await wait(1000);
  expect(shown()).toEqual(['Hi']);
});

test("a refused message keeps its text and the server's reason, also after a restart", async () => {
  const {server, thread} = await start();
  server.faults.refusal = 'Too fast';
  thread.send('Hi');
  await wait();
  expect(thread.getState().outgoing).toMatchObject([{status: 'failed', problem: 'Too fast'}]);
  thread.leave();
  const later = await start(server, unsentOf(thread.getState().outgoing));
  expect(later.shown()).toEqual(['Hi (failed)']);
});

test('a socket that dies in silence is replaced, and missed pages are fetched', async () => {
  const {server, shown} = await start();
  server.faults.silent = true;
  const missed = [...'abcdefgh'];
  missed.forEach(server.reply);
  await wait(PING_INTERVAL + ANSWER_TIMEOUT + 1000);
  expect(shown()).toEqual(missed);
});

test('tries grow further apart, and end when the screen is left', async () => {
  const {server, thread} = await start();
  const fetch = jest.spyOn(server.link, 'fetch');
  server.faults.unreachable = true;
  server.drop();
  await wait(4000);
  expect(fetch).toHaveBeenCalledTimes(3);
  await wait(56_000);
  expect(fetch.mock.calls.length).toBeLessThan(10);
  thread.leave();
  expect(jest.getTimerCount()).toBe(0);
});

test('a message still goes when the screen is left at once, or its failure is told', async () => {
  const {server, thread} = await start();
  const onFailure = jest.fn();
  server.drop();
  thread.send('Hi');
  thread.leave(onFailure);
  await wait(1000);
  expect([server.stored.length, server.sockets.size]).toEqual([1, 0]);
  expect(onFailure).not.toHaveBeenCalled();

  server.faults.unreachable = true;
  thread.connect();
  thread.send('Lost');
  thread.leave(onFailure);
  await wait(ANSWER_TIMEOUT);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a thread whose 7 days are up shows nothing more', async () => {
  const {server, thread, shown} = await start();
  thread.send('Hi');
  await wait();
  jest
    .spyOn(server.link, 'fetch')
    .mockRejectedValue({status: 403, code: 'chat_closed', fields: {}});
  server.drop();
  await wait(ANSWER_TIMEOUT);
  expect([shown(), thread.getState().closedReason]).toEqual([[], 'ended']);
  expect(jest.getTimerCount()).toBe(0);
});

test('earlier messages load a page at a time', async () => {
  const server = createEchoLink();
  [...'abcde'].forEach(server.reply);
  const {thread, shown} = await start(server);
  expect([shown(), thread.getState().hasEarlier]).toEqual([[...'cde'], true]);
  await thread.loadEarlier();
  expect([shown(), thread.getState().hasEarlier]).toEqual([[...'abcde'], false]);
});

test('a closed thread says why and stops reconnecting', async () => {
  const {server, thread} = await start();
  server.faults.closedReason = 'unavailable';
  server.drop();
  await wait(1000);
  expect(thread.getState().closedReason).toBe('unavailable');
  expect([server.sockets.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test('whatever the network does, each message ends up shown once, in order', () => {
  const step = fc.constantFrom(
    'send',
    'reply',
    'drop',
    'unreachable',
    'silent',
    'retry',
    'reopen',
    1,
    700,
    12_000,
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 40, size: 'max'}), async steps => {
      const {server, thread, shown, retryAll} = await start();
      const written: string[] = [];
      for (const [index, action] of steps.entries()) {
        if (typeof action === 'number') await wait(action);
        else if (action === 'drop') server.drop();
        else if (action === 'retry') retryAll();
        else if (action === 'reopen') thread.connect();
        else if (action === 'unreachable' || action === 'silent') {
          // Frames are never lost on a socket that stays open.
          if (server.faults.silent) server.drop();
          server.faults[action] = !server.faults[action];
        } else {
          written.push(`m${index}`);
          (action === 'send' ? thread.send : server.reply)(`m${index}`);
        }
      }
      if (server.faults.silent) server.drop();
      Object.assign(server.faults, {unreachable: false, silent: false});
      await wait(60_000);
      retryAll();
      await wait();
      thread.leave();
      expect(shown()).toEqual(server.stored.map(({body}) => body));
      expect(shown().sort()).toEqual(written.sort());
    }),
    {seed: 1, numRuns: 100},
  );
});

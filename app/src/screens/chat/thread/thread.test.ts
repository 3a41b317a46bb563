import fc from 'fast-check';
import {createEchoLink} from '../../../../test/echoLink';
import {ANSWER_TIMEOUT, PING_INTERVAL, REOPENING_CHECK} from './connection';
import {isUndelivered, unsentOf} from './state';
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
  const deletable = () =>
    thread.getState().outgoing.map(one => isUndelivered(one, thread.getState()));
  return {server, thread, shown, deletable};
}

test('a message is sending until it is acked', async () => {
  const {server, thread, shown} = await start();
  thread.send('Hi');
  expect(shown()).toEqual(['Hi (sending)']);
  server.reply('Hello');
  await wait(2 * ANSWER_TIMEOUT);
  expect(shown()).toEqual(['Hi', 'Hello']);
});

test('messages written during a long cut fail, and then go by themselves in order', async () => {
  const {server, thread, shown} = await start();
  server.faults.unreachable = true;
  server.drop();
  for (const body of 'ABC') {
    thread.send(body);
    await wait(4000);
  }
  expect(shown()).toEqual(['A (failed)', 'B (sending)', 'C (sending)']);
  server.faults.unreachable = false;
  await wait(20_000);
  expect(shown()).toEqual([...'ABC']);
});

test("only a message that can't have been delivered can be deleted, also after a restart", async () => {
  const {server, thread, deletable} = await start();
  Object.assign(server.faults, {silent: true, unreachable: true});
  thread.send('Delivered, with its ack lost');
  thread.send('Waiting behind it');
  await wait(ANSWER_TIMEOUT);
  expect([deletable(), server.stored.length]).toEqual([[false, true], 1]);
  thread.leave();
  expect((await start(server, unsentOf(thread.getState().outgoing))).deletable()).toEqual([
    false,
    true,
  ]);
});

test('nothing overtakes a refused message until it is retried or deleted', async () => {
  const {server, thread, shown} = await start();
  server.faults.refusal = 'Too fast';
  [...'AB'].forEach(thread.send);
  await wait();
  server.faults.refusal = undefined;
  await wait(ANSWER_TIMEOUT);
  expect(shown()).toEqual(['A (failed)', 'B (failed)']);
  thread.retry();
  await wait();
  expect(shown()).toEqual([...'AB']);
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

test('a closed thread says why, and opens again by itself', async () => {
  const {server, thread} = await start();
  server.faults.closedReason = 'unavailable';
  server.drop();
  await wait(1000);
  expect(thread.getState().closedReason).toBe('unavailable');
  expect(server.sockets.size).toBe(0);
  server.faults.closedReason = null;
  await wait(REOPENING_CHECK);
  expect([thread.getState().closedReason, server.sockets.size]).toEqual([null, 1]);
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
      const {server, thread, shown} = await start();
      const written: string[] = [];
      for (const [index, action] of steps.entries()) {
        if (typeof action === 'number') await wait(action);
        else if (action === 'drop') server.drop();
        else if (action === 'retry') thread.retry();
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
      thread.leave();
      expect(shown()).toEqual(server.stored.map(({body}) => body));
      const isMine = (body: string) => steps[Number(body.slice(1))] === 'send';
      expect(shown().filter(isMine)).toEqual(written.filter(isMine));
      expect(shown().sort()).toEqual(written.sort());
    }),
    {seed: 1, numRuns: 100},
  );
});

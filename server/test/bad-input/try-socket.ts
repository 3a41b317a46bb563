import fc from 'fast-check';
import {once} from 'node:events';
import {inspect} from 'node:util';
import {bookedPair, openChat} from '../chat-client';
import type {World} from '../world';
import {anyOddValue, oddText, oddValueFor} from './odd-values';

const TOO_LARGE = 1009;
const NOT_UTF8 = 1007;

function oddFrames(bookingId: string) {
  const valid = {type: 'send', bookingId, body: 'Hello', clientId: 'c'};
  const spoiled = Object.entries(valid).map(([name, value]) =>
    fc
      .tuple(fc.uuid(), oddValueFor(name, {}, value))
      .map(([clientId, odd]) => JSON.stringify({...valid, clientId, [name]: odd})),
  );
  return fc.oneof(
    ...spoiled,
    anyOddValue.map(value => JSON.stringify(value) ?? ''),
    fc.oneof(oddText, fc.uint8Array(), fc.constant('['.repeat(8000) + ']'.repeat(8000))),
  );
}

/** Each frame must get an ack or an error, or end its socket as the sender's fault. */
export async function trySocket(world: World, url: string, options: {seed: number; calls: number}) {
  const {id, rider} = await bookedPair(world);
  const sampling = {seed: options.seed, numRuns: options.calls};
  const faults: string[] = [];
  let acks = 0;

  for (const [frame, binary] of fc.sample(fc.tuple(oddFrames(id), fc.boolean()), sampling)) {
    const {socket, events, closed} = await openChat(url, id, rider);
    socket.send(frame, {binary});
    let ending: unknown;
    while (typeof ending !== 'number' && events.every(({type}) => type === 'message')) {
      ending = await Promise.race([once(socket, 'message'), closed]);
    }
    if (typeof ending === 'number' && ending !== TOO_LARGE && ending !== NOT_UTF8) {
      faults.push(`The socket closed with ${ending} for ${inspect(frame, {maxStringLength: 200})}`);
    }
    acks += events.filter(({type}) => type === 'ack').length;
    socket.close();
    await closed;
  }

  const word = fc.stringMatching(/^[\w.%~-]{1,60}$/);
  const handshakes = fc.tuple(fc.oneof(fc.constant(id), fc.uuid(), word), word, fc.boolean());
  for (const [bookingId, secret, asTicket] of fc.sample(handshakes, sampling)) {
    const refusal = await openChat(url, bookingId, asTicket ? {ticket: secret} : {token: secret})
      .then(() => 'an open socket')
      .catch(String);
    if (!/response: 4\d\d/.test(refusal))
      faults.push(`${bookingId} with ${secret} gave ${refusal}`);
  }
  return {faults, acks};
}

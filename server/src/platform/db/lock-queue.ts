import {Mutex, Semaphore, withTimeout, type MutexInterface} from 'async-mutex';
import type {Driver} from './database';

/** With the SQLSTATE of PostgreSQL's own lock time-out. */
const TIMED_OUT = Object.assign(new Error('Waited too long for a lock'), {code: '55P03'});

/**
 * A transaction that waits for a row's lock keeps its connection, so ten that wait for one row would
 * empty the pool. Here they wait without one: one at a time for each key, and `connections` in all.
 */
export function createLockQueue(connections: number, wait: number): Driver['queued'] {
  const slots = withTimeout(new Semaphore(connections), wait, TIMED_OUT);
  const queues = new Map<string, {mutex: MutexInterface; length: number}>();
  return async (key, work) => {
    const queue = queues.get(key) ?? {mutex: withTimeout(new Mutex(), wait, TIMED_OUT), length: 0};
    queues.set(key, queue);
    queue.length += 1;
    try {
      return await queue.mutex.runExclusive(() => slots.runExclusive(work));
    } finally {
      if (--queue.length === 0) queues.delete(key);
    }
  };
}

import {SECOND} from '@carpool/core';

/** How long a server waits for its database, in milliseconds. Past any of these, the caller gets 503. */
export interface DatabaseLimits {
  /** For a lock that another transaction holds. */
  lock: number;
  /** For a statement, which PostgreSQL then cancels. */
  statement: number;
  /** For a connection or any reply. A connection that is this slow is replaced. */
  reply: number;
  /** Between checks that the LISTEN connection still answers. */
  heartbeat: number;
}

export const DATABASE_LIMITS: DatabaseLimits = {
  lock: 5 * SECOND,
  statement: 8 * SECOND,
  reply: 10 * SECOND,
  heartbeat: 10 * SECOND,
};

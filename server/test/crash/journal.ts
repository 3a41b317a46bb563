import type {Booking} from '@carpool/core';
import type {Db} from '../../src/platform/db/database';

/** A request that got a 503 or no answer is `unknown`: it may have been done or not. */
export type Outcome = 'acknowledged' | 'refused' | 'unknown';
export type Action = 'book' | 'code' | 'cancel' | 'post' | 'list' | 'call off';

/** What the clients asked and were told, kept apart from the database that it is checked against. */
export function createJournal() {
  const outcomes = new Map<string, Set<Outcome>>();
  const told = new Map<string, Booking & {key: string}>();
  const refunds = new Map<string, number>();
  const tally: Record<string, Record<Outcome, number>> = {};
  const faults: string[] = [];

  /** Of an action that is stored, or missing: whether that fits what the client was told. */
  function checkAction(action: Action, subject: string, isStored: boolean) {
    const seen = outcomes.get(`${action} ${subject}`);
    if (seen?.has('acknowledged')) {
      if (!isStored) faults.push(`${action} ${subject} was acknowledged and is lost`);
    } else if (isStored && !seen?.has('unknown')) {
      faults.push(`${action} ${subject} was refused or never asked for, and is stored`);
    }
  }

  function checkAll(action: Action, stored: (string | null)[]) {
    const found = new Set(stored.filter(subject => subject !== null));
    if (found.size < stored.filter(Boolean).length) faults.push(`A repeated ${action} made two`);
    const asked = [...outcomes.keys()]
      .filter(entry => entry.startsWith(`${action} `))
      .map(entry => entry.slice(action.length + 1));
    for (const subject of new Set([...asked, ...found])) {
      checkAction(action, subject, found.has(subject));
    }
  }

  return {
    tally,
    faults,
    /** Bookings as their riders were first shown them. */
    told,
    /** The refund that each acknowledged cancellation promised. */
    refunds,
    /** `subject` is the Idempotency-Key of what is made, or the id of what is changed. */
    note(action: Action, subject: string, outcome: Outcome) {
      const entry = `${action} ${subject}`;
      outcomes.set(entry, (outcomes.get(entry) ?? new Set<Outcome>()).add(outcome));
      (tally[action] ??= {acknowledged: 0, refused: 0, unknown: 0})[outcome] += 1;
    },

    /** Throws unless the database holds all that was acknowledged, and nothing that was refused. */
    async check(db: Db) {
      const trips = await db.selectFrom('trips').selectAll().execute();
      const bookings = await db.selectFrom('bookings').selectAll().execute();
      const calledOff = trips.filter(({status}) => status === 'cancelled').map(({id}) => id);
      const idsOf = (rows: typeof bookings) => rows.map(({id}) => id);
      checkAll(
        'post',
        trips.map(({idempotencyKey}) => idempotencyKey),
      );
      checkAll('call off', calledOff);
      // An attempt that was declined, or whose trip was called off midway, leaves a row with no hold.
      checkAll(
        'book',
        bookings.map(row => told.get(row.id)?.key ?? (row.heldAt && row.idempotencyKey)),
      );
      checkAll('code', idsOf(bookings.filter(({boardedAt}) => boardedAt)));
      checkAll('cancel', idsOf(bookings.filter(({status}) => status === 'cancelled_rider')));

      for (const {id, tripId, seatNo, fareCents, refundCents, status, heldAt} of bookings) {
        const shown = told.get(id);
        if (shown && (shown.seatNo !== seatNo || shown.fareCents !== fareCents)) {
          faults.push(`Booking ${id} has another seat or fare than its rider was shown`);
        }
        if (shown?.status === 'held' && !heldAt) faults.push(`Booking ${id} lost its hold`);
        if (heldAt && status === 'expired') faults.push(`Booking ${id} lost its seat`);
        const due = calledOff.includes(tripId) ? fareCents : refunds.get(id);
        if (refunds.has(id) && refundCents !== due) faults.push(`Booking ${id} lost its refund`);
        if (status === 'pending_payment') faults.push(`Booking ${id} never settled`);
      }
      if (faults.length > 0) {
        throw new Error(`${faults.length} faults, such as:\n${faults.slice(0, 10).join('\n')}`);
      }
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;

import {CompiledQuery} from 'kysely';
import type {Database, Db} from '../src/platform/db/database';
import {MAX_CHARGE_FAILURES} from '../src/features/payments/plan';

/** Each rule's name, with the condition that breaks it. */
type Rules = Record<string, string>;

const SEATED = "('pending_payment', 'held', 'boarded', 'completed')";

/** A booking beside the ledger's and the gateway's view of it. `busy` means work is outstanding. */
const BOOKING_FACTS = `
  select b.*, t.status as trip_status, driver_share_cents + platform_share_cents as charge,
    ledger.*, gateway.*, paid.*, work.*,
    pending or coalesce(retrying, false) or payment_retry_at is not null and due as busy
  from scope t, lateral (select * from bookings where trip_id = t.id offset 0) b,
  lateral (select coalesce(sum(amount_cents), 0) as total,
      coalesce(-sum(amount_cents) filter (where account = 'rider'), 0) as charged,
      coalesce(sum(amount_cents) filter (where account = 'driver'), 0) as owed,
      coalesce(sum(amount_cents) filter (where account = 'driver_bank'), 0) as paid_out
    from ledger_entries where booking_id = b.id) ledger,
  lateral (select coalesce(sum(captured_cents), 0) as captured,
      coalesce(sum(captured_cents - refunded_cents), 0) as kept,
      count(*) filter (where captured_cents > 0) as captures,
      count(*) filter (where state = 'held' and id = b.payment_intent_id) as own_holds,
      count(*) filter (where state = 'held' and not exists (select from holds
        where holds.id = g.id and holds.state = 'released' and holds.expires_at <= any (
          select settled_at from payment_operations where booking_id = b.id) offset 0)) as open_holds
    from local_gateway_holds g where booking_id = b.id::text) gateway,
  lateral (select count(*) as transfers, coalesce(sum(amount_cents), 0) as transferred
    from local_gateway_requests
    where booking_id = b.id::text and kind = 'payout' and outcome->>'status' = 'succeeded') paid,
  lateral (select count(*) > 0 as due, bool_or(due_at = 'epoch' or failures > 0) as retrying,
      exists (select from payment_operations where booking_id = b.id and status = 'pending') as pending,
      (select status from payouts where booking_id = b.id) as payout
    from deadlines where kind = 'settle_booking' and subject_id = b.id::text) work`;

const BOOKING_RULES: Rules = {
  'the ledger does not balance': 'total <> 0 or owed < 0',
  'the ledger disagrees with the gateway':
    'not pending and (charged <> kept or paid_out <> transferred)',
  'unfinished work has no deadline':
    "not due and (pending or status in ('pending_payment', 'held'))",
  'a hold is orphaned': "not busy and open_holds <> (status = 'held')::int",
  'a held booking has no hold': "status = 'held' and own_holds <> 1",
  'charged without a code or a late cancellation': `captured > 0 and boarded_at is null and not (
    status = 'cancelled_rider' and captured = fare_cents * 30 / 100 and exists (
      select from payment_operations where booking_id = facts.id and kind = 'capture'
        and created_at >= depart_at - interval '48 hours' offset 0))`,
  'charged twice or too much': 'captures > 1 or captured > fare_cents',
  'the charge is not what the booking says': `not busy and kept <> charge
    and not (kept = 0 and payment_failures >= ${MAX_CHARGE_FAILURES})`,
  'the driver is not credited their share':
    'not busy and kept > 0 and owed + paid_out <> driver_share_cents',
  'paid out twice': 'transfers > 1',
  'paid out early or without a capture':
    "transfers > 0 and (transferred >= captured or trip_status <> 'completed')",
  'the payout is not what the ledger says': `not busy and (
    (payout is not distinct from 'paid') <> (paid_out > 0) or
    (payout is not null and payout <> 'paid') <> (owed > 0 and trip_status = 'completed'))`,
  'a cancelled trip keeps money or riders': `trip_status = 'cancelled' and (charge > 0 or status in ${SEATED})`,
};

const TRIP_FACTS = `
  select t.*, counted.* from scope t, lateral (
    select count(*) filter (where state = 'available') as available,
      bool_or((state = 'booked')::int <> (select count(*) from bookings
        where trip_id = t.id and seat_no = seats.seat_no and status in ${SEATED})) as missold
    from seats where trip_id = t.id) counted`;

const TRIP_RULES: Rules = {
  'a booked seat does not have exactly one rider': 'missold',
  'the free seats are miscounted': 'seats_free <> available',
  'open or full is wrong': "status in ('open', 'full') and (status = 'full') <> (available = 0)",
};

const USER_FACTS = `
  select users.*, coalesce(rode, 0) as rode, coalesce(drove, 0) as drove,
    coalesce(owed_cents, 0) - coalesce(owed, 0) as owed_drift,
    coalesce(paid_cents, 0) - coalesce(paid, 0) as paid_drift
  from users
  left join driver_balances on driver_balances.driver_id = users.id
  left join (select rider_id as id, count(*) as rode
    from bookings where status = 'completed' group by 1) riders using (id)
  left join (select driver_id as id, count(distinct trip_id) as drove
    from bookings where status = 'completed' group by 1) drivers using (id)
  left join (select driver_id as id, sum(amount_cents) filter (where account = 'driver') as owed,
      sum(amount_cents) filter (where account = 'driver_bank') as paid
    from ledger_entries join bookings on bookings.id = booking_id group by 1) earned using (id)`;

const USER_RULES: Rules = {
  'the ride counts are wrong': 'rides_as_rider <> rode or rides_as_driver <> drove',
  'the balance has drifted from the ledger': 'owed_drift <> 0 or paid_drift <> 0',
};

function breaches(subject: string, facts: string, rules: Rules): string {
  const cases = Object.entries(rules).map(
    ([name, broken]) => `case when ${broken} then '${name}' end`,
  );
  return `select '${subject} ' || id || ': ' || rule as breach
    from (${facts} offset 0) facts, unnest(array[${cases.join(', ')}]) rule where rule is not null`;
}

const tripBreaches = (scope: string, bookingRules = BOOKING_RULES) =>
  `with scope as (${scope}) ${breaches('booking', BOOKING_FACTS, bookingRules)}
   union all ${breaches('trip', TRIP_FACTS, TRIP_RULES)}`;

function throwIfAny(rows: {breach: string}[]): void {
  if (rows.length === 0) return;
  const examples = new Map(rows.map(({breach}) => [breach.split(': ')[1], breach]));
  throw new Error(`${rows.length} breaches, such as:\n${[...examples.values()].join('\n')}`);
}

/**
 * Throws, naming the breaches, unless every seat and cent is accounted for. It reads one snapshot,
 * so it holds at any moment, even just after a crash. `settled` also demands that no work is left.
 */
export async function checkMoney(db: Db, {settled = false} = {}): Promise<void> {
  const rules = {...BOOKING_RULES, ...(settled && {'work is left unfinished': 'busy'})};
  const query = `${tripBreaches('select * from trips', rules)}
    union all ${breaches('user', USER_FACTS, USER_RULES)}`;
  throwIfAny((await db.executeQuery<{breach: string}>(CompiledQuery.raw(query))).rows);
}

const CHECK_SOME = {
  name: 'check-money',
  text: tripBreaches(`select * from trips
    where id = any ($1::uuid[] || array(select trip_id from bookings where id = any ($2::uuid[])))`),
};

/** The same for a few trips, given directly or by a booking, at a cost that ignores the rest. */
export async function checkMoneyOf(db: Database, tripIds: string[], bookingIds: string[]) {
  throwIfAny(await db.prepared(CHECK_SOME, [tripIds, bookingIds]));
}

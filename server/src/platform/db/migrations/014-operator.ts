export default `
create view booking_story as
select * from (
  select b.id as booking_id, b.created_at as at, 1 as step, 'booked' as event,
    b.fare_cents as amount_cents,
    format('%s in seat %s with %s, %s to %s; now %s', rider.email, b.seat_no, driver.email,
      t.origin_name, t.dest_name, b.status) as detail
  from bookings b
  join trips t on t.id = b.trip_id
  join users rider on rider.id = b.rider_id
  join users driver on driver.id = b.driver_id
  union all
  select id, depart_at, 2, 'departure time', null, null from bookings
  union all
  select id, boarded_at, 3, 'boarded', null, format('wrong codes before it: %s', wrong_codes)
  from bookings where boarded_at is not null
  union all
  select b.id, t.cancelled_at, 4, 'trip cancelled', null, null
  from bookings b join trips t on t.id = b.trip_id where t.cancelled_at is not null
  union all
  select booking_id, created_at, 5, kind, amount_cents, concat_ws(' ', status, provider_ref)
  from payment_operations
  union all
  select booking_id, created_at, 6, 'ledger', amount_cents, account from ledger_entries
  union all
  select booking_id, created_at, 7, 'rating', null,
    concat_ws('; ', id, format('%s of 5 for the %s', stars, role), comment,
      case when hidden_at is not null then 'hidden' end)
  from ratings
  union all
  select booking_id, created_at, 8, 'report', null, concat_ws('; ', id, reason, nullif(details, ''))
  from reports where booking_id is not null
) events order by at, step;

create view stuck_payments as
select booking_id, kind || ' has no answer' as problem, amount_cents, created_at as since
from payment_operations
where status = 'pending' and created_at < now() - interval '5 minutes'
union all
select b.id, 'card declined', b.fare_cents, latest.created_at
from bookings b, lateral (
  select status, kind, created_at from payment_operations
  where booking_id = b.id order by created_at desc, status desc limit 1
) latest
where b.status in ('held', 'boarded', 'completed', 'cancelled_rider', 'no_show')
  and (b.payment_failures > 0 or b.needs_card_by is not null)
  and latest.status = 'declined' and latest.kind <> 'payout'
union all
select booking_id, 'payout ' || status, amount_cents, created_at
from payouts
where status = 'failed' or (status = 'scheduled' and created_at < now() - interval '1 day');

create view open_reports as
select r.id, r.created_at, r.reason, r.details, r.booking_id,
  reporter.email as reporter_email, r.reported_id, reported.email as reported_email,
  reported.suspended_at,
  (select count(*) from reports where reported_id = r.reported_id) as reports_against
from reports r
join users reporter on reporter.id = r.reporter_id
join users reported on reported.id = r.reported_id
where r.closed_at is null
order by r.created_at;
`;

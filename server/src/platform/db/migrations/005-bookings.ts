export default `
create type booking_status as enum (
  'pending_payment', 'held', 'boarded', 'completed',
  'cancelled_rider', 'cancelled_driver', 'no_show', 'expired'
);

create table bookings (
  id uuid primary key default gen_random_uuid(),
  trip_id uuid not null references trips,
  rider_id text not null references users,
  driver_id text not null,
  depart_at timestamptz not null,
  seat_no int not null check (seat_no > 1),
  pickup_id text not null,
  dropoff_id text not null,
  fare_cents int not null check (fare_cents between 1500 and 6000),
  pickup_code_hash text not null,
  sealed_pickup_code text not null,
  status booking_status not null,
  payment_intent_id text,
  refund_cents int not null default 0,
  driver_share_cents int not null default 0,
  platform_share_cents int not null default 0,
  idempotency_key text,
  created_at timestamptz not null,
  held_at timestamptz,
  boarded_at timestamptz,
  wrong_codes int not null default 0,
  code_locked_until timestamptz,
  needs_card_by timestamptz,
  payment_failures int not null default 0,
  payment_retry_at timestamptz,
  last_payout_account_id text,
  foreign key (trip_id, seat_no) references seats,
  check (least(refund_cents, driver_share_cents, platform_share_cents) >= 0),
  check (refund_cents + driver_share_cents + platform_share_cents in (0, fare_cents))
);
create index bookings_trip on bookings (trip_id);
create index bookings_rider on bookings (rider_id, depart_at, id);
create index bookings_upcoming on bookings (rider_id, depart_at, id)
  where status in ('pending_payment', 'held', 'boarded');
create index bookings_boarded on bookings (driver_id, depart_at) where boarded_at is not null;
create unique index one_rider_a_seat on bookings (trip_id, seat_no)
  where status in ('pending_payment', 'held', 'boarded', 'completed');
create unique index one_seat_a_rider on bookings (trip_id, rider_id)
  where status in ('pending_payment', 'held', 'boarded', 'completed');
create unique index bookings_idempotency on bookings (rider_id, idempotency_key)
  where idempotency_key is not null;

-- A trip's driver and time never change. The copies let a person's lists be read from one index.
create function copy_trip_to_booking() returns trigger language plpgsql as $$
begin
  select driver_id, depart_at into new.driver_id, new.depart_at from trips where id = new.trip_id;
  return new;
end $$;
create trigger copy_trip before insert on bookings
  for each row execute function copy_trip_to_booking();
`;

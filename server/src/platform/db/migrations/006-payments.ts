export default `
-- Stored before the gateway is called. The id is the call's idempotency key.
create table payment_operations (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  kind text not null check (kind in (
    'hold', 'renew_hold', 'change_card', 'recover_hold', 'capture', 'void', 'refund', 'payout'
  )),
  target text not null,
  amount_cents int not null check (amount_cents > 0),
  platform_cents int not null default 0,
  status text not null default 'pending' check (status in ('pending', 'succeeded', 'declined')),
  unanswered int not null default 0,
  provider_ref text,
  created_at timestamptz not null,
  settled_at timestamptz
);
create index payment_operations_booking on payment_operations (booking_id);
create unique index one_operation_at_a_time on payment_operations (booking_id)
  where status = 'pending';

create table holds (
  id text primary key,
  booking_id uuid not null references bookings,
  amount_cents int not null,
  state text not null check (state in ('held', 'captured', 'released', 'refunded')),
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index holds_booking on holds (booking_id);

create table booking_cards (
  booking_id uuid primary key references bookings,
  sealed_card_ref text not null
);

create table ledger_entries (
  id bigint generated always as identity primary key,
  booking_id uuid not null references bookings,
  operation_id uuid not null references payment_operations,
  account text not null check (account in ('rider', 'platform', 'driver', 'driver_bank')),
  amount_cents int not null check (amount_cents <> 0),
  created_at timestamptz not null,
  unique (operation_id, account)
);
create index ledger_entries_booking on ledger_entries (booking_id);

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only';
end $$;
create trigger append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_ledger_change();

-- Running totals of a driver's two ledger accounts.
create table driver_balances (
  driver_id text primary key references users,
  owed_cents bigint not null,
  paid_cents bigint not null
);

create function post_ledger_entries() returns trigger language plpgsql as $$
begin
  if exists (select from added group by booking_id having sum(amount_cents) <> 0) then
    raise exception 'The ledger entries of a booking must sum to zero';
  end if;
  insert into driver_balances as balance
  select (select driver_id from bookings where id = booking_id),
    coalesce(sum(amount_cents) filter (where account = 'driver'), 0),
    coalesce(sum(amount_cents) filter (where account = 'driver_bank'), 0)
  from added group by 1
  on conflict (driver_id) do update set
    owed_cents = balance.owed_cents + excluded.owed_cents,
    paid_cents = balance.paid_cents + excluded.paid_cents;
  return null;
end $$;
create trigger balanced after insert on ledger_entries referencing new table as added
  for each statement execute function post_ledger_entries();

create type payout_status as enum ('scheduled', 'paid', 'failed');

create table payouts (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  driver_id text not null references users,
  booking_id uuid not null unique references bookings,
  amount_cents int not null check (amount_cents > 0),
  status payout_status not null default 'scheduled',
  provider_ref text,
  failed_account_id text,
  created_at timestamptz not null
);
create index payouts_driver on payouts (driver_id, position);
create index payouts_unpaid on payouts (driver_id) where status <> 'paid';

-- The local gateway's own books. As with an outside processor, nothing joins them to ours.
create table local_gateway_requests (
  key text primary key,
  kind text not null,
  booking_id text not null,
  amount_cents int not null,
  outcome jsonb
);
create index local_gateway_requests_booking on local_gateway_requests (booking_id);

create table local_gateway_holds (
  id text primary key,
  position bigint generated always as identity,
  booking_id text not null,
  amount_cents int not null,
  captured_cents int not null default 0,
  refunded_cents int not null default 0,
  state text not null default 'held',
  expires_at timestamptz not null
);
create index local_gateway_holds_booking on local_gateway_holds (booking_id);
`;

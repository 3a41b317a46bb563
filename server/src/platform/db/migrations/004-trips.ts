export default `
create table cars (
  id uuid primary key default gen_random_uuid(),
  owner_id text not null references users,
  model text not null,
  color text not null,
  layout int not null check (layout in (4, 5, 7)),
  created_at timestamptz not null
);
create index cars_owner on cars (owner_id);

create type trip_status as enum ('open', 'full', 'departed', 'completed', 'cancelled');

create table trips (
  id uuid primary key default gen_random_uuid(),
  driver_id text not null references users,
  car_id uuid not null references cars,
  car_model text not null,
  car_color text not null,
  car_layout int not null check (car_layout in (4, 5, 7)),
  route_id int not null references routes,
  origin_name text not null,
  origin_lat double precision not null,
  origin_lng double precision not null,
  dest_name text not null,
  dest_lat double precision not null,
  dest_lng double precision not null,
  depart_at timestamptz not null,
  pickup_note text not null default '',
  price_cents int not null constraint seat_price_from_15_to_60_dollars
    check (price_cents between 1500 and 6000),
  suggested_price_cents int not null,
  seats_free int not null check (seats_free >= 0 and seats_free < car_layout),
  status trip_status not null default 'open',
  idempotency_key text,
  created_at timestamptz not null,
  cancelled_at timestamptz
);
create index trips_driver on trips (driver_id, depart_at, id);
create unique index trips_idempotency on trips (driver_id, idempotency_key)
  where idempotency_key is not null;

create type seat_state as enum ('available', 'blocked', 'booked');

create table seats (
  trip_id uuid not null references trips,
  seat_no int not null check (seat_no between 1 and 7),
  state seat_state not null,
  primary key (trip_id, seat_no),
  constraint driver_seat_is_never_bookable check (seat_no <> 1 or state = 'blocked')
);
`;

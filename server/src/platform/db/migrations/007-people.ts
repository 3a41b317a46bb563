export default `
create type ride_role as enum ('rider', 'driver');

create table ratings (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  booking_id uuid not null references bookings,
  rater_id text not null references users,
  ratee_id text not null references users,
  -- The role of the person rated.
  role ride_role not null,
  stars int not null check (stars between 1 and 5),
  comment text check (char_length(comment) between 1 and 500),
  created_at timestamptz not null,
  hidden_at timestamptz,
  unique (booking_id, rater_id),
  check (rater_id <> ratee_id)
);
create index ratings_shown on ratings (ratee_id, created_at, serial) where hidden_at is null;
create index ratings_written on ratings (ratee_id, created_at, serial)
  where hidden_at is null and comment is not null;
create index ratings_rater on ratings (rater_id);

-- At most ten rows a person, so a profile never reads the ratings behind its averages.
create table star_counts (
  user_id text not null references users,
  role ride_role not null,
  stars int not null,
  count int not null,
  primary key (user_id, role, stars)
);

-- Only the person rated is updated, so two people rating each other never wait on one another.
create function count_rating(rating ratings, step int) returns void language sql as $$
  update users set rating_sum = rating_sum + step * rating.stars, rating_count = rating_count + step
    where id = rating.ratee_id;
  insert into star_counts values (rating.ratee_id, rating.role, rating.stars, step)
    on conflict (user_id, role, stars) do update set count = star_counts.count + step;
$$;

-- A trigger keeps the totals, so they stay exact under the operator's database tools too.
create function recount_ratings() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' and old.hidden_at is null then perform count_rating(old, -1); end if;
  if tg_op <> 'DELETE' and new.hidden_at is null then perform count_rating(new, 1); end if;
  return null;
end $$;
create trigger ratings_counted after insert or delete or update of ratee_id, role, stars, hidden_at
  on ratings for each row execute function recount_ratings();

-- Who has been in a car with whom. The lesser id comes first.
create table companions (
  first_id text not null,
  second_id text not null,
  trip_id uuid not null references trips,
  primary key (first_id, second_id, trip_id)
);

create function record_companions() returns trigger language plpgsql as $$
begin
  insert into companions
    select least(new.rider_id, aboard.id), greatest(new.rider_id, aboard.id), new.trip_id
    from (
      select new.driver_id as id
      union select rider_id from bookings where trip_id = new.trip_id and boarded_at is not null
    ) aboard
    where aboard.id <> new.rider_id
    on conflict do nothing;
  return null;
end $$;
create trigger bookings_boarded after insert or update of boarded_at on bookings
  for each row when (new.boarded_at is not null) execute function record_companions();

create index trips_cancelled_by on trips (driver_id, cancelled_at) where cancelled_at is not null;
create index trips_still_to_drive on trips (driver_id) where status in ('open', 'full', 'departed');

create table photos (
  user_id text primary key references users,
  token text not null unique,
  jpeg bytea not null
);
`;

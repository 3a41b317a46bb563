export default `
create index trips_open on trips (route_id, id) where status = 'open';

-- Which transaction last changed each trip and person: how a server keeps its copy for search exact.
-- A row is written only under its subject's own row lock, so these add no waits between writers.
create table trip_changes (
  trip_id uuid not null,
  route_id int not null,
  depart_at timestamptz not null,
  changed_in xid8 not null default pg_current_xact_id(),
  primary key (trip_id, route_id, depart_at)
);
create index trip_changes_since on trip_changes (changed_in);

create function record_trip_change() returns trigger language plpgsql as $$
begin
  insert into trip_changes (trip_id, route_id, depart_at)
    select old.id, old.route_id, old.depart_at where old.status = 'open'
    union
    select new.id, new.route_id, new.depart_at where new.status = 'open'
  on conflict (trip_id, route_id, depart_at) do update set changed_in = excluded.changed_in;
  return null;
end $$;
create trigger trip_changed after insert or update or delete on trips
  for each row execute function record_trip_change();

create table user_changes (
  user_id text primary key,
  changed_in xid8 not null default pg_current_xact_id()
);
create index user_changes_since on user_changes (changed_in);

create function record_user_change() returns trigger language plpgsql as $$
begin
  insert into user_changes (user_id) values (new.id)
  on conflict (user_id) do update set changed_in = excluded.changed_in;
  return null;
end $$;
create trigger user_changed after update on users
  for each row execute function record_user_change();

create table alerts (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references users,
  origin_id text not null,
  dest_id text not null,
  date date not null,
  seats int not null check (seats between 1 and 6),
  ends_at timestamptz not null,
  unique (user_id, date, origin_id, dest_id)
);
create index alerts_wanted on alerts (date, origin_id);

-- A student hears of a trip once, however many of their alerts it matches.
create table alerted_trips (
  trip_id uuid not null,
  user_id text not null,
  alert_id uuid not null references alerts on delete cascade,
  primary key (trip_id, user_id)
);
create index alerted_trips_alert on alerted_trips (alert_id);
`;

export default `
-- A square of the map half a degree wide.
create function map_cell(lat double precision, lng double precision) returns bigint
  language sql immutable as 'select (floor((lat + 90) * 2) * 1000 + floor((lng + 180) * 2))::bigint';

-- Two cells, in either order.
create function corridor_of(one bigint, other bigint) returns bigint
  language sql immutable as 'select least(one, other) * 1000000 + greatest(one, other)';

create index trips_on_corridor
  on trips (corridor_of(map_cell(origin_lat, origin_lng), map_cell(dest_lat, dest_lng)), depart_at)
  where status in ('open', 'full');

-- What boarded riders paid, filed so that a price suggestion reads only its own corridor's recent past.
create table carried_fares (
  booking_id uuid primary key references bookings on delete cascade,
  corridor bigint not null,
  boarded_at timestamptz not null,
  pickup_id text collate "C" not null,
  dropoff_id text collate "C" not null,
  driver_id text collate "C" not null,
  fare_cents int not null
);
create index carried_fares_recent on carried_fares (corridor, boarded_at)
  include (pickup_id, dropoff_id, driver_id, fare_cents);

create function file_carried_fare() returns trigger language plpgsql as $$
begin
  if new.status not in ('boarded', 'completed') then
    delete from carried_fares where booking_id = new.id;
    return null;
  end if;
  insert into carried_fares
  select new.id, corridor_of(min(cell), max(cell)), new.boarded_at,
    new.pickup_id, new.dropoff_id, driver_id, new.fare_cents
  from trips
  join routes on routes.id = trips.route_id,
    jsonb_path_query(routes.stops, '$[*].place') place,
    map_cell((place ->> 'lat')::double precision, (place ->> 'lng')::double precision) cell
  where trips.id = new.trip_id and place ->> 'id' in (new.pickup_id, new.dropoff_id)
  group by driver_id
  on conflict do nothing;
  return null;
end $$;
create trigger fare_carried after insert or update of status, boarded_at on bookings
  for each row when (new.boarded_at is not null) execute function file_carried_fare();
`;

export default `
-- The code that cancels a trip now decides whether it let riders down.
drop function note_riders_let_down cascade;

-- A booking's copy of its trip's driver and time was made once, and went stale when the trip moved.
drop function copy_trip_to_booking cascade;
with moved as (
  update bookings set depart_at = trips.depart_at from trips
  where trips.id = trip_id and trips.depart_at <> bookings.depart_at
  returning bookings.id, trips.depart_at + interval '168 hours' as closes_at
), unread as (
  update unread_threads set closes_at = moved.closes_at from moved where booking_id = moved.id
)
update deadlines set due_at = closes_at from moved
where kind = 'end_thread' and subject_id = moved.id::text;

drop index trips_driver;
create unique index trips_driver on trips (driver_id, depart_at, id);
alter table bookings add constraint booking_follows_its_trip
  foreign key (driver_id, depart_at, trip_id) references trips (driver_id, depart_at, id)
  on update cascade;
`;

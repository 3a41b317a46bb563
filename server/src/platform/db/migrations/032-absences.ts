export default `
-- One side's claim that the other didn't come.
create table absences (
  booking_id uuid primary key references bookings,
  trip_id uuid not null references trips,
  absent_id text not null references users,
  role ride_role not null,
  claimed_at timestamptz not null,
  disputed_at timestamptz
);
create index absences_against on absences (absent_id, role, claimed_at);
create index absences_trip on absences (trip_id);

alter table bookings add column status_at timestamptz;
`;

export default `
-- The newest account with the same address.
alter table former_addresses add column rejoined_id text references users;

-- A report's own copy of what the two wrote to each other, which outlives the thread and its writers.
create table report_messages (
  report_id uuid not null references reports on delete cascade,
  message_id bigint not null,
  booking_id uuid not null,
  sender_id text not null references users,
  body text not null,
  sent_at timestamptz not null,
  primary key (report_id, message_id)
);
insert into report_messages
  select r.id, m.id, m.booking_id, m.sender_id, m.body, m.sent_at
  from reports r
  join bookings b on (b.rider_id, b.driver_id)
    in ((r.reporter_id, r.reported_id), (r.reported_id, r.reporter_id))
  join messages m on m.booking_id = b.id
  where r.closed_at is null;

update trips set car_model = '', car_color = '', pickup_note = ''
  where driver_id in (select id from users where deleted_at is not null);

-- A ride used to count from boarding, and now counts once it is over.
update users set rides_as_rider = rides_as_rider - rides
  from (select rider_id, count(*) as rides from bookings
    where boarded_at is not null and status <> 'completed' group by 1) early
  where id = rider_id;
update users set rides_as_driver = rides_as_driver - rides
  from (select driver_id, count(*) as rides from (
    select driver_id from bookings where boarded_at is not null
    group by trip_id, driver_id having not bool_or(status = 'completed')) trip group by 1) early
  where id = driver_id;

update ratings set comment = regexp_replace(comment, '\\n\\s*\\n', E'\\n\\n', 'g')
  where comment ~ '\\n\\s+\\n';
update users set bio = regexp_replace(bio, '\\n\\s*\\n', E'\\n\\n', 'g') where bio ~ '\\n\\s+\\n';
`;

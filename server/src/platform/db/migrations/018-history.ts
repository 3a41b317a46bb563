export default `
-- Set on a trip that was cancelled under a paying rider, so that a card counts these from one index.
alter table trips add column let_riders_down boolean not null default false;
update trips set let_riders_down = true where id in (
  select trip_id from bookings where status = 'cancelled_driver' and held_at is not null);
drop index trips_cancelled_by;
create index trips_let_down on trips (driver_id, cancelled_at) where let_riders_down;

create function note_riders_let_down() returns trigger language plpgsql as $$
begin
  update trips set let_riders_down = true where id = new.trip_id and not let_riders_down;
  return null;
end $$;
create trigger rider_let_down after insert or update of status on bookings
  for each row when (new.status = 'cancelled_driver' and new.held_at is not null)
  execute function note_riders_let_down();

-- Deleting an account erases the comments about it, hidden ones too.
create index ratings_commented on ratings (ratee_id) where comment is not null;

-- For the views stuck_payments and booking_story.
create index bookings_card_trouble on bookings (id)
  where payment_failures > 0 or needs_card_by is not null;
create index reports_booking on reports (booking_id) where booking_id is not null;

-- How many riders paid each fare between two places, either way: the lesser id comes first.
-- A median reads a row for each pair of places, however many rides there were.
create table fare_tallies (
  corridor bigint not null,
  one_id text collate "C" not null,
  other_id text collate "C" not null,
  fares int[],
  riders int[],
  primary key (corridor, one_id, other_id)
);
drop index carried_fares_recent;
create index carried_fares_age on carried_fares (boarded_at);
create index carried_fares_between
  on carried_fares (least(pickup_id, dropoff_id), greatest(pickup_id, dropoff_id));

-- For fares that were stored with triggers off.
create function recount_fares() returns void language sql as $$
  delete from fare_tallies;
  insert into fare_tallies
  select corridor, one_id, other_id, array_agg(fare_cents), array_agg(riders)
  from (
    select corridor, least(pickup_id, dropoff_id) as one_id,
      greatest(pickup_id, dropoff_id) as other_id, fare_cents, count(*) as riders
    from carried_fares group by 1, 2, 3, 4 order by 1, 2, 3, 4
  ) counted group by 1, 2, 3;
$$;
select recount_fares();

create function tally_fare(fare carried_fares, step int) returns void language sql as $$
  insert into fare_tallies as tally
  values (fare.corridor, least(fare.pickup_id, fare.dropoff_id),
    greatest(fare.pickup_id, fare.dropoff_id), array[fare.fare_cents], array[step])
  on conflict (corridor, one_id, other_id) do update set (fares, riders) = (
    select array_agg(cents), array_agg(total) from (
      select cents, sum(count) as total
      from unnest(tally.fares || excluded.fares, tally.riders || excluded.riders) paid (cents, count)
      group by cents having sum(count) > 0 order by cents
    ) counted);
$$;

-- Boarding adds one fare. Only removals touch several tallies, so they take turns and can't deadlock.
create function retally_fare() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    perform pg_advisory_xact_lock(hashtextextended('fare_tallies', 0));
    perform tally_fare(old, -1);
    delete from fare_tallies where corridor = old.corridor and fares is null
      and one_id = least(old.pickup_id, old.dropoff_id)
      and other_id = greatest(old.pickup_id, old.dropoff_id);
  end if;
  if tg_op <> 'DELETE' then perform tally_fare(new, 1); end if;
  return null;
end $$;
create trigger fares_tallied after insert or update or delete on carried_fares
  for each row execute function retally_fare();

-- The first run of a deadline that then schedules itself.
insert into deadlines (kind, subject_id, due_at) values ('forget_old_fares', 'all', 'epoch');
`;

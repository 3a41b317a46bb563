export default `
-- PostgreSQL empties an unlogged table when it recovers from a crash, and a standby never has its
-- rows. Those are the times when transaction ids can repeat, so search then reads its trips afresh.
create unlogged table search_epoch (
  is_only_row boolean primary key default true check (is_only_row),
  id uuid not null default gen_random_uuid()
);

-- The typical fare is read from the latest fares themselves, and other drivers' prices from search.
drop trigger fares_tallied on carried_fares;
drop function retally_fare, tally_fare, recount_fares;
drop table fare_tallies;
drop index carried_fares_age, carried_fares_between, trips_on_corridor;
delete from deadlines where kind = 'forget_old_fares';
create index carried_fares_recent on carried_fares (corridor, boarded_at)
  include (pickup_id, dropoff_id, driver_id, fare_cents);
`;

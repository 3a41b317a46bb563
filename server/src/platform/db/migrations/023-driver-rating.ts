export default `
-- The deleted accounts that had this address, oldest first.
alter table users add column former_ids text[] not null default '{}';

-- The driver rating: the mean of each rider's own mean, so that every rider counts once.
alter table users
  add column driver_rating_sum numeric not null default 0,
  add column driver_raters int not null default 0,
  add column driver_rating_avg numeric
    generated always as (driver_rating_sum / nullif(driver_raters, 0)) stored;

create table rider_stars (
  driver_id text not null references users,
  -- The rider's first account, so that deleting it and rejoining gives no second voice.
  rider_id text not null references users,
  stars int not null,
  ratings int not null,
  mean numeric generated always as (stars::numeric(40, 24) / nullif(ratings, 0)) stored,
  primary key (driver_id, rider_id)
);

create function count_driver_rating(rating ratings, step int) returns void language plpgsql as $$
declare
  rider text := (select coalesce(former_ids[1], id) from users where id = rating.rater_id);
  old_mean numeric;
  new_mean numeric;
begin
  perform from users where id = rating.ratee_id for no key update;
  select mean into old_mean from rider_stars where driver_id = rating.ratee_id and rider_id = rider;
  insert into rider_stars as given values (rating.ratee_id, rider, step * rating.stars, step)
    on conflict (driver_id, rider_id) do update
    set stars = given.stars + excluded.stars, ratings = given.ratings + step
    returning mean into new_mean;
  update users set
    driver_rating_sum = driver_rating_sum + coalesce(new_mean, 0) - coalesce(old_mean, 0),
    driver_raters = driver_raters + num_nonnulls(new_mean) - num_nonnulls(old_mean)
  where id = rating.ratee_id;
end $$;

create function recount_driver_rating() returns trigger language plpgsql as $$
begin
  if old.role = 'driver' and old.hidden_at is null then perform count_driver_rating(old, -1); end if;
  if new.role = 'driver' and new.hidden_at is null then perform count_driver_rating(new, 1); end if;
  return null;
end $$;
create trigger driver_rating_counted
  after insert or delete or update of rater_id, ratee_id, role, stars, hidden_at on ratings
  for each row execute function recount_driver_rating();

insert into rider_stars
  select ratee_id, rater_id, sum(stars), count(*) from ratings
  where role = 'driver' and hidden_at is null group by 1, 2;
update users set driver_rating_sum = total, driver_raters = raters
  from (select driver_id, sum(mean) as total, count(*) as raters from rider_stars group by 1) given
  where id = driver_id;

-- A card features the latest written review in one role.
drop index ratings_written;
create index ratings_written on ratings (ratee_id, role, created_at, serial)
  where hidden_at is null and comment is not null;
`;

export default `
alter table alerts
  add column last_date date,
  add column filters jsonb not null default '{}',
  -- Where its two places are, as (longitude, latitude). Older alerts get them from 'locate_alerts'.
  add column origin_box box not null default '(-180,-90),(180,90)',
  add column dest_box box not null default '(-180,-90),(180,90)',
  drop constraint alerts_user_id_date_origin_id_dest_id_key;
update alerts set last_date = date;
alter table alerts alter column last_date set not null, add check (last_date - date between 0 and 6);
create unique index one_of_each_alert
  on alerts (user_id, date, last_date, origin_id, dest_id, seats, filters);
drop index alerts_wanted;
create index alerts_days on alerts (date);
create index alerts_origin on alerts using gist (origin_box);
insert into deadlines (kind, subject_id, due_at)
select 'locate_alerts', 'all', 'epoch' where exists (select from alerts);

-- A student is told again when a ride moves to another of her days, or a close one becomes a match.
alter table alerted_trips add column date date, add column is_close boolean not null default false;
update alerted_trips set date = alerts.date from alerts where alerts.id = alert_id;
alter table alerted_trips
  drop constraint alerted_trips_pkey, add primary key (trip_id, user_id, date, is_close);

-- A change that may have made a trip bookable for someone, waiting to be matched against alerts.
create table trip_announcements (
  id uuid primary key,
  trip_id uuid not null,
  -- What differed before the change. Null when nobody could book the trip until now.
  before jsonb,
  -- Set when the change concerns one student alone.
  only_user_id text
);
insert into trip_announcements (id, trip_id)
select subject_id::uuid, subject_id::uuid from deadlines where kind = 'announce-trip';
`;

export default `
alter table users add column muted_mail text[] not null default '{}';

-- Set while the notice waits for the mail that gathers an hour's rides.
alter table alerted_trips add column held_notice_id bigint;
create index alerted_trips_held on alerted_trips (user_id) where held_notice_id is not null;

alter table unread_threads
  add column mail_at timestamptz,
  add column is_mailed boolean not null default false;

insert into deadlines (kind, subject_id, due_at)
select 'remind_trip', id, depart_at - interval '24 hours' from trips where status in ('open', 'full');
insert into deadlines (kind, subject_id, due_at) values ('prune_notices', 'all', 'epoch');
`;

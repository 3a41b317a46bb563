export default `
alter table users add column is_closed boolean not null
  generated always as (suspended_at is not null or deleted_at is not null) stored;

-- A block works both ways, whoever made it.
create view blocked_pairs (one_id, other_id) as
select blocker_id, blocked_id from blocks union all select blocked_id, blocker_id from blocks;
`;

export default `
alter table outbox add owner_id text references users, add expires_at timestamptz;
create index outbox_owner on outbox (owner_id) where owner_id is not null;

-- Mail that has failed for five days, at one try in ten minutes, is stale already.
delete from outbox where id::text in
  (select subject_id from deadlines where kind = 'send_mail' and failures >= 720);

alter table deadlines add scheduled_at timestamptz not null default now();
drop index deadlines_due;
create index deadlines_due on deadlines (kind, due_at, id);
`;

export default `
create table notices (
  id bigint generated always as identity primary key,
  user_id text not null references users,
  kind text not null,
  title text not null,
  body text not null,
  path text not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index notices_user on notices (user_id, id);
create index notices_unread on notices (user_id, id) where read_at is null;
create unique index one_notice_a_thread on notices (path, user_id) where kind = 'message';
create index users_push_token on users using hash (push_token) where push_token is not null;
`;

export default `
create type study_year as enum ('freshman', 'sophomore', 'junior', 'senior', 'grad');

create table users (
  id text primary key default gen_random_uuid()::text,
  email text not null,
  email_key text not null unique,
  email_verified boolean not null default true,
  password_hash text not null,
  name text not null check (name <> ''),
  year study_year not null,
  year_confirmed_at timestamptz not null,
  school_id uuid not null references schools,
  dob date not null,
  bio text not null default '',
  photo_url text,
  rating_sum int not null default 0,
  rating_count int not null default 0,
  rating_avg numeric generated always as (rating_sum::numeric / nullif(rating_count, 0)) stored,
  rides_as_driver int not null default 0,
  rides_as_rider int not null default 0,
  payout_account_id text,
  push_token text,
  is_sample boolean not null default false,
  suspended_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  user_id text not null references users,
  last_used_at timestamptz not null
);
create index sessions_user on sessions (user_id);
create index sessions_last_use on sessions (last_used_at);

-- One row for each link sent. An address may have many, so a sign-up reserves nothing.
create table sign_ups (
  id bigint generated always as identity primary key,
  token_hash text not null unique,
  email text not null,
  email_key text not null,
  password_hash text not null,
  name text not null,
  year study_year not null,
  school_id uuid not null references schools on delete cascade,
  dob date not null,
  created_at timestamptz not null
);
create index sign_ups_address on sign_ups (email_key, id);

create table password_resets (
  token_hash text primary key,
  user_id text not null references users,
  created_at timestamptz not null
);
create index password_resets_user on password_resets (user_id);

-- The first run of a deadline that then schedules itself.
insert into deadlines (kind, subject_id, due_at) values ('tidy_accounts', 'all', 'epoch');

create table blocks (
  blocker_id text not null references users,
  blocked_id text not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_blocked on blocks (blocked_id, blocker_id);
`;

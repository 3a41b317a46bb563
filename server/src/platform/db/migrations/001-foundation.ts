export default `
create table deadlines (
  id bigint generated always as identity primary key,
  kind text not null,
  subject_id text not null,
  due_at timestamptz not null,
  revision int not null default 0,
  failures int not null default 0,
  leased_until timestamptz,
  unique (kind, subject_id)
);
create index deadlines_due on deadlines (due_at, id);

create table outbox (
  id uuid primary key default gen_random_uuid(),
  sealed_mail text not null
);

create table allowances (
  key text primary key,
  used int not null,
  resets_at timestamptz not null
);
create index allowances_reset on allowances (resets_at);

create table schools (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
  active boolean not null default true,
  state text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  time_zone text not null,
  aliases text[] not null default '{}'
);

create table school_domains (
  email_domain text not null check (email_domain = lower(email_domain)),
  school_id uuid not null references schools,
  primary key (email_domain, school_id)
);

create table refused_domains (email_domain text primary key);

create function announce_schools_changed() returns trigger language plpgsql as $$
begin
  perform pg_notify('schools_changed', '');
  return null;
end $$;
create trigger schools_changed after insert or update or delete on schools
  for each statement execute function announce_schools_changed();
`;

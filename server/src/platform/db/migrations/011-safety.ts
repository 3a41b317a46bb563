export default `
create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id text not null references users,
  reported_id text not null references users,
  booking_id uuid references bookings,
  reason text not null,
  details text not null default '',
  created_at timestamptz not null,
  closed_at timestamptz,
  check (reporter_id <> reported_id)
);
create index reports_open on reports (created_at) where closed_at is null;
create index reports_reported on reports (reported_id);

-- Keyed hashes of deleted accounts' addresses, so that deleting is no way round a suspension.
create table former_addresses (
  user_id text primary key references users,
  address_hash text not null
);
create index former_addresses_hash on former_addresses (address_hash);
`;

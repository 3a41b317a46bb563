export default `
-- One row for each Idempotency-Key. The id is a keyed hash of the key and the caller's token.
create table idempotent_requests (
  id text primary key,
  -- Null when the key was looked up before its request came.
  fingerprint text,
  status smallint,
  sealed_answer text,
  started_at timestamptz not null
);
create index idempotent_requests_age on idempotent_requests (started_at);
`;

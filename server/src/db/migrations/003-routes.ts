export default `
-- Trips that drive the same way past the same stops share one row, which never changes.
create table routes (
  id int generated always as identity primary key,
  fingerprint text not null unique,
  miles double precision not null,
  minutes double precision not null,
  via text,
  polyline text not null,
  stops jsonb not null
);
`;

export default `
-- Trips that drive the same way past the same stops share one row, which never changes.
create table routes (
  id int generated always as identity primary key,
  fingerprint text not null unique,
  miles double precision not null,
  minutes double precision not null,
  via text,
  polyline text not null,
  stops jsonb not null,
  -- The little that search reads, so that a starting server needn't unpack every stop.
  stop_ids jsonb generated always as (jsonb_path_query_array(stops, '$[*].place.id')) stored,
  stop_minutes jsonb generated always as (jsonb_path_query_array(stops, '$[*].minutes')) stored,
  end_places jsonb generated always as (jsonb_path_query_array(stops, '$[0, last].place')) stored
);
`;

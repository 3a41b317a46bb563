export default `
create type luggage as enum ('backpack', 'carry_on', 'suitcase');

alter table trips
  add column part_way_fares boolean not null default false,
  add column luggage luggage;

-- Search works out each rider's fare from these.
alter table routes
  add column stop_miles jsonb generated always as (jsonb_path_query_array(stops, '$[*].miles')) stored;
`;

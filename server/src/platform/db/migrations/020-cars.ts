export default `
-- A trip holds its own copy of the car, so it outlives the car's removal.
alter table trips drop constraint trips_car_id_fkey;
`;

export default `
-- The route that a booking was made on, where it had ended before its trip took another.
alter table bookings add column former_route_id int references routes;
`;

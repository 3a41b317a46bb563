export default `
alter table cars add column plate text;
alter table trips add column car_plate text;
`;

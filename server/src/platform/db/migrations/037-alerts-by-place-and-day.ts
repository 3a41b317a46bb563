export default `
create index alerts_along on alerts using gist (daterange(date, last_date, '[]'), origin_box, dest_box);
drop index alerts_days;
`;

export default `
insert into deadlines (kind, subject_id, due_at)
select 'sign_photos', 'all', 'epoch' where exists (select from photos);

-- Finds the alerts' notices of a trip, which are erased with its driver.
create index notices_of_trip on notices (split_part(path, '?', 1)) where kind = 'alert';
`;

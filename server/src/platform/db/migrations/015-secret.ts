export default `
create table secret_check (
  sole boolean primary key default true check (sole),
  fingerprint text not null
);
`;

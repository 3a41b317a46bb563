export default `
alter table allowances rename to quota_counts;
alter index allowances_pkey rename to quota_counts_pkey;
alter index allowances_reset rename to quota_counts_reset;
`;

export interface OperatorTables {
  secretCheck: {fingerprint: string};
}

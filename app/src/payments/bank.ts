/** The only banks that the local gateway takes. Choosing one gives its token. */
export const TEST_BANKS = ['btok_ok', 'btok_failing'] as const;
export type BankToken = (typeof TEST_BANKS)[number];

import type {Db} from '../../platform/db/database';
import type {LedgerAccount} from '../../platform/db/tables/payments';
import type {Operation} from './operations';
import type {PaymentContext} from './order';

type Balances = Record<LedgerAccount, number>;

/** One insert, since the database refuses any that leaves a booking's entries off zero. */
export const ledgerWrite = (
  {trx, now}: PaymentContext,
  {id: operationId, bookingId}: Operation,
  amounts: Partial<Balances>,
) =>
  trx.insertInto('ledgerEntries').values(
    (Object.entries(amounts) as [LedgerAccount, number][])
      .filter(([, amountCents]) => amountCents !== 0)
      .map(([account, amountCents]) => ({
        bookingId,
        operationId,
        account,
        amountCents,
        createdAt: now,
      })),
  );

export async function balancesOf(db: Db, bookingId: string): Promise<Balances> {
  const entries = await db
    .selectFrom('ledgerEntries')
    .select(['account', 'amountCents'])
    .where('bookingId', '=', bookingId)
    .execute();
  const balances = {rider: 0, platform: 0, driver: 0, driver_bank: 0};
  for (const {account, amountCents} of entries) balances[account] += amountCents;
  return balances;
}

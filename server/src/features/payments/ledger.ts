import type {BookingRow, Locked} from '../rides/bookings/locked';
import type {LedgerAccount} from '../../platform/db/tables/payments';
import type {Operation} from './operations';

export type Balances = Record<LedgerAccount, number>;

/** One statement, since the database refuses any that leaves a booking's entries off zero. */
export async function postEntries(
  {trx, now}: Locked,
  {id: operationId, bookingId}: Operation,
  amounts: Partial<Balances>,
): Promise<void> {
  const entries = (Object.entries(amounts) as [LedgerAccount, number][])
    .filter(([, amountCents]) => amountCents !== 0)
    .map(([account, amountCents]) => ({
      bookingId,
      operationId,
      account,
      amountCents,
      createdAt: now,
    }));
  await trx.insertInto('ledgerEntries').values(entries).execute();
}

export async function balancesOf({trx}: Locked, booking: BookingRow): Promise<Balances> {
  const entries = await trx
    .selectFrom('ledgerEntries')
    .select(['account', 'amountCents'])
    .where('bookingId', '=', booking.id)
    .execute();
  const balances = {rider: 0, platform: 0, driver: 0, driver_bank: 0};
  for (const {account, amountCents} of entries) balances[account] += amountCents;
  return balances;
}

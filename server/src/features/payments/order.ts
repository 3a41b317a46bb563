import type {Trx} from '../../platform/db/database';
import type {Write} from '../../platform/db/write-together';
import type {Services} from '../../platform/services';

/** The caller's transaction, in which nobody else can touch the same payment. */
export interface PaymentContext {
  services: Services;
  trx: Trx;
  now: Date;
}

/** How far a payment has got. The caller stores it, and gives it back with the next order. */
interface PaymentProgress {
  /** The current hold. Any other is released. */
  paymentIntentId: string | null;
  paymentFailures: number;
  paymentRetryAt: Date | null;
}

/** A charge has no hold left to take, and waits for its daily retry or another card. */
export const lacksCard = ({paymentIntentId, paymentRetryAt}: PaymentProgress) =>
  paymentIntentId === null && paymentRetryAt !== null;

/** Where one fare should stand. With no hold and no charge, all of it goes back to the rider. */
export interface PaymentOrder extends PaymentProgress {
  bookingId: string;
  /** A hold that would lapse before `until` is replaced at `renewsAt`, if that is given. */
  hold?: {amountCents: number; until: Date; renewsAt?: Date};
  chargeCents: number;
  platformCents: number;
  /** Given once the rest of the charge may be paid out. */
  payee?: {driverId: string; fallbackAccountId: string | null};
}

export type PaymentResult =
  | 'held'
  | 'hold_declined'
  | 'renewal_declined'
  | 'new_card_declined'
  | 'charged'
  | 'charge_declined'
  | 'charge_abandoned'
  | 'paid_out'
  | 'payout_refused';

/** What came of an operation, where the caller has something to store or to act on. */
export interface PaymentReport {
  result?: PaymentResult;
  progress?: Partial<PaymentProgress>;
}

/** What an outcome adds to the books, and its report. */
export type Consequences = PaymentReport & {writes?: Write[]};

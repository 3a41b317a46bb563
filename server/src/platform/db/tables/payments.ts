import type {Payout} from '@carpool/core';
import type {Generated, GeneratedAlways} from 'kysely';
import type {Outcome} from '../../../features/payments/gateway';

/** Why a card is held: to book, ahead of a lapse, at the rider's wish, or after a failed capture. */
type HoldKind = 'hold' | 'renew_hold' | 'change_card' | 'recover_hold';
type OperationKind = HoldKind | 'capture' | 'void' | 'refund' | 'payout';

/** `driver` is what the platform owes a driver, and `driver_bank` what it has paid them. */
export type LedgerAccount = 'rider' | 'platform' | 'driver' | 'driver_bank';

export interface PaymentTables {
  paymentOperations: {
    id: Generated<string>;
    bookingId: string;
    kind: OperationKind;
    /** A sealed card for a hold, a bank account for a payout, and otherwise a hold's id. */
    target: string;
    amountCents: number;
    /** The platform's part of a capture or a refund. */
    platformCents: Generated<number>;
    status: Generated<'pending' | 'succeeded' | 'declined'>;
    /** How many tries got no answer. */
    unanswered: Generated<number>;
    providerRef: string | null;
    createdAt: Date;
    settledAt: Date | null;
  };
  holds: {
    id: string;
    bookingId: string;
    amountCents: number;
    state: 'held' | 'captured' | 'released' | 'refunded';
    createdAt: Date;
    expiresAt: Date;
  };
  bookingCards: {bookingId: string; sealedCardRef: string};
  ledgerEntries: {
    id: GeneratedAlways<number>;
    bookingId: string;
    operationId: string;
    account: LedgerAccount;
    amountCents: number;
    createdAt: Date;
  };
  driverBalances: {driverId: string; owedCents: number; paidCents: number};
  payouts: {
    id: Generated<string>;
    position: GeneratedAlways<number>;
    driverId: string;
    bookingId: string;
    amountCents: number;
    status: Generated<Payout['status']>;
    providerRef: string | null;
    /** The account that refused it, which is not tried again. */
    failedAccountId: string | null;
    createdAt: Date;
  };
  localGatewayRequests: {
    key: string;
    kind: string;
    bookingId: string;
    amountCents: number;
    outcome: Outcome | null;
  };
  localGatewayHolds: {
    id: string;
    position: GeneratedAlways<number>;
    bookingId: string;
    amountCents: number;
    capturedCents: Generated<number>;
    refundedCents: Generated<number>;
    state: Generated<'held' | 'captured' | 'voided' | 'refunded'>;
    expiresAt: Date;
  };
}

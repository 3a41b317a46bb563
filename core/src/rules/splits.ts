import {isFreeCancellation} from './windows';

export const PLATFORM_FEE_PERCENT = 10;
export const LATE_REFUND_PERCENT = 70;
const LATE_PLATFORM_PERCENT = 5;

/** Where a fare ends up. The three parts always sum to it. */
export interface Split {
  refundCents: number;
  driverShareCents: number;
  platformShareCents: number;
}

/** What the rider pays in the end. */
export const chargeOf = ({driverShareCents, platformShareCents}: Split): number =>
  driverShareCents + platformShareCents;

/** The driver takes the remainder, so rounding never favours the platform. */
function split(fareCents: number, refundPercent: number, platformPercent: number): Split {
  const refundCents = Math.ceil((fareCents * refundPercent) / 100);
  const platformShareCents = Math.floor((fareCents * platformPercent) / 100);
  return {
    refundCents,
    driverShareCents: fareCents - refundCents - platformShareCents,
    platformShareCents,
  };
}

export const boardingSplit = (fareCents: number) => split(fareCents, 0, PLATFORM_FEE_PERCENT);
export const fullRefundSplit = (fareCents: number) => split(fareCents, 100, 0);
export const lateCancellationSplit = (fareCents: number) =>
  split(fareCents, LATE_REFUND_PERCENT, LATE_PLATFORM_PERCENT);

export const riderCancellationSplit = (fareCents: number, departAt: Date, now: Date) =>
  isFreeCancellation(departAt, now) ? fullRefundSplit(fareCents) : lateCancellationSplit(fareCents);

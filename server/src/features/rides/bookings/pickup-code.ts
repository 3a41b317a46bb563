import {PICKUP_CODE_LENGTH} from '@carpool/core';
import {randomInt} from 'node:crypto';
import type {Secrets} from '../../../platform/secrets';
import type {BookingRow} from '../states/lock';

const hashOf = (secrets: Secrets, bookingId: string, code: string) =>
  secrets.keyedHash('pickup-code', `${bookingId}:${code}`);

/** The hash checks an entry. The sealed copy lets the rider see the code on any phone. */
export function newPickupCode(secrets: Secrets, bookingId: string) {
  const code = String(randomInt(10 ** PICKUP_CODE_LENGTH)).padStart(PICKUP_CODE_LENGTH, '0');
  return {pickupCodeHash: hashOf(secrets, bookingId, code), sealedPickupCode: secrets.seal(code)};
}

export const isPickupCode = (secrets: Secrets, booking: BookingRow, code: string) =>
  hashOf(secrets, booking.id, code) === booking.pickupCodeHash;

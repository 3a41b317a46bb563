import {SECOND, type Booking, type NewBooking} from '@carpool/core';
import {useEffect, useRef, useState} from 'react';
import {toApiError, type ApiError} from '../../../api';
import {useBookSeatMutation} from '../../../api/bookings';
import {useIdempotencyKey} from '../../../hooks';
import {t} from '../../../i18n';

const RETRY_DELAYS = [2, 3, 5, 8].map(seconds => seconds * SECOND);

/** Only the server's own refusal proves that no booking was made. A rate limit proves nothing. */
const wasRefused = ({status}: ApiError) => status >= 400 && status < 500 && status !== 429;
const mayHaveLanded = ({code, status}: ApiError) => code === 'timeout' || status >= 500;

/**
 * Books a seat at most once. While the outcome is unknown it repeats the same request under the
 * same key, and it takes a new key only after a refusal.
 */
export function usePayment(tripId: string) {
  const [bookSeat] = useBookSeatMutation();
  const {key, renew} = useIdempotencyKey();
  const [checking, setChecking] = useState(false);
  const present = useRef(true);
  useEffect(() => {
    present.current = true;
    return () => {
      present.current = false;
    };
  }, []);

  async function settle(booking: NewBooking, retries: number): Promise<Booking | undefined> {
    const {data, error} = await bookSeat({tripId, booking, idempotencyKey: key});
    if (!present.current) return undefined;
    if (data) return data;
    const failure = toApiError(error);
    if (wasRefused(failure)) {
      renew();
      throw failure;
    }
    if (retries === 0 && !mayHaveLanded(failure)) throw failure;
    const delay = RETRY_DELAYS[retries];
    if (delay === undefined) throw {...failure, message: t('booking.checkout.unconfirmed')};
    setChecking(true);
    await new Promise<void>(resolve => setTimeout(resolve, delay));
    return present.current ? settle(booking, retries + 1) : undefined;
  }

  /** Resolves to nothing if the rider has left Checkout. */
  const pay = (booking: NewBooking) => settle(booking, 0).finally(() => setChecking(false));
  return {pay, checking};
}

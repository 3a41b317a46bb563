import {
  CENTS_PER_GALLON,
  earningsAt,
  estimateFuelCents,
  formatMoney,
  formatPrice,
  MILES_PER_GALLON,
  PLATFORM_FEE_PERCENT,
} from '@carpool/core';
import {Card, Divider, ReceiptRow, Text} from '../../../components';
import {formatMiles} from '../../../format/places';
import {t} from '../../../i18n';

export function earningsLine(cents: number, seats: number) {
  const {perSeatCents, totalCents} = earningsAt(cents, seats);
  const perSeat = formatMoney(perSeatCents);
  return seats > 1
    ? t('drive.earnings.upTo', {perSeat, total: formatMoney(totalCents), count: seats})
    : t('drive.earnings.perSeat', {perSeat});
}

const NO_AMOUNT = '—';

interface Props {
  cents?: number;
  seats: number;
  bookedFares: number[];
  partWayFares: boolean;
  miles?: number;
}

/** It keeps its shape while the price is half typed, so that nothing below it jumps. */
export function Earnings({cents, seats, bookedFares, partWayFares, miles}: Props) {
  const allSeats = seats + bookedFares.length;
  const earned = cents === undefined ? undefined : earningsAt(cents, seats, bookedFares);
  const money = (amount?: number, sign = '') =>
    amount === undefined ? NO_AMOUNT : sign + formatMoney(amount);
  return (
    <Card gap="sm">
      <ReceiptRow
        label={t(partWayFares ? 'drive.earnings.wholeWay' : 'drive.earnings.riderPays')}
        value={money(cents)}
      />
      <ReceiptRow
        label={t('drive.earnings.fee', {percent: PLATFORM_FEE_PERCENT})}
        value={money(earned?.feeCents, '−')}
      />
      <ReceiptRow total label={t('drive.earnings.yours')} value={money(earned?.perSeatCents)} />
      {(allSeats > 1 || miles !== undefined) && <Divider dashed />}
      {allSeats > 1 && (
        <ReceiptRow
          label={t('drive.earnings.allBooked', {count: allSeats})}
          value={money(earned?.totalCents)}
        />
      )}
      {miles !== undefined && (
        <>
          <ReceiptRow
            label={t('drive.earnings.fuel')}
            value={t('drive.earnings.about', {amount: formatPrice(estimateFuelCents(miles))})}
          />
          <Text variant="caption" weight={500}>
            {t('drive.earnings.fuelBasis', {
              miles: formatMiles(miles),
              mpg: MILES_PER_GALLON,
              gallon: formatMoney(CENTS_PER_GALLON),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}

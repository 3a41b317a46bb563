import {firstName, formatMoney, SECOND} from '@carpool/core';
import {ActivityIndicator} from 'react-native';
import {Banner, Button, Footnote, Sheet, Stack, Text} from '../../../components';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {SeatMap} from '../../../components/seats/SeatMap';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useDebounced} from '../../../hooks/useDebounced';
import {t} from '../../../i18n';
import {expiresBefore} from '../../../payments/card';
import {CardFields} from '../../../payments/CardFields';
import {useTheme} from '../../../theme';
import {useCancellationTerms} from '../CancellationPolicy';
import {formatDeadline} from '../deadline';
import {TermsChange} from './TermsChange';
import type {Checkout} from './useCheckout';

type Props = {checkout: Checkout};

export function CheckoutSheet({checkout}: Props) {
  const {sheet, busy} = checkout;
  return (
    <Sheet
      visible={sheet !== undefined}
      dismissible={!busy}
      onClose={() => checkout.showSheet(undefined)}
      title={t(sheet === 'seat' ? 'booking.checkout.chooseSeat' : 'booking.card.title')}>
      {sheet === 'seat' && <SeatStep checkout={checkout} />}
      {sheet === 'card' && <CardStep checkout={checkout} />}
    </Sheet>
  );
}

export function SeatProblem({checkout: {seatProblem}}: Props) {
  if (!seatProblem) return null;
  return (
    <Banner
      tone="danger"
      title={t(`booking.checkout.${seatProblem}`)}
      message={t(`booking.checkout.${seatProblem}Detail`)}
    />
  );
}

function SeatStep({checkout}: Props) {
  const {trip, seatNo, seatProblem, chooseSeat} = checkout;
  return (
    <>
      <SeatProblem checkout={checkout} />
      <SeatMap
        mode="pick"
        layout={trip.car.layout}
        seats={trip.seats}
        selectedSeat={seatProblem ? undefined : seatNo}
        onPressSeat={chooseSeat}
      />
    </>
  );
}

function CardStep({checkout}: Props) {
  const {trip, card, seatNo, busy, checking, changed, holdRenewsAt} = checkout;
  const amount = formatMoney(checkout.fareCents);
  const policy = useCancellationTerms(checkout);
  // Pay appears where Accept was, so it waits out the second half of a double tap.
  const justAccepted = useDebounced(changed !== undefined, changed ? 0 : SECOND / 2);
  return (
    <>
      <Text color="muted">
        {t('booking.checkout.summary', {seatNo, name: firstName(trip.driver.name), amount})}
      </Text>
      <CardFields form={card} />
      {holdRenewsAt && expiresBefore(card.values.expiry, holdRenewsAt) && (
        <Banner
          announced
          tone="warning"
          message={t('booking.card.expiresEarly', {renewal: formatDeadline(holdRenewsAt, trip)})}
        />
      )}
      {checking ? (
        <Checking />
      ) : changed ? (
        <TermsChange checkout={checkout} />
      ) : (
        <>
          <ErrorBanner error={card.formError} onLeave={() => checkout.showSheet(undefined)} />
          <Button
            icon="lock-outline"
            label={t('booking.checkout.pay', {amount})}
            loading={busy}
            disabled={justAccepted}
            onPress={card.submit}
          />
          <Footnote>{t('booking.checkout.cancelling', {terms: policy.title})}</Footnote>
        </>
      )}
    </>
  );
}

/** Takes the place of Pay, so that the outcome appears where the rider is looking. */
function Checking() {
  const {colors, space} = useTheme();
  useAnnouncement(t('booking.checkout.checking'));
  return (
    <Stack role="status" align="center" style={{padding: space.md}}>
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
      <Text variant="heading" align="center">
        {t('booking.checkout.checking')}
      </Text>
      <Text color="muted" align="center">
        {t('booking.checkout.checkingDetail')}
      </Text>
    </Stack>
  );
}

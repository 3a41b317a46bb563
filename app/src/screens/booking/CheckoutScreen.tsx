import {formatMoney, type Trip} from '@carpool/core';
import {serverNow} from '../../api/serverClock';
import {useTripQuery} from '../../api/trips';
import {
  Banner,
  Button,
  Card,
  Point,
  QueryState,
  ReceiptRow,
  Screen,
  Stack,
  Text,
} from '../../components';
import {PersonCard} from '../../components/person/PersonCard';
import {LegGaps} from '../../components/ride/GapNotice';
import {useMe} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {TestModeNotice} from '../../payments/TestModeNotice';
import {useLargeText} from '../../theme';
import {standingOf} from '../trip/leg';
import {CancellationPolicy, useCancellationTerms} from './CancellationPolicy';
import {CheckoutSheet, SeatProblem} from './checkout/CheckoutSheet';
import {FareReceipt} from './checkout/FareReceipt';
import {TermsChange} from './checkout/TermsChange';
import {Unbookable} from './checkout/Unbookable';
import {useCheckout, type Checkout, type Choice} from './checkout/useCheckout';
import {formatDeadline} from './deadline';
import {RideCard} from './RideCard';

export function CheckoutScreen({route: {params}}: ScreenProps<'Checkout'>) {
  const query = useTripQuery(params.tripId);
  const trip = query.currentData;
  if (trip) return <Order key={trip.id} trip={trip} choice={params} refresh={query.refetch} />;
  return (
    <Screen title={t('booking.checkout.title')}>
      <QueryState query={query} />
    </Screen>
  );
}

function Order({trip, choice, refresh}: {trip: Trip; choice: Choice; refresh: () => unknown}) {
  const checkout = useCheckout(trip, choice);
  const {pickup, dropoff, seatNo, holdRenewsAt} = checkout;
  const standing = standingOf(trip, useMe().id, serverNow());

  if (standing !== 'open' && !checkout.busy) {
    return (
      <Screen title={t('booking.checkout.title')} onRefresh={refresh}>
        <Unbookable {...{trip, pickup, dropoff}} reason={standing} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('booking.checkout.title')}
      onRefresh={refresh}
      footer={<NextStep checkout={checkout} />}>
      {!checkout.sheet && <SeatProblem checkout={checkout} />}
      <Banner tone="success" message={checkout.priceDrop} />
      <LegGaps {...{trip, pickup, dropoff}} />
      <PersonCard role="driver" person={trip.driver} car={trip.car} />
      <RideCard
        {...{trip, pickup, dropoff}}
        seatNo={checkout.seatProblem ? undefined : seatNo}
        action={
          <Button
            variant="text"
            label={t('booking.checkout.changeSeat')}
            onPress={() => checkout.showSheet('seat')}
          />
        }
      />
      <FareReceipt checkout={checkout} />
      <Card gap="lg">
        <Point
          icon="shield-lock-outline"
          title={t('booking.checkout.heldTitle')}
          detail={[
            t('booking.checkout.heldDetail'),
            holdRenewsAt &&
              t('booking.checkout.heldAgain', {renewal: formatDeadline(holdRenewsAt, trip)}),
          ]
            .filter(Boolean)
            .join(' ')}
        />
        <CancellationPolicy {...checkout} />
      </Card>
      <TestModeNotice />
      <CheckoutSheet checkout={checkout} />
    </Screen>
  );
}

function NextStep({checkout}: {checkout: Checkout}) {
  const {seatProblem, changed, sheet, showSheet, seatNo, fareCents} = checkout;
  const policy = useCancellationTerms(checkout);
  const roomy = !useLargeText();
  if (changed && !sheet) return <TermsChange checkout={checkout} />;
  return (
    <>
      {roomy && (
        <Stack gap="xxs" testID="checkout-terms">
          <ReceiptRow
            total
            label={
              seatProblem
                ? t('booking.checkout.heldToday')
                : t('booking.checkout.seatHeldToday', {seatNo})
            }
            value={formatMoney(fareCents)}
          />
          <Text variant="meta">{policy.summary}</Text>
        </Stack>
      )}
      <Button
        label={t(seatProblem ? 'booking.checkout.chooseAnother' : 'booking.checkout.toPayment')}
        onPress={() => showSheet(seatProblem ? 'seat' : 'card')}
      />
    </>
  );
}

import {formatMoney, type Payouts} from '@carpool/core';
import {useIsFocused} from '@react-navigation/native';
import {usePayoutsInfiniteQuery} from '../../api/payouts';
import {EmptyState, Heading, Screen, Text} from '../../components';
import {PagedList} from '../../components/lists/PagedList';
import {Gradient} from '../../device/Gradient';
import {useRefetchOnFocus} from '../../hooks';
import {t} from '../../i18n';
import {TestModeNotice} from '../../payments/TestModeNotice';
import {makeStyles, useTheme} from '../../theme';
import {BankCard} from './BankCard';
import {PayoutRow} from './PayoutRow';

const POLL_MS = 8000;

export function PayoutsScreen() {
  const query = usePayoutsInfiniteQuery();
  useRefetchOnFocus(query);
  const summary = query.currentData?.pages[0];
  // Transfers run in the background, so one that is under way or being retried soon changes.
  const unsettled = summary?.payouts.some(({status}) => status !== 'paid');
  usePayoutsInfiniteQuery(undefined, {
    skip: !useIsFocused() || !unsettled,
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
  });

  return (
    <Screen title={t('payouts.title')} scroll={false}>
      <PagedList
        query={query}
        itemsOf={page => page.payouts}
        renderItem={payout => <PayoutRow payout={payout} />}
        header={summary && <Summary {...summary} />}
        empty={
          !summary?.upcoming.length && (
            <EmptyState
              icon="cash-multiple"
              title={t('payouts.empty.title')}
              message={t('payouts.empty.message')}
            />
          )
        }
      />
    </Screen>
  );
}

function describeOwed({owedCents, bank, upcoming}: Payouts) {
  if (owedCents === 0) return t('payouts.nothingOwed');
  const why = bank !== 'connected' ? 'stuck' : upcoming.length > 0 ? 'earned' : 'owed';
  return t(`payouts.${why}`, {amount: formatMoney(owedCents)});
}

function Summary(summary: Payouts) {
  const {paidCents, payouts, upcoming} = summary;
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <>
      <Gradient colors={[colors.gradientStart, colors.gradientEnd]} style={styles.earnings}>
        <Text weight={600} color="onDark">
          {t('payouts.paid')}
        </Text>
        <Text variant="balance" color="onDark" maxFontSizeMultiplier={1.4}>
          {formatMoney(paidCents)}
        </Text>
        <Text weight={600} color="onDark" tabular>
          {describeOwed(summary)}
        </Text>
      </Gradient>
      <TestModeNotice />
      <BankCard {...summary} />
      {upcoming.length > 0 && (
        <Heading variant="heading" style={styles.history}>
          {t('payouts.upcoming')}
        </Heading>
      )}
      {upcoming.map(earning => (
        <PayoutRow key={earning.bookingId} payout={earning} />
      ))}
      {payouts.length > 0 && (
        <Heading variant="heading" style={styles.history}>
          {t('payouts.history')}
        </Heading>
      )}
    </>
  );
}

const useStyles = makeStyles(({radius, space}) => ({
  earnings: {gap: space.xs, padding: space.xl, borderRadius: radius.pill},
  history: {marginTop: space.sm},
}));

import {PLATFORM_FEE_PERCENT} from '@carpool/core';
import {usePayoutsInfiniteQuery} from '../../api/payouts';
import {
  Card,
  Heading,
  IconDisc,
  MenuRow,
  QueryState,
  Row,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {TestModeNotice} from '../../payments/TestModeNotice';
import {BankCard} from './BankCard';

const STEPS = [
  ['held', 'lock-outline'],
  ['code', 'dialpad'],
  ['sent', 'bank-outline'],
] as const;

export function PayoutSettingsScreen({navigation}: ScreenProps<'PayoutSettings'>) {
  const query = usePayoutsInfiniteQuery();
  return (
    <Screen title={t('payouts.settings.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<Skeleton height={138} />}>
        {({pages: [summary]}) => summary && <BankCard {...summary} />}
      </QueryState>
      <TestModeNotice />
      <Card>
        <Heading>{t('payouts.settings.how')}</Heading>
        {STEPS.map(([step, icon]) => (
          <Row key={step} gap="md">
            <IconDisc name={icon} size={36} />
            <Text grow>{t(`payouts.settings.${step}`, {percent: 100 - PLATFORM_FEE_PERCENT})}</Text>
          </Row>
        ))}
      </Card>
      <Card padded={false}>
        <MenuRow
          icon="cash-multiple"
          label={t('payouts.settings.seePayouts')}
          onPress={() => navigation.navigate('Payouts')}
        />
      </Card>
    </Screen>
  );
}

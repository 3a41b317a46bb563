import type {Payouts} from '@carpool/core';
import {Button, Card, IconDisc, Row, Titled, useSheet} from '../../components';
import {t} from '../../i18n';
import {PayoutAccountSheet} from './PayoutAccountSheet';

const LOOKS = {
  missing: {name: 'bank-plus', tone: 'info'},
  connected: {name: 'bank-check', tone: 'success'},
  failing: {name: 'bank-remove', tone: 'danger'},
} as const;

export function BankCard({bank, bankName}: Pick<Payouts, 'bank' | 'bankName'>) {
  const sheet = useSheet();
  return (
    <Card dashed={bank === 'missing'}>
      <Row gap="md">
        <IconDisc {...LOOKS[bank]} size={48} />
        <Titled
          gap="xxs"
          variant="subheading"
          title={t(`payouts.bank.${bank}.title`)}
          detail={t(`payouts.bank.${bank}.detail`, {bankName: bankName ?? ''})}
        />
      </Row>
      <Button
        compact
        variant={bank === 'connected' ? 'quiet' : 'primary'}
        label={t(`payouts.bank.${bank}.action`)}
        onPress={sheet.open}
      />
      <PayoutAccountSheet {...sheet} />
    </Card>
  );
}

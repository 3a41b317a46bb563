import {payoutAccountSchema} from '@carpool/core';
import {useState} from 'react';
import {useConnectBankMutation} from '../../api/payouts';
import {Banner, Button, OptionList, Sheet, showToast, Text} from '../../components';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import {TEST_BANKS, type BankToken} from '../../payments/bank';
import {TestModeNotice} from '../../payments/TestModeNotice';
import {useAppDispatch} from '../../store';
import {userLoaded} from '../../store/session';

interface Props {
  visible: boolean;
  onClose: () => void;
}

const BANKS = TEST_BANKS.map(value => ({
  value,
  icon: 'bank-outline' as const,
  label: t(`payouts.sheet.${value}.name`),
  detail: t(`payouts.sheet.${value}.detail`),
}));

export function PayoutAccountSheet({visible, onClose}: Props) {
  const dispatch = useAppDispatch();
  const [connectBank] = useConnectBankMutation();
  const [refusedBy, setRefusedBy] = useState<string>();
  const form = useForm(payoutAccountSchema, {bankToken: TEST_BANKS[0] as BankToken});
  const refusal = refusedBy === form.values.bankToken ? t('payouts.sheet.refused') : undefined;

  const connect = () =>
    form.submit(async body => {
      const {bank, ...me} = await connectBank(body).unwrap();
      dispatch(userLoaded(me));
      if (bank === 'failing') return setRefusedBy(body.bankToken);
      setRefusedBy(undefined);
      onClose();
      showToast(t('payouts.sheet.connected'));
    });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      dismissible={!form.submitting}
      title={t('payouts.sheet.title')}>
      <Text color="muted">{t('payouts.sheet.intro')}</Text>
      <OptionList
        label={t('payouts.sheet.banks')}
        options={BANKS}
        value={form.values.bankToken}
        onSelect={bank => form.set('bankToken', bank)}
      />
      <TestModeNotice />
      <Banner tone="danger" message={form.errors.bankToken ?? form.formError?.message ?? refusal} />
      <Button label={t('payouts.sheet.connect')} loading={form.submitting} onPress={connect} />
    </Sheet>
  );
}

import {payoutAccountSchema} from '@carpool/core';
import {useState} from 'react';
import {useConnectBankMutation} from '../../api/payouts';
import {
  Banner,
  Button,
  Icon,
  IconDisc,
  Sheet,
  showToast,
  Stack,
  Text,
  Titled,
  Touchable,
} from '../../components';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import {TEST_BANKS, type BankToken} from '../../payments/bank';
import {TestModeNotice} from '../../payments/TestModeNotice';
import {useAppDispatch} from '../../store';
import {userLoaded} from '../../store/session';
import {makeStyles} from '../../theme';

interface Props {
  visible: boolean;
  onClose: () => void;
}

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
      <Stack role="radiogroup" aria-label={t('payouts.sheet.banks')} gap="sm">
        {TEST_BANKS.map(bank => (
          <BankOption
            key={bank}
            bank={bank}
            chosen={bank === form.values.bankToken}
            onPress={() => form.set('bankToken', bank)}
          />
        ))}
      </Stack>
      <TestModeNotice />
      <Banner tone="danger" message={form.errors.bankToken ?? form.formError?.message ?? refusal} />
      <Button label={t('payouts.sheet.connect')} loading={form.submitting} onPress={connect} />
    </Sheet>
  );
}

interface OptionProps {
  bank: BankToken;
  chosen: boolean;
  onPress: () => void;
}

function BankOption({bank, chosen, onPress}: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, chosen && styles.chosen]}>
      <IconDisc name="bank-outline" tone={chosen ? 'brand' : 'neutral'} />
      <Titled
        variant="name"
        title={t(`payouts.sheet.${bank}.name`)}
        detail={t(`payouts.sheet.${bank}.detail`)}
      />
      <Icon name={chosen ? 'check-circle' : 'circle-outline'} color={chosen ? 'brand' : 'muted'} />
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1.5,
    borderRadius: radius.card,
    borderColor: colors.border,
  },
  chosen: {borderColor: colors.brand},
}));

import {accountDeletionSchema, FREE_CANCELLATION_HOURS, LATE_REFUND_PERCENT} from '@carpool/core';
import {useState} from 'react';
import {useDeleteAccountMutation} from '../../api/safety';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  IconDisc,
  Row,
  Screen,
  showToast,
  Text,
  TextField,
  Titled,
} from '../../components';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {signOut} from '../../api/session';
import {useAppDispatch} from '../../store';

const CONSEQUENCES = [
  ['rides', 'car-off'],
  ['money', 'bank-outline'],
  ['erased', 'account-remove-outline'],
  ['kept', 'archive-outline'],
] as const;

const POLICY = {refund: LATE_REFUND_PERCENT, hours: FREE_CANCELLATION_HOURS};

export function DeleteAccountScreen({navigation}: ScreenProps<'DeleteAccount'>) {
  const dispatch = useAppDispatch();
  const form = useForm(accountDeletionSchema, {password: ''});
  const [deleteAccount] = useDeleteAccountMutation();
  const [asking, setAsking] = useState(false);
  const ask = () => form.submit(() => setAsking(true));
  const toPayouts = {
    label: t('safety.delete.openPayouts'),
    onPress: () => navigation.navigate('Payouts'),
  };

  async function confirm() {
    const deleted = await form.submit(body => deleteAccount(body).unwrap());
    setAsking(false);
    if (!deleted) return;
    await dispatch(signOut());
    showToast(t('safety.delete.done'));
  }

  return (
    <Screen title={t('safety.delete.title')}>
      <Text role="heading" variant="title">
        {t('safety.delete.heading')}
      </Text>
      <Card gap="lg">
        {CONSEQUENCES.map(([key, icon]) => (
          <Row key={key} gap="md" align="flex-start">
            <IconDisc name={icon} />
            <Titled
              gap="xxs"
              title={t(`safety.delete.${key}.title`)}
              detail={t(`safety.delete.${key}.text`, POLICY)}
            />
          </Row>
        ))}
      </Card>
      <TextField
        password
        label={t('safety.delete.password')}
        hint={t('safety.delete.passwordHint')}
        autoComplete="current-password"
        returnKeyType="done"
        onSubmitEditing={ask}
        {...form.field('password')}
      />
      <Banner
        tone="danger"
        message={form.formError?.message}
        action={form.formError?.code === 'money_owed' ? toPayouts : undefined}
      />
      <Button variant="danger" label={t('safety.delete.submit')} onPress={ask} />
      <ConfirmDialog
        visible={asking}
        tone="danger"
        icon="delete-outline"
        title={t('safety.delete.confirmTitle')}
        message={t('safety.delete.confirmMessage')}
        confirmLabel={t('safety.delete.confirm')}
        loading={form.submitting}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}

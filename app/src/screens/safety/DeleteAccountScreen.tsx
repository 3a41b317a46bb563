import {accountDeletionSchema} from '@carpool/core';
import {useState} from 'react';
import {useDeleteAccountMutation, useDeletionPreviewQuery} from '../../api/safety';
import {
  Banner,
  Button,
  ConfirmDialog,
  Heading,
  QueryState,
  Screen,
  showToast,
  SkeletonCards,
  TextField,
} from '../../components';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {signOut} from '../../api/session';
import {useAppDispatch} from '../../store';
import {DeletionEffects, describeLosses} from './DeletionEffects';

export function DeleteAccountScreen({navigation}: ScreenProps<'DeleteAccount'>) {
  const dispatch = useAppDispatch();
  const form = useForm(accountDeletionSchema, {password: ''});
  const [deleteAccount] = useDeleteAccountMutation();
  const [asking, setAsking] = useState(false);
  const preview = useDeletionPreviewQuery();
  const refusal = form.formError ?? preview.data?.refusal;
  // Asked afresh, since the 48-hour line may have passed while this screen was open.
  const ask = () =>
    form.submit(async () => {
      const fresh = await preview.refetch().unwrap();
      setAsking(!fresh.refusal);
    });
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
      <Heading variant="title">{t('safety.delete.heading')}</Heading>
      <QueryState query={preview} skeleton={<SkeletonCards count={1} />}>
        {data => <DeletionEffects preview={data} />}
      </QueryState>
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
        message={refusal?.message}
        action={refusal?.code === 'money_owed' ? toPayouts : undefined}
      />
      <Button
        variant="danger"
        label={t('safety.delete.submit')}
        loading={form.submitting && !asking}
        onPress={ask}
      />
      <ConfirmDialog
        visible={asking}
        tone="danger"
        icon="delete-outline"
        title={t('safety.delete.confirmTitle')}
        message={[
          ...(preview.data ? describeLosses(preview.data) : []),
          t('safety.delete.confirmMessage'),
        ].join(' ')}
        confirmLabel={t('safety.delete.confirm')}
        loading={form.submitting}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}

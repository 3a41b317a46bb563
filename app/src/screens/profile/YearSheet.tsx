import {profileChangesSchema, type Me} from '@carpool/core';
import {useEditProfileMutation} from '../../api/people';
import {Banner, Button, Sheet, showToast, Stack, Text} from '../../components';
import {yearLabel} from '../../components/person/facts';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import {YearChips} from './YearChips';

export function YearSheet({me, onClose}: {me: Me; onClose: () => void}) {
  const [editProfile] = useEditProfileMutation();
  const form = useForm(profileChangesSchema, {year: me.year});
  const confirm = () =>
    form.submit(async changes => {
      await editProfile(changes).unwrap();
      onClose();
      showToast(t('profile.yearPrompt.saved'));
    });
  return (
    <Sheet visible title={t('profile.yearPrompt.title')} onClose={onClose}>
      <Text color="muted">{t('profile.yearPrompt.message', {year: yearLabel(me)})}</Text>
      <YearChips value={form.values.year} onChange={year => form.set('year', year)} />
      <Banner tone="danger" message={form.formError?.message} />
      <Stack gap="xs">
        <Button
          label={t('profile.yearPrompt.confirm')}
          loading={form.submitting}
          onPress={confirm}
        />
        <Button compact variant="text" label={t('profile.yearPrompt.later')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

import {profileChangesSchema, type Me} from '@carpool/core';
import {useEditProfileMutation} from '../../api/people';
import {Button, Sheet, showToast, Stack, Text} from '../../components';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {yearLabel, yearOptions} from '../../components/person/facts';
import {useForm} from '../../hooks';
import {t} from '../../i18n';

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
      <ChoiceField
        label={t('profile.edit.year')}
        options={yearOptions()}
        {...form.control('year')}
      />

      <Stack gap="xs">
        <SubmitButton form={form} label={t('profile.yearPrompt.confirm')} onPress={confirm} />
        <Button variant="text" label={t('profile.yearPrompt.later')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

import {MAX_BIO_LENGTH, NAME_LOCKED, profileChangesSchema} from '@carpool/core';
import {useEditProfileMutation, useGetProfileQuery} from '../../api/people';
import {
  Banner,
  Button,
  Field,
  Screen,
  showToast,
  Text,
  TextField,
  useUnsavedGuard,
} from '../../components';
import {useForm, useMe} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes/params';
import {PhotoEditor} from './PhotoEditor';
import {YearChips} from './YearChips';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  const me = useMe();
  const [editProfile] = useEditProfileMutation();
  const form = useForm(profileChangesSchema, {name: me.name, year: me.year, bio: me.bio});
  const guard = useUnsavedGuard(form.dirty);
  // A name changed before the lock was known stays editable, so that it can be changed back.
  const locked = useGetProfileQuery(me.id).data?.nameLocked && form.values.name === me.name;

  const save = () =>
    form.submit(async changes => {
      await editProfile(changes).unwrap();
      guard.allowLeaving();
      showToast(t('profile.edit.saved'));
      navigation.goBack();
    });

  return (
    <Screen
      title={t('profile.menu.edit')}
      footer={
        <>
          <Banner tone="danger" message={form.formError?.message} />
          <Button label={t('common.save')} loading={form.submitting} onPress={save} />
        </>
      }>
      <PhotoEditor />
      <TextField
        label={t('profile.edit.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        readOnly={locked}
        hint={locked ? NAME_LOCKED : undefined}
        icon={locked ? 'lock-outline' : undefined}
        {...form.field('name')}
      />
      <Field label={t('profile.edit.year')}>
        <YearChips value={form.values.year} onChange={year => form.set('year', year)} />
      </Field>
      <TextField
        multiline
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        hint={t('profile.edit.bioHint')}
        counter={MAX_BIO_LENGTH}
        {...form.field('bio')}
      />
      <Field
        label={t('profile.edit.school')}
        hint={t('profile.edit.schoolHint', {email: me.email})}>
        <Text variant="bodyLarge">{me.school}</Text>
      </Field>
      {guard.dialog}
    </Screen>
  );
}

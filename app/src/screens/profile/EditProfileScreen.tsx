import {
  MAX_BIO_LENGTH,
  NAME_LOCKED,
  profileChangesSchema,
  type ProfileChanges,
} from '@carpool/core';
import {useEditProfileMutation, useGetProfileQuery} from '../../api/people';
import {Field, Screen, showToast, Text, TextField, useUnsavedGuard} from '../../components';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {yearOptions} from '../../components/person/facts';
import {useForm, useMe} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes/params';
import {PhotoEditor} from './PhotoEditor';

const UNCHANGED: ProfileChanges = {name: undefined, year: undefined, bio: undefined};

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  const me = useMe();
  const [editProfile] = useEditProfileMutation();
  const profile = useGetProfileQuery(me.id).data;
  const saved = profile ?? me;
  // Only what is changed here is sent, so that it can't undo an edit made on another phone.
  const form = useForm(profileChangesSchema, UNCHANGED);
  const {name = saved.name, year = saved.year, bio = saved.bio} = form.values;
  const guard = useUnsavedGuard(name !== saved.name || year !== saved.year || bio !== saved.bio);
  // A name changed before the lock was known stays editable, so that it can be changed back.
  const locked = profile?.nameLocked && name === saved.name;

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
      footer={<SubmitButton form={form} label={t('common.save')} onPress={save} />}>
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
        value={name}
      />
      <ChoiceField
        label={t('profile.edit.year')}
        options={yearOptions()}
        value={year}
        onChange={chosen => form.set('year', chosen)}
      />
      <TextField
        multiline
        label={t('profile.edit.bio')}
        placeholder={t('profile.edit.bioPlaceholder')}
        hint={t('profile.edit.bioHint')}
        counter={MAX_BIO_LENGTH}
        {...form.field('bio')}
        value={bio}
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

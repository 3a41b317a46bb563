import {
  describeBirthDate,
  MIN_AGE,
  MIN_PASSWORD_LENGTH,
  parseBirthDate,
  typedSignUpSchema,
  type Year,
} from '@carpool/core';
import {Platform, type TextInputProps} from 'react-native';
import {useSignUpMutation} from '../../api/accounts';
import {TextField, useUnsavedGuard} from '../../components';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {yearOptions} from '../../components/person/facts';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {AuthScreen} from './AuthScreen';
import {EmailField} from './EmailField';
import {TermsLine} from './TermsLine';
import {useCampuses} from './useCampuses';
import {useNext} from './useNext';
import {useFieldFocus} from '../../hooks/useFieldFocus';

const TYPED_FIELDS = ['email', 'password', 'name', 'dob'] as const;

const BLANK = {
  email: '',
  password: '',
  name: '',
  dob: '',
  year: undefined as Year | undefined,
  schoolId: undefined as string | undefined,
};

// Browsers have their own name for this, which React Native's types don't list.
const BIRTHDAY = (
  Platform.OS === 'web' ? 'bday' : 'birthdate-full'
) as TextInputProps['autoComplete'];

export function SignUpScreen({navigation}: ScreenProps<'SignUp'>) {
  const form = useForm(typedSignUpSchema, BLANK);
  const guard = useUnsavedGuard(form.dirty);
  const next = useNext();
  const [signUp] = useSignUpMutation();
  const {campuses, refusal, lookUp} = useCampuses(form.values.email);
  const birthDay = parseBirthDate(form.values.dob).day;

  const {submit, keyboard} = useFieldFocus(TYPED_FIELDS, form.errors, () => {
    lookUp();
    return form.submit(async body => {
      await signUp({...body, next}).unwrap();
      guard.allowLeaving();
      // The form stays beneath, so that going back can mend a mistyped address.
      navigation.navigate('CheckInbox', {email: body.email});
    });
  });

  function changeEmail(email: string) {
    form.set('email', email);
    form.set('schoolId', undefined);
  }

  return (
    <AuthScreen title={t('auth.signUp.title')} intro={t('auth.signUp.intro')}>
      <EmailField
        value={form.values.email}
        onChangeText={changeEmail}
        onBlur={lookUp}
        error={form.errors.email ?? refusal}
        hint={campuses.length === 1 ? campuses[0]?.name : t('auth.signUp.emailHint')}
        {...keyboard('email')}
      />
      {(campuses.length > 1 || Boolean(form.errors.schoolId)) && (
        <ChoiceField
          label={t('auth.signUp.campus')}
          options={campuses.map(({id, name}) => ({value: id, label: name}))}
          {...form.control('schoolId')}
        />
      )}
      <TextField
        password
        label={t('auth.password')}
        hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        {...form.field('password')}
        {...keyboard('password')}
      />
      <TextField
        label={t('auth.signUp.name')}
        hint={t('auth.signUp.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('name')}
        {...keyboard('name')}
      />
      <ChoiceField
        label={t('auth.signUp.year')}
        options={yearOptions()}
        {...form.control('year')}
      />
      <TextField
        label={t('auth.signUp.dob')}
        placeholder={t('auth.signUp.dobFormat')}
        hint={birthDay ? describeBirthDate(birthDay) : t('auth.signUp.dobHint', {age: MIN_AGE})}
        keyboardType="numbers-and-punctuation"
        autoComplete={BIRTHDAY}
        autoCorrect={false}
        {...form.field('dob')}
        {...keyboard('dob')}
      />
      <SubmitButton form={form} label={t('auth.toSignUp')} onPress={submit} />
      <TermsLine lead={t('auth.signUp.legal')} />
      {guard.dialog}
    </AuthScreen>
  );
}

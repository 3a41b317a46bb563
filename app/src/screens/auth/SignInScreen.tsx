import {signInSchema, type SignIn} from '@carpool/core';
import {toApiError} from '../../api';
import {useSignInMutation} from '../../api/accounts';
import {Button, Stack, TextField} from '../../components';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {signedIn} from '../../api/session';
import {useAppDispatch} from '../../store';
import {AuthScreen} from './AuthScreen';
import {EmailField} from './EmailField';
import {useNext} from './useNext';
import {useFieldFocus} from '../../hooks/useFieldFocus';

const FIELDS = ['email', 'password'] as const;

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const form = useForm(signInSchema, {email: '', password: ''});
  const next = useNext();
  const [signIn] = useSignInMutation();
  const {submit, keyboard} = useFieldFocus(FIELDS, form.errors, () => form.submit(enter));

  async function enter(body: SignIn) {
    const {data, error} = await signIn({...body, next});
    if (data) return dispatch(signedIn(data));
    if (toApiError(error).code !== 'email_unverified') throw error;
    navigation.navigate('CheckInbox', {email: body.email});
  }

  return (
    <AuthScreen title={t('auth.signIn.title')} intro={t('auth.signIn.intro')}>
      <EmailField {...form.field('email')} {...keyboard('email')} />
      <TextField
        password
        label={t('auth.password')}
        autoComplete="current-password"
        {...form.field('password')}
        {...keyboard('password')}
      />
      <SubmitButton form={form} label={t('auth.toSignIn')} onPress={submit} />
      <Stack gap="none">
        <Button
          variant="text"
          label={t('auth.signIn.forgot')}
          onPress={() =>
            navigation.navigate(
              'ForgotPassword',
              form.values.email ? {email: form.values.email} : undefined,
            )
          }
        />
        <Button
          variant="text"
          label={t('auth.signIn.newHere')}
          onPress={() => navigation.popTo('SignUp')}
        />
      </Stack>
    </AuthScreen>
  );
}

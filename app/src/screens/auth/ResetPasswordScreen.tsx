import {MIN_PASSWORD_LENGTH, passwordResetSchema} from '@carpool/core';
import {useResetPasswordMutation} from '../../api/accounts';
import {showToast, TextField} from '../../components';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {signOut} from '../../api/session';
import {useAppDispatch} from '../../store';
import {AuthScreen} from './AuthScreen';
import {DeadLink} from './DeadLink';
import {useIsSignedIn} from './useIsSignedIn';

const formSchema = passwordResetSchema.omit({token: true});

export function ResetPasswordScreen({route, navigation}: ScreenProps<'ResetPassword'>) {
  const token = route.params?.token;
  const dispatch = useAppDispatch();
  const wasSignedIn = useIsSignedIn();
  const form = useForm(formSchema, {password: ''});
  const [resetPassword] = useResetPasswordMutation();
  const submit = () =>
    form.submit(async ({password}) => {
      await resetPassword({token, password}).unwrap();
      if (wasSignedIn) await dispatch(signOut());
      else navigation.reset({index: 1, routes: [{name: 'Welcome'}, {name: 'SignIn'}]});
      showToast(t('auth.reset.done'));
    });

  if (!token || form.errors.token) {
    return (
      <DeadLink
        help={t('auth.reset.deadHelp')}
        label={t('auth.reset.askAgain')}
        screen="ForgotPassword"
      />
    );
  }
  return (
    <AuthScreen title={t('auth.reset.title')} intro={t('auth.reset.intro')}>
      <TextField
        password
        label={t('auth.reset.password')}
        hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <SubmitButton form={form} label={t('auth.reset.submit')} onPress={submit} />
    </AuthScreen>
  );
}

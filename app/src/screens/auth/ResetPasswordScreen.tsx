import {MIN_PASSWORD_LENGTH, passwordResetSchema} from '@carpool/core';
import {useResetPasswordMutation} from '../../api/accounts';
import {showToast, TextField} from '../../components';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation, type ScreenProps} from '../../routes';
import {signOut} from '../../api/session';
import {useAppDispatch, useAppSelector} from '../../store';
import {AuthScreen} from './AuthScreen';
import {DeadLink} from './DeadLink';
import {LinkGate, type LiveLink} from './LinkGate';

const formSchema = passwordResetSchema.omit({token: true});

export function ResetPasswordScreen({route}: ScreenProps<'ResetPassword'>) {
  return (
    <LinkGate kind="reset" token={route.params?.token}>
      {link => <ResetForm {...link} />}
    </LinkGate>
  );
}

function ResetForm({token, email}: LiveLink) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const signedInAs = useAppSelector(state => state.session.user?.email);
  const form = useForm(formSchema, {password: ''});
  const [resetPassword] = useResetPasswordMutation();
  const submit = () =>
    form.submit(async ({password}) => {
      await resetPassword({token, password}).unwrap();
      if (signedInAs && signedInAs !== email) {
        navigation.popToTop();
        return showToast(t('auth.reset.doneForOther', {email}));
      }
      if (signedInAs) await dispatch(signOut());
      else navigation.reset({index: 1, routes: [{name: 'Welcome'}, {name: 'SignIn'}]});
      showToast(t('auth.reset.done'));
    });

  if (form.errors.token) return <DeadLink kind="reset" />;
  return (
    <AuthScreen title={t('auth.reset.title')} intro={t('auth.reset.intro', {email})}>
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

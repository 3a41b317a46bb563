import {verificationSchema} from '@carpool/core';
import {useVerifyMutation} from '../../api/accounts';
import {Button, showToast, TextField} from '../../components';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation, type ScreenProps} from '../../routes';
import {signedIn} from '../../api/session';
import {useAppDispatch} from '../../store';
import {AuthScreen} from './AuthScreen';
import {DeadLink} from './DeadLink';
import {LinkGate, type LiveLink} from './LinkGate';
import {useIsSignedIn} from './useIsSignedIn';

const formSchema = verificationSchema.omit({token: true});

export function VerifyScreen({route}: ScreenProps<'Verify'>) {
  return (
    <LinkGate kind="verify" token={route.params?.token}>
      {link => <VerifyForm {...link} />}
    </LinkGate>
  );
}

function VerifyForm({token, email}: LiveLink) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const guest = !useIsSignedIn();
  const form = useForm(formSchema, {password: ''});
  const [verify] = useVerifyMutation();
  const submit = () =>
    form.submit(async ({password}) => {
      await dispatch(signedIn(await verify({token, password}).unwrap()));
      showToast(t('auth.verify.done'));
    });

  if (form.errors.token) return <DeadLink kind="verify" />;
  return (
    <AuthScreen title={t('auth.verify.title')} intro={t('auth.verify.intro', {email})}>
      <TextField
        password
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <SubmitButton form={form} label={t('auth.verify.submit')} onPress={submit} />
      {guest && (
        <Button
          variant="text"
          label={t('auth.verify.signUpAgain')}
          onPress={() => navigation.popTo('SignUp')}
        />
      )}
    </AuthScreen>
  );
}

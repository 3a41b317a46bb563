import {addressSchema} from '@carpool/core';
import {useState} from 'react';
import {useResetPasswordMutation} from '../../api/accounts';
import {SubmitButton} from '../../components/forms/SubmitButton';
import {useForm} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {AuthScreen} from './AuthScreen';
import {EmailField} from './EmailField';
import {InboxPrompt} from './InboxPrompt';
import {useNext} from './useNext';

export function ForgotPasswordScreen({route}: ScreenProps<'ForgotPassword'>) {
  const form = useForm(addressSchema, {email: route.params?.email ?? ''});
  const next = useNext();
  const [askForLink, asking] = useResetPasswordMutation();
  const [sentTo, setSentTo] = useState<string>();
  const submit = () =>
    form.submit(async body => {
      await askForLink({...body, next}).unwrap();
      setSentTo(body.email);
    });

  if (sentTo) {
    return (
      <InboxPrompt
        email={sentTo}
        message={t('auth.inbox.reset')}
        signInLabel={t('auth.inbox.backToSignIn')}
        resend={() => askForLink({email: sentTo, next})}
        resending={asking}
        onBack={() => setSentTo(undefined)}
      />
    );
  }
  return (
    <AuthScreen title={t('auth.forgot.title')} intro={t('auth.forgot.intro')}>
      <EmailField enterKeyHint="send" onSubmitEditing={submit} {...form.field('email')} />
      <SubmitButton form={form} label={t('auth.forgot.submit')} onPress={submit} />
    </AuthScreen>
  );
}

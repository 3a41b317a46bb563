import {toApiError} from '../../api';
import {Banner, Button, EmptyState, Footnote, Row, Screen, showToast, Text} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {useIsDemo} from './useIsDemo';

interface Props {
  email: string;
  message: string;
  signInLabel: string;
  resend: () => Promise<{error?: unknown}>;
  resending: {isLoading: boolean; error?: unknown};
  onBack?: () => void;
}

/** Shown once a link has been e-mailed. */
export function InboxPrompt({email, message, signInLabel, resend, resending, onBack}: Props) {
  const navigation = useAppNavigation();
  const demo = useIsDemo();

  async function sendAgain() {
    const {error} = await resend();
    if (!error) showToast(t('auth.inbox.resent'));
  }

  return (
    <Screen title="" onBack={onBack}>
      <EmptyState icon="email-fast-outline" title={t('auth.inbox.title')} message={message}>
        {/* A long address breaks before its domain. */}
        <Row wrap accessible gap="none" justify="center" style={{maxWidth: '100%'}}>
          {email.split(/(?=@)/).map((part, index) => (
            <Text key={index} variant="subheading" color="brand" align="center">
              {part}
            </Text>
          ))}
        </Row>
        {!demo && <Footnote>{t('auth.inbox.help')}</Footnote>}
      </EmptyState>
      <Banner
        tone="danger"
        message={resending.error ? toApiError(resending.error).message : undefined}
      />
      {demo && (
        <Button
          icon="email-open-outline"
          label={t('auth.demo.openMailbox')}
          onPress={() => navigation.navigate('DemoMail')}
        />
      )}
      <Button
        variant="outline"
        label={t('auth.inbox.resend')}
        loading={resending.isLoading}
        onPress={sendAgain}
      />
      <Button variant="text" label={signInLabel} onPress={() => navigation.popTo('SignIn')} />
    </Screen>
  );
}

import {HOUR, VERIFY_LINK_LIFE} from '@carpool/core';
import {useResendLinkMutation} from '../../api/accounts';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {InboxPrompt} from './InboxPrompt';
import {useNext} from './useNext';

export function CheckInboxScreen({route}: ScreenProps<'CheckInbox'>) {
  const email = route.params?.email ?? '';
  const next = useNext();
  const [resend, resending] = useResendLinkMutation();
  return (
    <InboxPrompt
      email={email}
      message={t('auth.inbox.verify', {hours: VERIFY_LINK_LIFE / HOUR})}
      signInLabel={t('auth.inbox.verified')}
      resend={() => resend({email, next})}
      resending={resending}
    />
  );
}

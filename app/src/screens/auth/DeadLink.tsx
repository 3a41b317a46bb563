import type {MailedLink} from '@carpool/core';
import {EmptyState, Screen} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {useIsSignedIn} from './useIsSignedIn';

const WAY_ON = {verify: 'SignIn', reset: 'ForgotPassword'} as const;

export function DeadLink({kind}: Pick<MailedLink, 'kind'>) {
  const navigation = useAppNavigation();
  const wayOn = useIsSignedIn()
    ? {action: {label: t('auth.deadLink.home'), onPress: () => navigation.popToTop()}}
    : {
        message: t(`auth.deadLink.${kind}.help`),
        action: {
          label: t(`auth.deadLink.${kind}.action`),
          onPress: () => navigation.replace(WAY_ON[kind]),
        },
      };
  return (
    <Screen title="">
      <EmptyState
        icon="link-variant-off"
        tone="warning"
        title={t('auth.deadLink.title')}
        {...wayOn}
      />
    </Screen>
  );
}

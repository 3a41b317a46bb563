import {EmptyState, Screen} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {useIsSignedIn} from './useIsSignedIn';

interface Props {
  help: string;
  /** The way on for someone who is signed out. */
  label: string;
  screen: 'SignIn' | 'ForgotPassword';
}

export function DeadLink({help, label, screen}: Props) {
  const navigation = useAppNavigation();
  const wayOn = useIsSignedIn()
    ? {action: {label: t('auth.deadLink.home'), onPress: () => navigation.popToTop()}}
    : {message: help, action: {label, onPress: () => navigation.replace(screen)}};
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

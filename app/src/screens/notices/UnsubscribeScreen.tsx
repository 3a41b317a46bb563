import {unsubscribeSchema} from '@carpool/core';
import {toApiError} from '../../api/errors';
import {useUnsubscribeMutation} from '../../api/mail';
import {Banner, EmptyState, Screen} from '../../components';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';

/** Opened from a mail, signed in or not. It waits for a tap, since mail scanners open links too. */
export function UnsubscribeScreen({route, navigation}: ScreenProps<'Unsubscribe'>) {
  const {data: link} = unsubscribeSchema.safeParse(route.params);
  const [unsubscribe, {isSuccess, isLoading, error, originalArgs}] = useUnsubscribeMutation();
  // Another mail's link can arrive while this screen is open.
  const isTried = originalArgs?.key === link?.key;
  const failure = isTried && error ? toApiError(error) : undefined;
  const home = {label: t('mail.unsubscribe.home'), onPress: () => navigation.popToTop()};

  return (
    <Screen title="">
      {!link || failure?.code === 'bad_link' ? (
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('mail.unsubscribe.brokenTitle')}
          message={t('mail.unsubscribe.brokenMessage')}
          action={home}
        />
      ) : isTried && isSuccess ? (
        <EmptyState
          icon="check"
          tone="success"
          title={t('mail.unsubscribe.done')}
          message={t('mail.unsubscribe.undo')}
          action={home}
        />
      ) : (
        <EmptyState
          icon="email-outline"
          title={t(`mail.kinds.${link.kind}.question`)}
          message={t('mail.always')}
          action={{
            label: t('mail.unsubscribe.action'),
            loading: isLoading,
            onPress: () => void unsubscribe(link),
          }}>
          {failure && <Banner announced tone="danger" message={failure.message} />}
        </EmptyState>
      )}
    </Screen>
  );
}

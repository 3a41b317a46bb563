import type {Alert} from '@carpool/core';
import {toApiError} from '../../../api';
import {useGetAlertsQuery, useRemoveAlertMutation} from '../../../api/alerts';
import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Row,
  Screen,
  showToast,
  Stack,
  Text,
} from '../../../components';
import {formatDays} from '../../../format/days';
import {formatCalendarDay, routeLabel, spoken} from '../../../format/time';
import {useRedrawAtMidnight} from '../../../hooks';
import {t} from '../../../i18n';
import type {ScreenProps} from '../../../routes';
import {shareAppLink} from '../../trip/shareAppLink';
import {AlertRow} from './AlertRow';
import {describeAlert} from './describeAlert';

export function WantedRidesScreen({navigation}: ScreenProps<'WantedRides'>) {
  useRedrawAtMidnight();
  const query = useGetAlertsQuery();
  return (
    <Screen title={t('alerts.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {alerts =>
          alerts.length > 0 ? (
            <Stack>
              <Text color="muted">{t('alerts.about')}</Text>
              {alerts.map(alert => (
                <AlertCard key={alert.id} alert={alert} />
              ))}
            </Stack>
          ) : (
            <EmptyState
              icon="binoculars"
              title={t('alerts.none')}
              message={t('alerts.noneHelp')}
              action={{
                label: t('find.title'),
                onPress: () => navigation.popTo('Tabs', {screen: 'Find'}),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

/** The link opens Drive, filled in. It names the alert, so that its preview knows when that has ended. */
function share({id: alertId, origin, dest, ...days}: Alert) {
  const route = routeLabel(origin, dest);
  // It may be read on another day.
  const message = t('alerts.shareMessage', {route, days: formatDays(days, formatCalendarDay)});
  const [from, to] = [origin, dest].map(({id}) => encodeURIComponent(id));
  return shareAppLink(
    message,
    `drive?origin=${from}&dest=${to}&date=${days.date}&alert=${alertId}`,
  );
}

function AlertCard({alert}: {alert: Alert}) {
  const [removeAlert, {isLoading, isSuccess}] = useRemoveAlertMutation();
  const search = spoken(describeAlert(alert));

  async function remove() {
    const {error} = await removeAlert(alert.id);
    if (error) showToast(toApiError(error).message, 'error');
    else showToast(t('alerts.removed'), 'success');
  }

  return (
    <Card gap="xs">
      <AlertRow alert={alert} />
      <Row wrap justify="space-between">
        <Button
          compact
          variant="quiet"
          icon="share-variant-outline"
          label={t('alerts.askFriends')}
          accessibilityLabel={t('alerts.share', {search})}
          onPress={() => share(alert)}
        />
        <Button
          compact
          variant="danger-text"
          label={t('alerts.removeShort')}
          accessibilityLabel={t('alerts.remove', {search})}
          loading={isLoading}
          disabled={isSuccess}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}

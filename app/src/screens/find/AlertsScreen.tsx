import type {Alert} from '@carpool/core';
import {toApiError} from '../../api';
import {useGetAlertsQuery, useRemoveAlertMutation} from '../../api/alerts';
import {
  Card,
  EmptyState,
  IconButton,
  IconDisc,
  QueryState,
  Row,
  Screen,
  showToast,
  Stack,
  Text,
  Titled,
} from '../../components';
import {routeLabel, spoken} from '../../format/time';
import {useRedrawAtMidnight} from '../../hooks';
import {t} from '../../i18n';
import type {ScreenProps} from '../../routes';
import {dayAndSeats, describeSearch} from './search';

export function AlertsScreen({navigation}: ScreenProps<'Alerts'>) {
  useRedrawAtMidnight();
  const query = useGetAlertsQuery();
  return (
    <Screen title={t('find.alerts.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {alerts =>
          alerts.length > 0 ? (
            <Stack>
              <Text color="muted">{t('find.alerts.about')}</Text>
              {alerts.map(alert => (
                <AlertCard key={alert.id} alert={alert} />
              ))}
            </Stack>
          ) : (
            <EmptyState
              icon="bell-outline"
              title={t('find.alerts.none')}
              message={t('find.alerts.noneHelp')}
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

function AlertCard({alert}: {alert: Alert}) {
  const [removeAlert, {isLoading, isSuccess}] = useRemoveAlertMutation();

  async function remove() {
    const {error} = await removeAlert(alert.id);
    if (error) showToast(toApiError(error).message, 'error');
    else showToast(t('find.alerts.removed'), 'success');
  }

  return (
    <Card>
      <Row gap="md">
        <IconDisc name="bell-ring-outline" tone="info" />
        <Titled
          variant="name"
          title={routeLabel(alert.origin, alert.dest)}
          detail={dayAndSeats(alert)}
        />
        <IconButton
          icon="trash-can-outline"
          color="dangerText"
          label={t('find.alerts.remove', {search: spoken(describeSearch(alert))})}
          disabled={isLoading || isSuccess}
          onPress={remove}
        />
      </Row>
    </Card>
  );
}

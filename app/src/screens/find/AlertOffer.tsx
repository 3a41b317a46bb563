import {toApiError} from '../../api';
import {useAddAlertMutation, useGetAlertsQuery} from '../../api/alerts';
import {Banner, Button, Card, showToast, Text} from '../../components';
import {useHaptics} from '../../hooks';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {toWantedRide, type Search} from './search';

export function AlertOffer({search, prominent}: {search: Search; prominent?: boolean}) {
  const navigation = useAppNavigation();
  const haptic = useHaptics();
  const alerts = useGetAlertsQuery();
  const [addAlert, {isLoading, isSuccess}] = useAddAlertMutation();
  const covered = alerts.data?.some(
    ({origin, dest, date, seats}) =>
      origin.id === search.origin.id &&
      dest.id === search.dest.id &&
      date === search.date &&
      seats <= search.seats,
  );

  async function add() {
    const {error} = await addAlert(toWantedRide(search));
    if (error) showToast(toApiError(error).message, 'error');
    else haptic('success');
  }

  if (covered) {
    return (
      <Banner
        tone="success"
        icon="bell-check-outline"
        title={t('find.alerts.on')}
        message={t('find.alerts.onHelp')}
        action={{label: t('find.alerts.manage'), onPress: () => navigation.navigate('Alerts')}}
      />
    );
  }
  return (
    <Card tone="brand">
      <Text align="center">{t('find.alerts.pitch')}</Text>
      <Button
        compact={!prominent}
        variant={prominent ? 'primary' : 'outline'}
        icon="bell-plus-outline"
        label={t('find.alerts.add')}
        loading={isLoading || (isSuccess && alerts.isFetching)}
        onPress={add}
      />
    </Card>
  );
}

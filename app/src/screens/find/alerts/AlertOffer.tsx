import type {Alert} from '@carpool/core';
import {useState} from 'react';
import {useGetAlertsQuery} from '../../../api/alerts';
import {Banner, Button, Card, Text} from '../../../components';
import {t} from '../../../i18n';
import {useAppNavigation} from '../../../routes';
import type {Filters, Search} from '../search';
import {AlertSheet} from './AlertSheet';

interface Props {
  search: Search;
  filters: Filters;
  prominent?: boolean;
}

/** The alert would tell of every ride that this search lists. */
const covers = (alert: Alert, {origin, dest, date, seats}: Search, filters: Filters) =>
  alert.origin.id === origin.id &&
  alert.dest.id === dest.id &&
  alert.date <= date &&
  date <= alert.lastDate &&
  alert.seats <= seats &&
  Object.entries(alert.filters).every(([name, value]) => filters[name as keyof Filters] === value);

export function AlertOffer({search, filters, prominent}: Props) {
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);
  const covered = useGetAlertsQuery().data?.some(alert => covers(alert, search, filters));
  return (
    <>
      {covered ? (
        <Banner
          tone="success"
          icon="binoculars"
          title={t('alerts.on')}
          message={t('alerts.onHelp')}
          action={{label: t('alerts.manage'), onPress: () => navigation.navigate('WantedRides')}}
        />
      ) : (
        <Card tone="brand">
          <Text align="center">{t('alerts.pitch')}</Text>
          <Button
            compact={!prominent}
            variant={prominent ? 'primary' : 'outline'}
            icon="binoculars"
            label={t('alerts.add')}
            onPress={() => setAsking(true)}
          />
        </Card>
      )}
      {asking && <AlertSheet search={search} filters={filters} onClose={() => setAsking(false)} />}
    </>
  );
}

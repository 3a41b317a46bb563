import type {Alert} from '@carpool/core';
import type {ReactNode} from 'react';
import {DiscRow} from '../../../components/lists/DiscRow';
import {formatDays} from '../../../format/days';
import {routeLabel, spoken} from '../../../format/time';
import {useOpenSearch} from '../../../hooks/useOpenSearch';
import {t} from '../../../i18n';
import {describeAlert, describeNeeds} from './describeAlert';

/** A tap runs the alert's search. */
export function AlertRow({alert, trailing}: {alert: Alert; trailing?: ReactNode}) {
  const openSearch = useOpenSearch();
  const {origin, dest, date, seats, filters} = alert;
  return (
    <DiscRow
      icon="binoculars"
      tone="info"
      title={routeLabel(origin, dest)}
      detail={`${formatDays(alert)} · ${describeNeeds(alert)}`}
      label={t('alerts.search', {search: spoken(describeAlert(alert))})}
      trailing={trailing}
      onPress={() => openSearch({origin, dest, date, seats, filters})}
    />
  );
}

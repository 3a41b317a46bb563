import {View} from 'react-native';
import {useGetAlertsQuery} from '../../../api/alerts';
import {Button, Icon} from '../../../components';
import {Section} from '../../../components/basics/Section';
import {t} from '../../../i18n';
import {useAppNavigation} from '../../../routes';
import {AlertRow} from './AlertRow';

const SHOWN = 2;

export function WantedSection() {
  const navigation = useAppNavigation();
  const alerts = useGetAlertsQuery().data;
  if (!alerts?.length) return null;
  return (
    <Section title={t('alerts.title')} gap="xs">
      <View>
        {alerts.slice(0, SHOWN).map(alert => (
          <AlertRow
            key={alert.id}
            alert={alert}
            trailing={<Icon name="chevron-right" color="muted" />}
          />
        ))}
      </View>
      <Button
        compact
        variant="quiet"
        label={t('alerts.manageAll', {count: alerts.length})}
        onPress={() => navigation.navigate('WantedRides')}
      />
    </Section>
  );
}

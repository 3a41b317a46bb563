import {useGetAlertsQuery} from '../../api/alerts';
import {Chip, Row, Text} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';
import {NoticeBell} from '../notices/NoticeBell';

export function Heading() {
  const navigation = useAppNavigation();
  const alerts = useGetAlertsQuery().data?.length;
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text role="heading" aria-level={1} variant="hero">
        {t('find.title')}
      </Text>
      <Row gap="xs">
        <Chip
          label={t('find.alerts.title')}
          count={alerts || undefined}
          onPress={() => navigation.navigate('Alerts')}
        />
        <NoticeBell />
      </Row>
    </Row>
  );
}

import {Row, Text} from '../../components';
import {t} from '../../i18n';
import {NoticeBell} from '../notices/NoticeBell';

export function Title() {
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text role="heading" aria-level={1} variant="hero">
        {t('find.title')}
      </Text>
      <NoticeBell />
    </Row>
  );
}

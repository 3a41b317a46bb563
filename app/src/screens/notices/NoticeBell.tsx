import {IconButton} from '../../components';
import {useUnread} from '../../hooks/useUnread';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes/params';

export function NoticeBell() {
  const navigation = useAppNavigation();
  const count = useUnread().notices;
  return (
    <IconButton
      icon="bell-outline"
      dot={count > 0}
      label={count > 0 ? t('notices.bellUnread', {count}) : t('notices.title')}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}

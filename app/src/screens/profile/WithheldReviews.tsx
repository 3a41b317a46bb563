import {Banner} from '../../components';
import {t} from '../../i18n';
import {useAppNavigation} from '../../routes';

/** Tells a student why their profile counts more ratings than it shows. */
export function WithheldReviews({count}: {count: number}) {
  const navigation = useAppNavigation();
  if (!count) return null;
  return (
    <Banner
      tone="info"
      icon="eye-off-outline"
      title={t('profile.person.withheld', {count})}
      message={t('profile.person.withheldHelp')}
      action={{
        label: t('profile.person.rateBack'),
        onPress: () => navigation.popTo('Tabs', {screen: 'Trips'}),
      }}
    />
  );
}

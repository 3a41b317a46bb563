import {useState} from 'react';
import {useGetMeQuery} from '../../api/me';
import {Card, ConfirmDialog, MenuRow, Screen} from '../../components';
import {SupportRow} from '../../components/lists/SupportRow';
import {TagList} from '../../components/person/FactList';
import {personTags} from '../../components/person/facts';
import {useMe, useRefetchOnFocus} from '../../hooks';
import {t} from '../../i18n';
import type {TabProps} from '../../routes/params';
import {signOut} from '../../api/session';
import {useAppDispatch} from '../../store';
import {ProfileHeader} from './ProfileHeader';

const SETTINGS = [
  {screen: 'Payouts', text: 'payouts', icon: 'wallet-outline'},
  {screen: 'PayoutSettings', text: 'payoutSettings', icon: 'bank-outline'},
  {screen: 'WantedRides', text: 'alerts', icon: 'binoculars'},
  {screen: 'Notices', text: 'notices', icon: 'bell-outline'},
  {screen: 'MailSettings', text: 'mail', icon: 'email-outline'},
  {screen: 'Blocked', text: 'blocked', icon: 'account-cancel-outline'},
  {screen: 'Terms', text: 'terms', icon: 'file-document-outline'},
] as const;

export function ProfileScreen({navigation}: TabProps<'Profile'>) {
  const me = useMe();
  const dispatch = useAppDispatch();
  const query = useGetMeQuery();
  const [signingOut, setSigningOut] = useState(false);
  useRefetchOnFocus(query);

  return (
    <Screen title={t('profile.person.title')} onRefresh={query.refetch}>
      <ProfileHeader person={me}>
        <TagList centered tags={personTags(me)} />
      </ProfileHeader>
      <Card padded={false}>
        <MenuRow
          icon="pencil-outline"
          label={t('profile.menu.edit')}
          detail={me.photoUrl ? undefined : t('profile.menu.addPhoto')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <MenuRow
          icon="star-outline"
          label={t('profile.menu.reviews')}
          onPress={() => navigation.navigate('Person', {userId: me.id})}
        />
      </Card>
      <Card padded={false}>
        {SETTINGS.map(({screen, text, icon}) => (
          <MenuRow
            key={screen}
            icon={icon}
            label={t(`profile.menu.${text}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        <SupportRow />
      </Card>
      <Card padded={false}>
        <MenuRow
          icon="logout"
          label={t('profile.menu.signOut')}
          onPress={() => setSigningOut(true)}
        />
        <MenuRow
          danger
          icon="trash-can-outline"
          label={t('profile.menu.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <ConfirmDialog
        visible={signingOut}
        icon="logout"
        title={t('profile.menu.signOutTitle')}
        message={t('profile.menu.signOutMessage')}
        confirmLabel={t('profile.menu.signOut')}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setSigningOut(false)}
      />
    </Screen>
  );
}

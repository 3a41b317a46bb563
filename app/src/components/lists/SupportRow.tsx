import {Linking} from 'react-native';
import {useGetHealthQuery} from '../../api/health';
import {copyText} from '../../device/clipboard';
import {t} from '../../i18n';
import {showToast} from '../feedback/Toast';
import {MenuRow} from './MenuRow';

async function writeTo(address: string) {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    // This phone has no mail app.
    await copyText(address);
    showToast(t('profile.menu.supportCopied'));
  }
}

/** The operator's address, once the server has given it. */
export function SupportRow({inset}: {inset?: boolean}) {
  const {data} = useGetHealthQuery(undefined, {refetchOnMountOrArgChange: false});
  const address = data?.supportEmail;
  if (!address) return null;
  return (
    <MenuRow
      icon="email-outline"
      label={t('profile.menu.support')}
      detail={address}
      inset={inset}
      onPress={() => void writeTo(address)}
    />
  );
}

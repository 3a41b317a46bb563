import {showToast} from '../../components';
import {settings} from '../../device/settings';
import {shareLink} from '../../device/share';
import {t} from '../../i18n';

/** Offers a link to a screen, such as `trips/<id>`, through the share sheet or the clipboard. */
export async function shareAppLink(message: string, path: string) {
  try {
    const result = await shareLink({message, url: `${settings.webAppUrl}/${path}`});
    if (result === 'copied') showToast(t('trip.share.copied'), 'success');
  } catch {
    showToast(t('trip.share.failed'), 'error');
  }
}

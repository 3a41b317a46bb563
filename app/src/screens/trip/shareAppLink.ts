import {showToast} from '../../components';
import {settings} from '../../device/settings';
import {shareLink} from '../../device/share';
import type {SharedLink} from '../../device/types';
import {t} from '../../i18n';

/** Offers text through the share sheet, or else the clipboard, which `copied` then says. */
export async function shareOrCopy(link: SharedLink, copied: string) {
  try {
    if ((await shareLink(link)) === 'copied') showToast(copied);
  } catch {
    showToast(t('trip.share.failed'), 'error');
  }
}

/** Offers a link to a screen, such as `trips/<id>`. */
export const shareAppLink = (message: string, path: string) =>
  shareOrCopy({message, url: `${settings.webAppUrl}/${path}`}, t('trip.share.copied'));

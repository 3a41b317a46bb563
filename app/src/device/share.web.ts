import {copyText} from './clipboard';
import type {SharedLink, ShareResult} from './types';

export async function shareLink({message, url}: SharedLink): Promise<ShareResult> {
  if (!navigator.share) {
    await copyText([message, url].filter(Boolean).join('\n'));
    return 'copied';
  }
  try {
    await navigator.share({text: message, url});
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}

import {Platform, Share} from 'react-native';
import type {SharedLink, ShareResult} from './types';

export async function shareLink({message, url}: SharedLink): Promise<ShareResult> {
  // Android ignores `url`, so there the link travels in the message.
  const content =
    Platform.OS === 'ios' ? {message, url} : {message: [message, url].filter(Boolean).join('\n')};
  const {action} = await Share.share(content);
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

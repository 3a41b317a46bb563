import {Children} from 'react';
import {Text, type TextProps} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';

export const speaksAtOnce = (role: TextProps['role']) => role === 'alert' || role === 'status';

/** Text with `aria-live`. It is spoken when it changes; an alert or a status, also as it appears. */
export function LiveText(props: TextProps) {
  const words = Children.toArray(props.children).filter(child => typeof child !== 'object');
  useAnnouncement(words.join(''), {changesOnly: !speaksAtOnce(props.role)});
  return <Text {...props} />;
}

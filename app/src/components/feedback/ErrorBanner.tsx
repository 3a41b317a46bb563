import type {ApiError} from '../../api';
import {t} from '../../i18n';
import {openPath} from '../../routes/linking';
import {Banner} from './Banner';

interface Props {
  error?: Partial<Pick<ApiError, 'message' | 'path'>>;
  /** Closes the sheet that holds it. */
  onLeave?: () => void;
}

/** A refusal, with a way to open the ride that it names. */
export function ErrorBanner({error: {message, path} = {}, onLeave}: Props) {
  function open() {
    onLeave?.();
    openPath(`/${path}`);
  }
  const action = path ? {label: t('common.openRide'), onPress: open} : undefined;
  return <Banner tone="danger" message={message} action={action} />;
}

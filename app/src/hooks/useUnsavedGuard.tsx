import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {ConfirmDialog} from '../components/ConfirmDialog';
import {t} from '../i18n';

/** Asks before leaving a screen with typed text. Render `dialog`; call `allowLeaving` once saved. */
export function useUnsavedGuard(dirty: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [blocked, setBlocked] = useState<NavigationAction>();

  usePreventRemove(dirty, ({data}) =>
    allowed.current ? navigation.dispatch(data.action) : setBlocked(data.action),
  );

  const dialog = (
    <ConfirmDialog
      visible={blocked !== undefined}
      tone="danger"
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onCancel={() => setBlocked(undefined)}
      onConfirm={() => {
        setBlocked(undefined);
        if (blocked) navigation.dispatch(blocked);
      }}
    />
  );
  const allowLeaving = () => {
    allowed.current = true;
  };
  return {dialog, allowLeaving};
}

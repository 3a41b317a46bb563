import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {DiscardDialog} from './DiscardDialog';

/** Asks before leaving a screen with typed text. Render `dialog`; call `allowLeaving` once saved. */
export function useUnsavedGuard(dirty: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [blocked, setBlocked] = useState<NavigationAction>();

  usePreventRemove(dirty, ({data}) =>
    allowed.current ? navigation.dispatch(data.action) : setBlocked(data.action),
  );

  const dialog = (
    <DiscardDialog
      visible={blocked !== undefined}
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

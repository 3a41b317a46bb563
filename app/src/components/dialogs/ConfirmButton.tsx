import {useState} from 'react';
import {toApiError} from '../../api';
import {Button, type ButtonProps} from '../buttons/Button';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

interface Props extends Omit<ConfirmDialogProps, 'visible' | 'onCancel' | 'loading' | 'error'> {
  button: Omit<ButtonProps, 'onPress'>;
}

/** A button that asks first. If `onConfirm` throws, the dialog stays open and says why. */
export function ConfirmButton({button, onConfirm, ...dialog}: Props) {
  const [asking, setAsking] = useState<{loading?: boolean; error?: string}>();

  async function confirm() {
    setAsking({loading: true});
    try {
      await onConfirm();
      setAsking(undefined);
    } catch (error) {
      // She may have closed it while a lost answer was being checked.
      setAsking(open => open && {error: toApiError(error).message});
    }
  }

  return (
    <>
      <Button {...button} onPress={() => setAsking({})} />
      <ConfirmDialog
        {...dialog}
        {...asking}
        visible={asking !== undefined}
        onConfirm={confirm}
        onCancel={() => setAsking(undefined)}
      />
    </>
  );
}

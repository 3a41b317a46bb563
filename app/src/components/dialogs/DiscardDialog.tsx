import {t} from '../../i18n';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

type Props = Pick<ConfirmDialogProps, 'visible' | 'onConfirm' | 'onCancel'> &
  Partial<Pick<ConfirmDialogProps, 'icon' | 'title' | 'message'>>;

/** Asks before something typed is thrown away. */
export function DiscardDialog(props: Props) {
  return (
    <ConfirmDialog
      tone="danger"
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      {...props}
    />
  );
}

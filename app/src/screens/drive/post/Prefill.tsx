import {placeName} from '@carpool/core';
import {useEffect, useEffectEvent} from 'react';
import {toApiError} from '../../../api';
import {ConfirmDialog, showToast} from '../../../components';
import {t} from '../../../i18n';
import type {TripDraft} from '../../../store/tripDraft';
import type {Posting} from './usePosting';

export interface PrefillProps extends Pick<Posting, 'draft' | 'start'> {
  onDone: () => void;
}

interface Props extends PrefillProps {
  /** Undefined until it has loaded. */
  fresh?: Partial<TripDraft>;
  error?: unknown;
}

/** Fills the draft in, asking first if that would replace an unfinished one. */
export function Prefill({fresh, error, draft, start, onDone}: Props) {
  const unfinished = draft.dest;

  function fill() {
    if (fresh) start(fresh);
    else showToast(toApiError(error).message, 'error');
    onDone();
  }
  const fillUnasked = useEffectEvent(fill);
  const settled = fresh ? !unfinished : error !== undefined;
  useEffect(() => {
    if (settled) fillUnasked();
  }, [settled]);

  return (
    <ConfirmDialog
      visible={fresh !== undefined && unfinished !== null}
      icon="file-replace-outline"
      title={t('drive.replace.title')}
      message={t('drive.replace.message', {dest: unfinished ? placeName(unfinished) : ''})}
      confirmLabel={t('drive.replace.confirm')}
      cancelLabel={t('drive.replace.keep')}
      onConfirm={fill}
      onCancel={onDone}
    />
  );
}

import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useEffectEvent} from 'react';
import {toApiError} from '../../../api';
import {useDirectionsQuery, useTripQuery} from '../../../api/trips';
import {ConfirmDialog, showToast} from '../../../components';
import {t} from '../../../i18n';
import {draftFrom} from './draftFrom';
import type {Posting} from './usePosting';

interface Props extends Pick<Posting, 'draft' | 'start'> {
  tripId: string;
  reverse: boolean;
  onDone: () => void;
}

/** Fills the draft from an earlier trip, asking first if that would replace an unfinished one. */
export function Repost({tripId, reverse, draft, start, onDone}: Props) {
  const {currentData: trip, error} = useTripQuery(tripId);
  const route = useDirectionsQuery(trip ? {origin: trip.origin.id, dest: trip.dest.id} : skipToken);
  const ready = route.currentData !== undefined || route.isError;
  const unfinished = draft.dest;

  function fill() {
    if (trip) start(draftFrom(trip, reverse, route.currentData));
    else showToast(toApiError(error).message, 'error');
    onDone();
  }
  const fillUnasked = useEffectEvent(fill);
  const settled = ready ? !unfinished : !trip && error !== undefined;
  useEffect(() => {
    if (settled) fillUnasked();
  }, [settled]);

  return (
    <ConfirmDialog
      visible={ready && unfinished !== null}
      icon="file-replace-outline"
      title={t('drive.replace.title')}
      message={t('drive.replace.message', {dest: unfinished?.name ?? ''})}
      confirmLabel={t('drive.replace.confirm')}
      cancelLabel={t('drive.replace.keep')}
      onConfirm={fill}
      onCancel={onDone}
    />
  );
}

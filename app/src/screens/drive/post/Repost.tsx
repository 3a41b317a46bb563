import type {Trip} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useEffectEvent} from 'react';
import {toApiError} from '../../../api';
import {useDirectionsQuery, useTripQuery} from '../../../api/trips';
import {ConfirmDialog, showToast} from '../../../components';
import {t} from '../../../i18n';
import {driveQuery} from '../road/driveQuery';
import {draftFrom, roadOf} from './draftFrom';
import type {Posting} from './usePosting';

interface Props extends Pick<Posting, 'draft' | 'start'> {
  tripId: string;
  reverse: boolean;
  onDone: () => void;
}

function useRoad(trip: Trip | undefined, reverse: boolean) {
  const road = trip && roadOf(trip, reverse);
  return useDirectionsQuery(road ? driveQuery(road.origin, road.dest, road.vias) : skipToken);
}

/** Fills the draft from an earlier trip, asking first if that would replace an unfinished one. */
export function Repost({tripId, reverse, draft, start, onDone}: Props) {
  const {currentData: trip, error} = useTripQuery(tripId);
  const outbound = useRoad(trip, false);
  const planned = useRoad(trip, reverse);
  const ready = [outbound, planned].every(road => road.currentData !== undefined || road.isError);
  const unfinished = draft.dest;

  function fill() {
    if (trip) start(draftFrom(trip, reverse, outbound.currentData, planned.currentData));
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

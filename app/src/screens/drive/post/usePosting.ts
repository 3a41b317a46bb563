import type {NewTrip} from '@carpool/core';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {toApiError} from '../../../api';
import {tripsApi, usePostTripMutation} from '../../../api/trips';
import {showToast} from '../../../components';
import {useChecking, useHaptics, useMe, useOnline} from '../../../hooks';
import {t} from '../../../i18n';
import {useAppNavigation} from '../../../routes/params';
import {useAppDispatch} from '../../../store';
import {draftEdited, draftStarted, type TripDraft} from '../../../store/tripDraft';
import {firstProblem, LAST_STEP, type Problems, type TripField} from './steps';
import {useTripDraft} from './useTripDraft';

/** What stopped the last tap on Next or Publish. */
interface Refusal {
  fields: Problems;
  /** The field to scroll to. */
  at?: TripField;
  message?: string;
  path?: string;
}

const NO_REFUSAL: Refusal = {fields: {}};

export function usePosting() {
  const state = useTripDraft();
  const {draft, check} = state;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const haptic = useHaptics();
  const online = useOnline();
  const {hasPayoutAccount} = useMe();
  const [postTrip, {isLoading: publishing}] = usePostTripMutation();
  const checking = useChecking(tripsApi.endpoints.postTrip);
  const [refused, setRefused] = useState(NO_REFUSAL);
  const [askingForBank, setAskingForBank] = useState(false);

  // The draft stays as it was sent, or the trip would go live without what the form shows.
  function edit(changes: Partial<TripDraft>) {
    if (publishing) return;
    setRefused(NO_REFUSAL);
    dispatch(draftEdited(changes));
  }

  function start(fresh: Partial<TripDraft>) {
    if (publishing) return;
    setRefused(NO_REFUSAL);
    dispatch(draftStarted(fresh));
  }

  function refuse(fields: Problems, message?: string, path?: string) {
    const first = firstProblem(fields);
    haptic('error');
    setRefused(first ? {fields, at: first.field} : {fields, message, path});
    if (first) dispatch(draftEdited({step: first.step}));
    return false;
  }

  async function publish(trip: NewTrip) {
    setRefused(NO_REFUSAL);
    try {
      const posted = await postTrip(trip).unwrap();
      navigation.navigate('MyTrip', {tripId: posted.id});
      haptic('success');
      showToast(t('drive.published'), 'success');
      dispatch(draftStarted({carId: trip.carId}));
    } catch (thrown) {
      const {code, fields, message, path} = toApiError(thrown);
      if (code === 'payout_account_required') setAskingForBank(true);
      else refuse(fields, message, path);
    }
  }

  /** Goes on to the next step, or publishes from the last, if nothing so far has a problem. */
  function advance() {
    Keyboard.dismiss();
    const {problems, trip} = check();
    if ((firstProblem(problems)?.step ?? Infinity) <= draft.step) return refuse(problems);
    if (draft.step < LAST_STEP || !trip) return edit({step: draft.step + 1});
    return online && !hasPayoutAccount ? setAskingForBank(true) : publish(trip);
  }

  return {
    ...state,
    refused,
    publishing,
    checking,
    askingForBank,
    setAskingForBank,
    edit,
    start,
    advance,
  };
}

export type Posting = ReturnType<typeof usePosting>;

import {useAppSelector} from '../store';
import {beingChecked} from '../store/changes';

/** Whether a mutation's answer was lost and its outcome is being checked, also after a restart. */
export const useChecking = (endpoint: {name: string}) =>
  useAppSelector(state => beingChecked(state, endpoint.name) !== undefined);

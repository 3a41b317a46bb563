import {passesSoFar, type PlannedRide} from '../search';
import type {OpenAlert} from './alert-table';

/** Whether a planned ride may yet suit an alert. Thousands of alerts share a few sets of needs. */
export function suitedBy(ride: PlannedRide): (alert: OpenAlert) => boolean {
  const passes = passesSoFar(ride);
  const known = new Map<OpenAlert['needs'], boolean>();
  return ({needs}) => {
    let suits = known.get(needs);
    if (suits === undefined) {
      const rider = {schoolId: needs.onlySchoolId ?? ''};
      suits = needs.seats <= (ride.seatsFree ?? Infinity) && passes(needs.filters, rider);
      known.set(needs, suits);
    }
    return suits;
  };
}

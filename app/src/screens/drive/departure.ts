import {clockTimeIn, dayIn, departureProblem, instantsAt} from '@carpool/core';
import moment from 'moment-timezone';
import {serverNow} from '../../api/serverClock';
import {formatClockTime} from '../../format/time';
import {t} from '../../i18n';
import type {Departure} from '../../store/tripDraft';

/** The instant that a day and time mean in a zone, or why a trip can't leave then. */
export function readDeparture({day, time, occurrence}: Departure, timeZone: string) {
  if (!day) return {problem: t('drive.when.chooseDay')};
  const instants = instantsAt(day, time, timeZone);
  const departAt = instants.length > 1 ? instants[occurrence ?? -1] : instants[0];
  if (!departAt) {
    const why = instants.length === 0 ? 'skipped' : 'chooseRepeated';
    return {problem: t(`drive.when.${why}`, {time: formatClockTime(time)})};
  }
  const problem = departureProblem(departAt, serverNow());
  return problem ? {problem} : {departAt: departAt.toISOString()};
}

export function departureAt(instant: string, timeZone: string): Departure {
  const [day, time] = [dayIn(instant, timeZone), clockTimeIn(instant, timeZone)];
  const [first] = instantsAt(day, time, timeZone);
  return {day, time, occurrence: moment(instant).diff(first, 'minutes') > 0 ? 1 : 0};
}

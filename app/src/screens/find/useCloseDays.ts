import {addDays, type Calendar, type DayCount} from '@carpool/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useGetCalendarQuery} from '../../api/search';
import {today} from '../../format/time';
import {monthOf} from './days';
import type {Filters, Search} from './search';

const CLOSE_DAYS = {
  selectFromResult: ({currentData}: {currentData?: Calendar}) => ({
    closeDays: currentData?.closeDays,
  }),
};

/**
 * The days with close rides, in the month of the strip's first empty day and the one after. A search
 * lists only its own day's close rides, so these are asked for apart.
 */
export function useCloseDays({origin, dest, seats}: Search, filters: Filters, strip: DayCount[]) {
  const first = today(origin.timeZone);
  const empty = strip.find(({date, count}) => date >= first && count === 0);
  const month = empty && monthOf(empty.date);
  const askFor = (month?: string) =>
    month ? {origin: origin.id, dest: dest.id, seats, month, ...filters} : skipToken;
  const months = [
    useGetCalendarQuery(askFor(month), CLOSE_DAYS),
    useGetCalendarQuery(askFor(month && monthOf(addDays(`${month}-01`, 31))), CLOSE_DAYS),
  ];
  return months.flatMap(({closeDays}) => closeDays ?? []);
}

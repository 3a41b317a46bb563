import {formatDay} from './time';

/** "Fri, Feb 5", or "Fri, Feb 5 – Sun, Feb 7" */
export const formatDays = (
  {date, lastDate}: {date: string; lastDate: string},
  format: (day: string) => string = formatDay,
): string => (date === lastDate ? format(date) : `${format(date)} – ${format(lastDate)}`);

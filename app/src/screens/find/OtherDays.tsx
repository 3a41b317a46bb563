import {Card, MenuRow} from '../../components';
import {formatDay} from '../../format/time';
import {t} from '../../i18n';
import {describeDay} from './days';
import type {Search} from './search';
import type {Rides} from './useRides';

/**
 * The nearby days that have rides, then the next such day if it lies beyond them. A day without even
 * a close ride also offers the next that has one, where that comes sooner.
 */
export function otherDaysOf(search: Search, {days, nextDate, closeDays, closeRides}: Rides) {
  const offered = days
    .filter(({date, count}) => count > 0 && date !== search.date)
    .map(day => ({date: day.date, detail: describeDay(day)}));
  const close = closeDays.find(({date}) => date > search.date);
  if (close && closeRides.length === 0 && !(nextDate && nextDate <= close.date)) {
    offered.push({date: close.date, detail: t('find.empty.nextClose')});
  }
  if (nextDate && !offered.some(({date}) => date === nextDate)) {
    offered.push({date: nextDate, detail: t('find.empty.nextDay')});
  }
  return offered.sort((a, b) => a.date.localeCompare(b.date));
}

interface Props {
  search: Search;
  found: Rides;
  onPick: (date: string) => void;
}

export function OtherDays({search, found, onPick}: Props) {
  const days = otherDaysOf(search, found);
  if (days.length === 0) return null;
  return (
    <Card divided padded={false}>
      {days.map(({date, detail}) => (
        <MenuRow
          key={date}
          icon="calendar-blank-outline"
          label={formatDay(date, search.origin.timeZone)}
          detail={detail}
          onPress={() => onPick(date)}
        />
      ))}
    </Card>
  );
}

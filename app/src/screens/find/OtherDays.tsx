import {Fragment} from 'react';
import {Card, Divider, MenuRow} from '../../components';
import {formatDay} from '../../format/time';
import {t} from '../../i18n';
import {describeDay} from './days';
import type {Search} from './search';
import type {Rides} from './useRides';

/** The nearby days that have rides, then the next such day if it lies beyond them. */
export function otherDaysOf(search: Search, {days, nextDate}: Rides) {
  const nearby = days
    .filter(({date, count}) => count > 0 && date !== search.date)
    .map(day => ({date: day.date, detail: describeDay(day)}));
  return nextDate && !nearby.some(({date}) => date === nextDate)
    ? [...nearby, {date: nextDate, detail: t('find.empty.nextDay')}]
    : nearby;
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
    <Card padded={false}>
      {days.map(({date, detail}, index) => (
        <Fragment key={date}>
          {index > 0 && <Divider />}
          <MenuRow
            icon="calendar-blank-outline"
            label={formatDay(date, search.origin.timeZone)}
            detail={detail}
            onPress={() => onPick(date)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

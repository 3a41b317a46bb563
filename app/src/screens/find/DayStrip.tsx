import {addDays, formatPrice, type SearchResults} from '@carpool/core';
import {useEffect, useRef, useState} from 'react';
import {View, type ScrollView} from 'react-native';
import {Chip, ChipRow} from '../../components';
import {formatDay, today} from '../../format/time';
import {t} from '../../i18n';
import {space} from '../../theme';
import type {Search} from './search';

export type Day = SearchResults['days'][number];

interface Props {
  search: Search;
  days: Day[];
  onPick: (date: string) => void;
}

const OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

function priceLine(day: Day | undefined) {
  if (!day) return '…';
  return day.fromCents === null
    ? t('find.days.none')
    : t('find.fromPrice', {price: formatPrice(day.fromCents)});
}

/** "2 rides from $25" */
export const describeRides = (day: Day) =>
  day.count > 0 ? `${t('find.rides', {count: day.count})} ${priceLine(day)}` : priceLine(day);

export function DayStrip({search: {origin, date: chosen}, days, onPick}: Props) {
  const row = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const firstDay = today(origin.timeZone);
  const dates = OFFSETS.map(offset => addDays(chosen, offset)).filter(date => date >= firstDay);

  // Keeps the chosen day in the middle. It adds up widths, since browsers don't report moves.
  const before = dates
    .filter(date => date < chosen)
    .reduce((sum, date) => sum + (widths[date] ?? 0) + space.sm, 0);
  const x = Math.max(0, before + ((widths[chosen] ?? 0) - rowWidth) / 2);
  useEffect(() => {
    row.current?.scrollTo({x, animated: false});
  }, [x, chosen]);

  return (
    <View
      role="radiogroup"
      aria-label={t('find.days.label')}
      onLayout={({nativeEvent}) => setRowWidth(nativeEvent.layout.width)}>
      <ChipRow ref={row}>
        {dates.map(date => {
          const day = days.find(each => each.date === date);
          const label = formatDay(date, origin.timeZone);
          return (
            <Chip
              key={date}
              label={label}
              detail={priceLine(day)}
              detailColor={day?.count ? 'money' : 'muted'}
              count={day?.count || undefined}
              accessibilityLabel={day ? `${label}, ${describeRides(day)}` : label}
              selected={date === chosen}
              onLayout={({nativeEvent: {layout}}) =>
                setWidths(known => ({...known, [date]: layout.width}))
              }
              onPress={() => onPick(date)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

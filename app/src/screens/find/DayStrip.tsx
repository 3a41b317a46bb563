import {addDays} from '@carpool/core';
import {useEffect, useRef, useState} from 'react';
import {View, type ScrollView} from 'react-native';
import {Chip, ChipRow} from '../../components';
import {formatDay, today} from '../../format/time';
import {t} from '../../i18n';
import {space} from '../../theme';
import {colorOfDay, describeDay, priceLine, type Day} from './days';
import type {Search} from './search';

interface Props {
  search: Search;
  days: Day[];
  onPick: (date: string) => void;
}

const OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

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
              detail={day ? priceLine(day) : '…'}
              detailColor={colorOfDay(day)}
              count={day?.count || undefined}
              accessibilityLabel={day ? `${label}, ${describeDay(day)}` : label}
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

import {addDays} from '@carpool/core';
import {useEffect, useEffectEvent, useRef} from 'react';
import {View, type LayoutChangeEvent, type ScrollView} from 'react-native';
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
  /** Of the row, and of each day by its date. */
  const widths = useRef<Record<string, number>>({});
  const firstDay = today(origin.timeZone);
  const dates = OFFSETS.map(offset => addDays(chosen, offset)).filter(date => date >= firstDay);

  // Keeps the chosen day in the middle. It adds up widths, since browsers don't report moves.
  function centre() {
    const widthOf = (part: string) => widths.current[part] ?? 0;
    const before = dates
      .filter(date => date < chosen)
      .reduce((sum, date) => sum + widthOf(date) + space.sm, 0);
    const x = Math.max(0, before + (widthOf(chosen) - widthOf('row')) / 2);
    row.current?.scrollTo({x, animated: false});
  }
  const centreAnew = useEffectEvent(centre);
  useEffect(() => centreAnew(), [chosen, firstDay]);

  function noteWidth(part: string, {nativeEvent}: LayoutChangeEvent) {
    if (widths.current[part] === nativeEvent.layout.width) return;
    widths.current[part] = nativeEvent.layout.width;
    // Later days don't move the chosen one, and she may be scrolling through them.
    if (part === 'row' || part <= chosen) centre();
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('find.days.label')}
      onLayout={event => noteWidth('row', event)}>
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
              onLayout={event => noteWidth(date, event)}
              onPress={() => onPick(date)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

import {formatPrice} from '@carpool/core';
import {Text, Touchable} from '../../components';
import {formatCalendarDay} from '../../format/time';
import {t} from '../../i18n';
import {makeStyles, useLargeText} from '../../theme';
import {colorOfDay, describeDay, type Day} from './days';

interface Props {
  date: string;
  rides?: Day;
  selected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export const COLUMN = {width: '14.28%', minHeight: 58} as const;

/** The two short lines under a day's number. */
function linesOf({count, fromCents, hiddenByFilters, close}: Day) {
  if (fromCents !== null) return [formatPrice(fromCents), t('find.rides', {count})];
  if (hiddenByFilters) return t('find.days.hidden', {count: hiddenByFilters}).split(' ');
  return close ? [t('find.month.close'), t('find.rides', {count: close})] : [];
}

/** A cell of the month, or a whole row of it where the text is too large for seven columns. */
export function MonthDay({date, rides, selected, ...press}: Props) {
  const styles = useStyles();
  const asRow = useLargeText();
  const name = formatCalendarDay(date);
  const lines = rides ? (asRow ? [describeDay(rides)] : linesOf(rides)) : [];
  return (
    <Touchable
      {...press}
      role="radio"
      aria-checked={selected}
      label={rides ? `${name}, ${describeDay(rides)}` : name}
      style={[
        styles.day,
        asRow ? styles.row : COLUMN,
        Boolean(rides?.count) && styles.hasRides,
        selected && styles.selected,
      ]}>
      <Text variant="bodyStrong" color={selected ? 'onBrand' : 'text'} tabular>
        {asRow ? name : Number(date.slice(8))}
      </Text>
      {lines.map((line, index) => (
        <Text
          key={line}
          variant="tab"
          weight={index ? 500 : 800}
          color={selected ? 'onBrand' : index ? 'muted' : colorOfDay(rides)}>
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  day: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.card,
  },
  row: {width: '100%', paddingVertical: space.sm},
  hasRides: {backgroundColor: colors.linkTint},
  selected: {backgroundColor: colors.brand},
}));

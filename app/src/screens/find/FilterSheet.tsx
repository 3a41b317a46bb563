import {formatPrice, LUGGAGE, placeName} from '@carpool/core';
import {View} from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  Divider,
  Field,
  Row,
  Sheet,
  Stack,
  ToggleRow,
} from '../../components';
import {useMe} from '../../hooks';
import {t} from '../../i18n';
import {useLargeText} from '../../theme';
import {ArriveBy} from './ArriveBy';
import {countFilters, type Filters, type Search} from './search';
import type {Rides} from './useRides';

interface Props {
  search: Search;
  found: Pick<Rides, 'total' | 'closeRides'>;
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

const TIMES = ['morning', 'afternoon', 'evening'] as const;
const PRICES = [2000, 2500, 3000, 4000, 5000];
const RATINGS = [4, 4.5, 4.8];

/** Each change applies at once, so the button can say how many rides are left. */
export function FilterSheet({search, found, filters, onChange, onClose}: Props) {
  const {school} = useMe();
  const left = found.total === 0 ? found.closeRides.length : found.total;

  /** A chip that sets a filter, and lifts it when tapped again. */
  const choice = <Name extends keyof Filters>(name: Name, value: Filters[Name]) => {
    const selected = filters[name] === value;
    const onPress = () => onChange({...filters, [name]: selected ? undefined : value});
    return {role: 'checkbox' as const, grow: true, selected, onPress};
  };
  const toggle = (name: 'mySchool' | 'startsAtOrigin') => ({
    label: t(`find.filters.${name}`),
    value: Boolean(filters[name]),
    onChange: (on: boolean) => onChange({...filters, [name]: on || undefined}),
  });

  const Pair = useLargeText() ? Stack : Row;
  const footer = (
    <Pair>
      <Button
        variant="quiet"
        label={t('find.filters.clearAll')}
        disabled={countFilters(filters) === 0}
        onPress={() => onChange({})}
      />
      <Button
        label={left === undefined ? t('find.form.show') : t('find.filters.show', {count: left})}
        onPress={onClose}
        style={{flexGrow: 1, flexShrink: 1}}
      />
    </Pair>
  );

  return (
    <Sheet visible pinFooter title={t('find.filters.title')} onClose={onClose} footer={footer}>
      <Field label={t('find.filters.timeOfDay')}>
        <ChipRow wrap>
          {TIMES.map(time => (
            <Chip
              key={time}
              label={t(`find.filters.times.${time}.label`)}
              detail={t(`find.filters.times.${time}.detail`)}
              {...choice('timeOfDay', time)}
            />
          ))}
        </ChipRow>
      </Field>
      <View>
        <Divider />
        <ArriveBy
          dest={search.dest}
          value={filters.arriveBy}
          onChange={arriveBy => onChange({...filters, arriveBy})}
        />
        <Divider />
      </View>
      <Field label={t('find.filters.maxPrice')}>
        <ChipRow wrap>
          {PRICES.map(cents => (
            <Chip
              key={cents}
              label={formatPrice(cents)}
              accessibilityLabel={t('find.filters.upTo', {price: formatPrice(cents)})}
              {...choice('maxPriceCents', cents)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('find.filters.minRating')} hint={t('find.filters.ratingHelp')}>
        <ChipRow wrap>
          {RATINGS.map(stars => (
            <Chip
              key={stars}
              icon="star"
              label={t('find.filters.rating', {stars: stars.toFixed(1)})}
              accessibilityLabel={t('find.filters.ratedAtLeast', {stars})}
              {...choice('minRating', stars)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('find.filters.luggage')} hint={t('find.filters.luggageHelp')}>
        <ChipRow wrap>
          {LUGGAGE.map(size => (
            <Chip key={size} label={t(`find.luggage.${size}`)} {...choice('luggage', size)} />
          ))}
        </ChipRow>
      </Field>
      <View>
        <Divider />
        <ToggleRow {...toggle('mySchool')} detail={school} />
        <Divider />
        <ToggleRow
          {...toggle('startsAtOrigin')}
          detail={t('find.filters.startsAtOriginHelp', {place: placeName(search.origin)})}
        />
      </View>
    </Sheet>
  );
}

import {skipToken} from '@reduxjs/toolkit/query';
import moment from 'moment-timezone';
import {useState} from 'react';
import {View} from 'react-native';
import {useGetCalendarQuery} from '../../api/search';
import {Footnote, IconButton, RetryBanner, Row, Sheet, Text} from '../../components';
import {lastDayAfter} from '../../components/forms/DayField';
import {formatMonth} from '../../components/person/facts';
import {today} from '../../format/time';
import {t} from '../../i18n';
import {makeStyles, useLargeText} from '../../theme';
import {monthOf, withCloseRides} from './days';
import {COLUMN, MonthDay} from './MonthDay';
import type {Draft, Filters} from './search';

interface Props {
  draft: Draft;
  filters?: Filters;
  onPick: (date: string) => void;
  onClose: () => void;
}

const SIX_WEEKS = 42;

/** Sunday first. Every month gets six weeks, so that the arrows stay under a finger. */
function cellsOf(month: string) {
  const first = moment.utc(month).startOf('week');
  return Array.from({length: SIX_WEEKS}, (_, index) =>
    first.clone().add(index, 'days').format('YYYY-MM-DD'),
  );
}

/** A month of days. Once the search has both places, each day shows its rides and lowest fare. */
export function MonthSheet({draft: {origin, dest, date, seats}, filters, onPick, onClose}: Props) {
  const styles = useStyles();
  const asList = useLargeText();
  const [month, setMonth] = useState(monthOf(date));
  const first = today(origin?.timeZone);
  const last = lastDayAfter(first);
  const calendar = useGetCalendarQuery(
    origin && dest ? {origin: origin.id, dest: dest.id, seats, month, ...filters} : skipToken,
    {refetchOnMountOrArgChange: true},
  );
  const found = calendar.currentData;
  const counts = found && withCloseRides(found.days, found.closeDays);
  const hidden = counts?.reduce((sum, day) => sum + day.hiddenByFilters, 0) ?? 0;
  const turn = (by: number) => setMonth(moment.utc(month).add(by, 'months').format('YYYY-MM'));

  function cell(day: string) {
    const offered = day >= first && day <= last;
    if (monthOf(day) !== month || (asList && !offered)) {
      return !asList && <View key={day} style={styles.blank} />;
    }
    return (
      <MonthDay
        key={day}
        date={day}
        rides={offered ? counts?.find(each => each.date === day) : undefined}
        selected={day === date}
        disabled={!offered}
        onPress={() => {
          onClose();
          onPick(day);
        }}
      />
    );
  }

  return (
    <Sheet visible title={t('find.form.date')} onClose={onClose}>
      <View style={styles.wide}>
        <Row>
          <IconButton
            icon="chevron-left"
            label={t('find.month.previous')}
            disabled={month <= monthOf(first)}
            onPress={() => turn(-1)}
          />
          <Text grow aria-live="polite" variant="subheading" align="center">
            {formatMonth(month)}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('find.month.next')}
            disabled={month >= monthOf(last)}
            onPress={() => turn(1)}
          />
        </Row>
        {!asList && (
          <Row aria-hidden gap="none" style={styles.weekdays}>
            {moment.weekdaysShort().map(name => (
              <Text grow key={name} variant="label" align="center">
                {name}
              </Text>
            ))}
          </Row>
        )}
        <Row wrap role="radiogroup" aria-label={formatMonth(month)} gap="none" align="stretch">
          {cellsOf(month).map(cell)}
        </Row>
        <Footnote>
          {calendar.isFetching && !counts
            ? t('find.month.counting')
            : hidden > 0
              ? t('find.month.hidden', {count: hidden})
              : counts?.every(({count, close}) => count + close === 0)
                ? t('find.month.none')
                : counts?.some(({count, close}) => count === 0 && close > 0)
                  ? t('find.month.closeKey')
                  : counts
                    ? t('find.month.key')
                    : !calendar.isError && t('find.month.needsPlaces')}
        </Footnote>
      </View>
      {calendar.isError && !calendar.isFetching && (
        <RetryBanner message={t('find.month.failed')} onRetry={calendar.refetch} />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({space}) => ({
  // Seven targets of 44 need nearly all of a narrow phone.
  wide: {marginHorizontal: space.xs - space.lg},
  weekdays: {paddingVertical: space.xs},
  blank: COLUMN,
}));

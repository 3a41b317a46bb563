import {placeName} from '@carpool/core';
import {formatMiles} from '../../format/places';
import {isFar, useGaps} from '../../hooks/useGaps';
import {t} from '../../i18n';
import type {Gap, Gaps} from '../../store';
import {makeStyles, type} from '../../theme';
import {Stack} from '../basics/layout';
import {Text} from '../basics/Text';
import type {Leg} from './leg';

const ENDS = ['pickup', 'dropoff'] as const;

/** "6 mi from Brooklyn", or nothing where the stop is the place that was asked for. */
export const distanceLeft = (gap: Gap | undefined) =>
  gap && gap.miles > 0 && gap.stop.id !== gap.asked.id
    ? t('find.card.away', {miles: formatMiles(gap.miles), place: placeName(gap.asked)})
    : undefined;

/** "Drops you in Newark, 24 mi from Edison", for each end that is too far to be a match. */
export const farEnds = (gaps: Gaps) =>
  ENDS.flatMap(end => {
    const gap = gaps[end];
    if (!isFar(gap)) return [];
    const way = gap.stop.kind === 'town' ? 'in' : 'at';
    const stop = t(`find.close.${end}.${way}`, {stop: placeName(gap.stop)});
    return [{end, miles: formatMiles(gap.miles), sentence: `${stop}, ${distanceLeft(gap)}`}];
  });

/** What a close ride leaves to the rider, with the miles set as large as a card's price. */
export function GapNotice({gaps, explained}: {gaps: Gaps; explained?: boolean}) {
  const styles = useStyles();
  return farEnds(gaps).map(({end, miles, sentence}) => {
    const [before, after] = sentence.split(miles);
    return (
      <Stack
        key={end}
        testID="gap"
        gap="xxs"
        style={[styles.notice, explained ? styles.roomy : styles.tight]}>
        <Text
          variant={explained ? 'bodyStrong' : 'metaStrong'}
          color="warningText"
          style={styles.sentence}>
          {before}
          <Text variant="total" color="warningText">
            {miles}
          </Text>
          {after}
        </Text>
        {explained && (
          <Text variant="meta" color="text">
            {t(`find.close.${end}.help`)}
          </Text>
        )}
      </Stack>
    );
  });
}

/** The same on the screens that follow a search, for whichever stops she has chosen. */
export function LegGaps({trip, pickup, dropoff}: Leg) {
  return <GapNotice explained gaps={useGaps(trip.id, pickup.place, dropoff.place)} />;
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  notice: {backgroundColor: colors.warningTint},
  sentence: {lineHeight: type.total.lineHeight},
  tight: {paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.tag},
  roomy: {padding: space.md, borderRadius: radius.control},
}));

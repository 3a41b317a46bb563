import {placeName} from '@carpool/core';
import {formatMiles} from '../../format/places';
import {isFar, useGaps} from '../../hooks/useGaps';
import {t} from '../../i18n';
import type {Gap, Gaps} from '../../store';
import {makeStyles, useLargeText} from '../../theme';
import {Row, Stack} from '../basics/layout';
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

/** The miles that a close ride leaves to the rider, set as large as the price and under it. */
export function GapNotice({gaps, explained}: {gaps: Gaps; explained?: boolean}) {
  const styles = useStyles();
  const roomForMiles = !useLargeText();
  return farEnds(gaps).map(({end, miles, sentence}) => (
    <Row key={end} testID="gap" style={[styles.notice, explained ? styles.roomy : styles.tight]}>
      <Stack grow gap="xxs">
        <Text variant={explained ? 'bodyStrong' : 'metaStrong'} color="warningText">
          {sentence}
        </Text>
        {explained && <Text variant="meta">{t(`find.close.${end}.help`)}</Text>}
      </Stack>
      {roomForMiles && (
        <Text aria-hidden variant={explained ? 'amount' : 'total'} color="warningText">
          {miles}
        </Text>
      )}
    </Row>
  ));
}

/** The same on the screens that follow a search, for whichever stops she has chosen. */
export function LegGaps({trip, pickup, dropoff}: Leg) {
  return <GapNotice explained gaps={useGaps(trip.id, pickup.place, dropoff.place)} />;
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  notice: {backgroundColor: colors.warningTint},
  tight: {paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.tag},
  roomy: {padding: space.md, borderRadius: radius.control},
}));

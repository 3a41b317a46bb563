import {formatRating, type Average} from '@carpool/core';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import {countRatings} from './facts';

/** The average with its count. With no ratings it shows words, never a number. */
export function RatingLine({of, whenNone}: {of: Average; whenNone: string}) {
  const {ratingAvg, ratingCount} = of;
  return (
    <Row gap="xs" style={{flexShrink: 1}}>
      <Icon
        name={ratingAvg === null ? 'star-outline' : 'star'}
        size={16}
        color={ratingAvg === null ? 'muted' : 'star'}
      />
      <Text variant="metaStrong">
        {ratingAvg === null ? whenNone : formatRating(ratingAvg)}
        {ratingAvg !== null && (
          <Text variant="meta" color="muted">{` (${countRatings(ratingCount)})`}</Text>
        )}
      </Text>
    </Row>
  );
}

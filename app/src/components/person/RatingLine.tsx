import {formatRating} from '@carpool/core';
import {Icon} from '../basics/Icon';
import {Row} from '../basics/layout';
import {Text} from '../basics/Text';
import type {ShownRating} from './facts';

/** The average with its count. With no ratings it shows words, never a number. */
export function RatingLine({rating, whenNone}: {rating: ShownRating | null; whenNone: string}) {
  return (
    <Row gap="xs" style={{flexShrink: 1}}>
      <Icon name={rating ? 'star' : 'star-outline'} size={16} color={rating ? 'star' : 'muted'} />
      <Text variant="metaStrong">
        {rating ? formatRating(rating.average) : whenNone}
        {rating && <Text variant="meta">{` (${rating.basis})`}</Text>}
      </Text>
    </Row>
  );
}

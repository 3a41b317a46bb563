import {STARS, type Review} from '@carpool/core';
import {t} from '../../i18n';
import {Icon} from '../basics/Icon';
import {Row, Stack} from '../basics/layout';
import {Text} from '../basics/Text';
import {formatMonth} from './facts';
import {FoldedText} from './FoldedText';

export const countStars = (count: number) => t('profile.person.stars', {count});

function StarRow({stars}: {stars: number}) {
  return (
    <Row gap="none" accessible role="img" aria-label={countStars(stars)}>
      {STARS.map(star => (
        <Icon
          key={star}
          name={star <= stars ? 'star' : 'star-outline'}
          size={16}
          color={star <= stars ? 'star' : 'borderStrong'}
        />
      ))}
    </Row>
  );
}

/** Inside a button, give `maxLines`: a long comment is then cut off, with no button of its own. */
export function ReviewBody({review, maxLines}: {review: Review; maxLines?: number}) {
  const {stars, role, comment, reviewer, month} = review;
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <StarRow stars={stars} />
        <Text variant="caption">{t(`profile.person.as.${role}`)}</Text>
      </Row>
      {comment !== null &&
        (maxLines ? (
          <Text numberOfLines={maxLines}>{comment}</Text>
        ) : (
          <FoldedText>{comment}</FoldedText>
        ))}
      <Text variant="caption" align="left">
        {/* The marks keep a right-to-left name from reordering what follows it. */}
        {`\u200E${reviewer.firstName}\u200E · ${reviewer.school} · ${formatMonth(month)}`}
      </Text>
    </Stack>
  );
}

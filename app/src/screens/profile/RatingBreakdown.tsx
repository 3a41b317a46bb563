import type {Profile} from '@carpool/core';
import {View} from 'react-native';
import {Card, Divider, Icon, Row, Stack, Text} from '../../components';
import {countRatings, overallRating, ratingAs} from '../../components/person/facts';
import {RatingLine} from '../../components/person/RatingLine';
import {countStars} from '../../components/person/ReviewBody';
import {t} from '../../i18n';
import {makeStyles, useFontScale} from '../../theme';

const DIGIT_WIDTH = 10;

function Bar({stars, count, total}: {stars: number; count: number; total: number}) {
  const styles = useStyles();
  const digit = DIGIT_WIDTH * useFontScale();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('profile.person.spokenBar', {
        stars: countStars(stars),
        ratings: countRatings(count),
      })}>
      <Row gap="xxs">
        <Text variant="metaStrong" tabular>
          {stars}
        </Text>
        <Icon name="star" size={14} color="star" />
      </Row>
      <View style={styles.track}>
        {count > 0 && <View style={[styles.share, {width: `${(100 * count) / total}%`}]} />}
      </View>
      <Text variant="meta" align="right" tabular style={{minWidth: digit * String(total).length}}>
        {count}
      </Text>
    </Row>
  );
}

/** For a profile that has at least one rating. */
export function RatingBreakdown({profile}: {profile: Profile}) {
  const styles = useStyles();
  const averages = [
    {role: 'driver', rating: ratingAs('driver', profile)},
    {role: 'rider', rating: overallRating(profile.asRider)},
  ] as const;
  return (
    <Card>
      <Row wrap gap="md" align="flex-start">
        {averages.map(({role, rating}) => (
          <Stack key={role} accessible gap="xxs" style={styles.average}>
            <Text variant="label">{t(`profile.person.as.${role}`)}</Text>
            <RatingLine rating={rating} whenNone={t('profile.person.noRatings')} />
          </Stack>
        ))}
      </Row>
      {profile.breakdown.some(({count}) => count > 0) && (
        <>
          <Divider />
          <Stack gap="xs">
            {profile.breakdown.map(bar => (
              <Bar key={bar.stars} {...bar} total={profile.ratingCount - profile.withheldReviews} />
            ))}
          </Stack>
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  average: {flexGrow: 1, maxWidth: '100%'},
  track: {flex: 1, height: 8, borderRadius: radius.round, backgroundColor: colors.border},
  share: {minWidth: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.star},
}));

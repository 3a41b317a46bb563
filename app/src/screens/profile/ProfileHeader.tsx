import {formatRating, type Person} from '@carpool/core';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Avatar, Heading, Row, Stack, StatTile, Text} from '../../components';
import {countRatings, studyLine} from '../../components/person/facts';
import {t} from '../../i18n';
import {makeStyles, useTheme} from '../../theme';

const BANNER_HEIGHT = 110;
const AVATAR_SIZE = 90;
const RING = 4;
const ROAD = 'M-10 92C60 96 70 40 150 38S260 74 310 52S370 14 410 18';

function RoadBanner() {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.banner}>
      <Svg width="100%" height="100%" viewBox="0 0 400 110" preserveAspectRatio="xMidYMid slice">
        <Path d={ROAD} fill="none" stroke={colors.onDark} strokeOpacity={0.1} strokeWidth={26} />
        <Path
          d={ROAD}
          fill="none"
          stroke={colors.onDark}
          strokeOpacity={0.5}
          strokeWidth={2}
          strokeDasharray="10 10"
          strokeLinecap="round"
        />
        <Circle cx={284} cy={22} r={10} fill={colors.star} />
      </Svg>
    </View>
  );
}

/** The top of a profile. Children go between the name and the figures. */
export function ProfileHeader({person, children}: PropsWithChildren<{person: Person}>) {
  const styles = useStyles();
  const {ratingAvg, ratingCount} = person;
  return (
    <Stack>
      <View>
        <RoadBanner />
        <View style={styles.ring}>
          <Avatar name={person.name} photoUrl={person.photoUrl} size={AVATAR_SIZE} />
        </View>
        <Heading variant="title" weight={700} align="center">
          {person.name}
        </Heading>
        <Text color="muted" align="center">
          {studyLine(person)}
        </Text>
      </View>
      {children}
      <Row wrap align="stretch">
        <StatTile
          icon={ratingAvg === null ? 'star-outline' : 'star'}
          tone="warning"
          value={ratingAvg === null ? t('profile.person.noAverage') : formatRating(ratingAvg)}
          label={ratingAvg === null ? t('profile.person.noRatings') : countRatings(ratingCount)}
        />
        <StatTile
          icon="steering"
          tone="info"
          value={person.ridesAsDriver}
          label={t('profile.person.driven', {count: person.ridesAsDriver})}
        />
        <StatTile
          icon="seat-passenger"
          tone="success"
          value={person.ridesAsRider}
          label={t('profile.person.ridden', {count: person.ridesAsRider})}
        />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  banner: {
    height: BANNER_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.gradientStart,
  },
  ring: {
    alignSelf: 'center',
    marginTop: -(AVATAR_SIZE / 2 + RING),
    marginBottom: space.xs,
    padding: RING,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
}));

import type {Booking} from '@carpool/core';
import {Text} from '../../components';
import {useRedrawAtMidnight} from '../../hooks';
import {makeStyles} from '../../theme';
import {describeLeg} from '../../components/ride/leg';

/** Two people can share many rides, and each has its own thread. */
export function RideLine({booking}: {booking: Booking}) {
  useRedrawAtMidnight();
  const styles = useStyles();
  return (
    <Text variant="metaStrong" color="link" align="center" numberOfLines={2} style={styles.band}>
      {describeLeg(booking)}
    </Text>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  band: {paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.linkTint},
}));

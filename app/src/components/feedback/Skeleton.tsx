import {View, type DimensionValue} from 'react-native';
import {useReducedMotion} from '../../device/reducedMotion';
import {Shimmer} from './Shimmer';
import {t} from '../../i18n';
import {makeStyles, useTheme} from '../../theme';
import {Card} from '../basics/Card';
import {Row, Stack} from '../basics/layout';

export function Skeleton({width = '100%', height = 14}: {width?: DimensionValue; height?: number}) {
  const {colors, radius} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: width === height ? radius.round : radius.tag,
        backgroundColor: colors.border,
      }}
    />
  );
}

/** Stand-ins shaped like ride cards. */
export function SkeletonCards({count = 3}: {count?: number}) {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width="45%" />
            <Skeleton width={48} height={18} />
          </Row>
          <Skeleton width="70%" />
          <Skeleton width="55%" />
          <Row gap="md">
            <Skeleton width={40} height={40} />
            <Stack grow gap="sm">
              <Skeleton width="40%" />
              <Skeleton width="65%" height={10} />
            </Stack>
          </Row>
          {!still && <Shimmer from={-120} to={480} duration={1200} style={styles.shimmer} />}
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({colors}) => ({
  shimmer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 40,
    backgroundColor: colors.shimmer,
    boxShadow: `0 0 32px 32px ${colors.shimmer}`,
  },
}));

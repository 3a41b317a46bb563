import {useEffect} from 'react';
import {Animated, View, type DimensionValue} from 'react-native';
import {useReducedMotion} from '../device/reducedMotion';
import {t} from '../i18n';
import {useTheme} from '../theme';
import {Card} from './Card';
import {Row, Stack} from './layout';
import {nativeDriver, useAnimatedNumber} from './motion';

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

function Sweep() {
  const {colors} = useTheme();
  const translateX = useAnimatedNumber(-120);
  useEffect(() => {
    const loop = Animated.loop(
      Animated.timing(translateX, {toValue: 480, duration: 1200, ...nativeDriver}),
    );
    loop.start();
    return () => loop.stop();
  }, [translateX]);
  return (
    <Animated.View
      style={{
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 40,
        backgroundColor: colors.sweep,
        boxShadow: `0 0 32px 32px ${colors.sweep}`,
        transform: [{translateX}],
      }}
    />
  );
}

/** Stand-ins shaped like ride cards. */
export function SkeletonCards({count = 3}: {count?: number}) {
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
          {!still && <Sweep />}
        </Card>
      ))}
    </Stack>
  );
}

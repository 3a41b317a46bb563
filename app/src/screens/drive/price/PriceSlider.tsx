import {
  formatPrice,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  nearestLegalPrice,
  type PriceBand,
} from '@carpool/core';
import {useState} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {Row, Stack, Text} from '../../../components';
import {t} from '../../../i18n';
import {makeStyles, MIN_TARGET} from '../../../theme';

interface Props {
  cents: number;
  band?: PriceBand;
  onChange: (cents: number) => void;
  onStep: (direction: 1 | -1) => void;
}

const THUMB = 28;
const SPAN = MAX_PRICE_CENTS - MIN_PRICE_CENTS;
const percentOf = (cents: number) => `${(cents / SPAN) * 100}%` as const;

export function PriceSlider({cents, band, onChange, onStep}: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function moveTo({x}: {x: number}) {
    const pointed = MIN_PRICE_CENTS + ((x - THUMB / 2) / (width - THUMB)) * SPAN;
    onChange(nearestLegalPrice(Math.round(pointed / 100) * 100));
  }
  // Only a sideways drag is the slider's: an upright one still scrolls the page.
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: moveTo,
    onUpdate: moveTo,
  });
  const tap = useTapGesture({runOnJS: true, maxDistance: 8, onActivate: moveTo});
  const gesture = useCompetingGestures(drag, tap);

  const keys: Partial<Record<string, () => void>> = {
    ArrowLeft: () => onStep(-1),
    ArrowDown: () => onStep(-1),
    ArrowRight: () => onStep(1),
    ArrowUp: () => onStep(1),
    Home: () => onChange(MIN_PRICE_CENTS),
    End: () => onChange(MAX_PRICE_CENTS),
  };
  const keyboard = {
    onKeyDown(event: {nativeEvent: {key: string}; preventDefault(): void}) {
      const act = keys[event.nativeEvent.key];
      if (act) event.preventDefault();
      act?.();
    },
  };

  return (
    <Stack gap="none">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...keyboard}
          accessible
          tabIndex={0}
          // iOS has no trait for role="slider". Browsers and Android read this one as a slider too.
          accessibilityRole="adjustable"
          aria-label={t('drive.price.slider')}
          aria-valuemin={MIN_PRICE_CENTS}
          aria-valuemax={MAX_PRICE_CENTS}
          aria-valuenow={cents}
          aria-valuetext={formatPrice(cents)}
          accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
          onAccessibilityAction={({nativeEvent}) =>
            onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
          style={styles.touchArea}>
          <View style={styles.track}>
            {band && (
              <View
                style={[
                  styles.band,
                  {
                    left: percentOf(band.lowCents - MIN_PRICE_CENTS),
                    width: percentOf(band.highCents - band.lowCents),
                  },
                ]}
              />
            )}
            <View style={[styles.thumb, {left: percentOf(cents - MIN_PRICE_CENTS)}]} />
          </View>
        </View>
      </GestureDetector>
      <Row justify="space-between" align="flex-start">
        <Text variant="caption" style={styles.end}>
          {formatPrice(MIN_PRICE_CENTS)}
        </Text>
        {band && (
          <Text variant="caption" color="money" align="center">
            {t('drive.price.band', {
              low: formatPrice(Math.ceil(band.lowCents / 100) * 100),
              high: formatPrice(Math.floor(band.highCents / 100) * 100),
            })}
          </Text>
        )}
        <Text variant="caption" style={styles.end}>
          {formatPrice(MAX_PRICE_CENTS)}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, radius, shadow}) => ({
  touchArea: {
    height: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
    borderRadius: radius.control,
  },
  track: {
    height: 8,
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  band: {position: 'absolute', height: 8, borderRadius: 4, backgroundColor: colors.money},
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderWidth: 7,
    borderRadius: THUMB / 2,
    borderColor: colors.brand,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  end: {flexShrink: 0},
}));

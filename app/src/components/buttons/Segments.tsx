import {useState} from 'react';
import {Animated, View} from 'react-native';
import {useHaptics} from '../../hooks/useHaptics';
import {t} from '../../i18n';
import {makeStyles, useLargeText} from '../../theme';
import {UnreadDot} from '../basics/layout';
import {useSpring} from '../basics/motion';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

const INSET = 3;

interface Props<Value> {
  options: readonly {value: Value; label: string; dot?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({options, value, onChange}: Props<Value>) {
  const styles = useStyles();
  const haptic = useHaptics();
  const stacked = useLargeText();
  const [trackWidth, setTrackWidth] = useState(0);
  const position = useSpring(options.findIndex(option => option.value === value));
  const width = Math.max(trackWidth - 2 * INSET, 0) / options.length;
  return (
    <View
      role="tablist"
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, !stacked && styles.across]}>
      {!stacked && (
        <Animated.View
          style={[
            styles.thumb,
            styles.sliding,
            {width, transform: [{translateX: Animated.multiply(position, width)}]},
          ]}
        />
      )}
      {options.map(option => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={active}
            label={option.dot ? t('common.unreadTab', {tab: option.label}) : undefined}
            onPress={() => {
              haptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, stacked ? active && styles.thumb : styles.equal]}>
            <Text weight={active ? 700 : 600} color={active ? 'brand' : 'muted'} align="center">
              {option.label}
            </Text>
            {option.dot && <UnreadDot />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space, shadow}) => ({
  track: {padding: INSET, borderRadius: radius.control, backgroundColor: colors.fill},
  across: {flexDirection: 'row'},
  thumb: {borderRadius: radius.control - INSET, backgroundColor: colors.raised, boxShadow: shadow},
  sliding: {position: 'absolute', top: INSET, bottom: INSET, left: INSET},
  segment: {flexDirection: 'row', alignItems: 'center', gap: 6, padding: space.xs},
  equal: {flex: 1},
}));

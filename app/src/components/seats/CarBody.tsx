import Svg, {G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';
import {CABIN_TOP, CAR_WIDTH} from './cabin';

const SIDES = [undefined, `translate(${CAR_WIDTH} 0) scale(-1 1)`];

/** A car from above with its roof off. */
export function CarBody({length}: {length: number}) {
  const {colors} = useTheme();
  const tail = length - 2;
  const outline = {stroke: colors.borderStrong, strokeWidth: 1.5};
  return (
    <Svg aria-hidden width={CAR_WIDTH} height={length}>
      {SIDES.map((transform, side) => (
        <G key={side} transform={transform}>
          <Rect x={11} y={38} width={12} height={36} rx={5} fill={colors.borderStrong} />
          <Rect x={11} y={tail - 84} width={12} height={36} rx={5} fill={colors.borderStrong} />
          <Path d="M18 82 L5 86 Q0 88 1.5 93 Q3 97 8 96 L18 94 Z" fill={colors.fill} {...outline} />
        </G>
      ))}
      <Path
        d={`M124 2 C58 2 16 8 16 62 V${tail - 46} C16 ${tail - 6} 48 ${tail} 124 ${tail} C200 ${tail} 232 ${tail - 6} 232 ${tail - 46} V62 C232 8 190 2 124 2 Z`}
        fill={colors.fill}
        {...outline}
      />
      {SIDES.map((transform, side) => (
        <G key={side} transform={transform} fill="none" strokeLinecap="round">
          <Path d="M32 27 Q42 15 64 12" stroke={colors.star} strokeWidth={5} opacity={0.7} />
          <Path d="M88 13 Q82 24 80 37" stroke={colors.borderStrong} opacity={0.5} />
          <Path
            d={`M34 ${tail - 18} Q44 ${tail - 10} 60 ${tail - 8}`}
            stroke={colors.danger}
            strokeWidth={4}
            opacity={0.7}
          />
        </G>
      ))}
      <G fill={colors.link} opacity={0.2}>
        <Path d="M36 56 Q124 32 212 56 Q217 58 215 63 L208 78 Q124 66 40 78 L33 63 Q31 58 36 56 Z" />
        <Path d={`M52 ${tail - 36} H196 L202 ${tail - 26} Q124 ${tail - 12} 46 ${tail - 26} Z`} />
      </G>
      <Rect
        x={28}
        y={CABIN_TOP - 2}
        width={CAR_WIDTH - 56}
        height={tail - 39 - CABIN_TOP + 2}
        rx={18}
        fill={colors.card}
        stroke={colors.border}
      />
    </Svg>
  );
}

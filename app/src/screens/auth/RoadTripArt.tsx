import Svg, {Circle, ClipPath, Defs, Ellipse, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';

const CITY_WINDOWS = [
  [259, 88],
  [259, 102],
  [259, 116],
  [281, 58],
  [292, 58],
  [281, 72],
  [292, 72],
  [281, 86],
  [292, 86],
  [281, 100],
  [292, 100],
  [281, 114],
  [292, 114],
  [313, 100],
  [313, 114],
];

/** Three students drive from a campus clock tower to a city. It fills its parent. */
export function RoadTripArt() {
  const {colors, dark} = useTheme();
  const paper = colors.onDark;
  const body = dark ? colors.gradientEnd : colors.brand;
  const scenery = dark ? colors.raised : colors.borderStrong;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 340 220">
      <Circle cx={170} cy={124} r={94} fill={colors.brandTint} />
      <Circle cx={214} cy={70} r={13} fill={colors.star} />
      <Path
        d="M104 84h44a9 9 0 0 0-5-17 14 14 0 0 0-26-3 10 10 0 0 0-13 20z"
        fill={colors.raised}
      />

      <G fill={scenery} opacity={dark ? 1 : 0.4}>
        <Path d="M32 184V88l16-26 16 26v96zM10 184v-48l10-12h58l10 12v48z" />
        <Path d="M252 184V78h21V48h33v42h21v94z" />
      </G>
      <G fill={colors.page}>
        <Circle cx={48} cy={101} r={9} />
        <Path d="M41 184v-22a7 7 0 0 1 14 0v22zM19 144h8v12h-8zM69 144h8v12h-8z" />
        {CITY_WINDOWS.map(([x, y]) => (
          <Rect key={`${x} ${y}`} x={x} y={y} width={6} height={7} rx={1} />
        ))}
      </G>
      <Path d="M48 95v6h5" stroke={scenery} strokeWidth={2} strokeLinecap="round" fill="none" />

      <Path
        d="M58 42C104 2 220 0 274 24"
        stroke={colors.link}
        strokeWidth={2.5}
        strokeDasharray="1 8"
        strokeLinecap="round"
        fill="none"
      />
      <Circle cx={48} cy={50} r={6} stroke={colors.money} strokeWidth={4} fill={colors.page} />
      <Path d="M289 44c-7-9-11-14-11-20a11 11 0 0 1 22 0c0 6-4 11-11 20z" fill={colors.danger} />
      <Circle cx={289} cy={24} r={4} fill={paper} />

      <Rect x={0} y={184} width={340} height={36} rx={18} fill={colors.border} />
      <Path
        d="M22 207h300"
        stroke={colors.page}
        strokeWidth={3}
        strokeDasharray="16 14"
        strokeLinecap="round"
      />
      <Ellipse cx={170} cy={197} rx={92} ry={4} fill={colors.shadow} />

      <Rect x={122} y={94} width={38} height={17} rx={4} fill={colors.star} />
      <Rect x={163} y={99} width={26} height={12} rx={4} fill={colors.danger} />
      <Path
        d="M88 184q-8 0-8-8v-22q0-6 3-11l13-24q5-8 14-8h84q9 0 15 7l22 26 20 5q12 3 12 15v12q0 8-8 8z"
        fill={body}
      />
      <Defs>
        <ClipPath id="windows">
          <Path d="M94 145l10-20q3-6 10-6h78q7 0 11 5l17 21z" />
        </ClipPath>
      </Defs>
      <G clipPath="url(#windows)">
        <Rect x={90} y={116} width={134} height={32} fill={paper} />
        {[colors.danger, colors.money, colors.star].map((shirt, seat) => (
          <G key={shirt}>
            <Circle cx={118 + seat * 35} cy={131} r={6.5} fill={colors.gradientStart} />
            <Circle cx={118 + seat * 35} cy={150} r={11.5} fill={shirt} />
          </G>
        ))}
      </G>
      <Path d="M135 117v30M171 117v30" stroke={body} strokeWidth={4} />
      <Rect x={251} y={157} width={12} height={7} rx={3.5} fill={colors.star} />
      <Rect x={80} y={154} width={7} height={10} rx={2} fill={colors.danger} />
      {[118, 224].map(x => (
        <G key={x}>
          <Circle cx={x} cy={182} r={16} fill={colors.toast} />
          <Circle cx={x} cy={182} r={6.5} fill={paper} />
        </G>
      ))}
    </Svg>
  );
}

import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect, Text as SvgText} from 'react-native-svg';
import {fonts, useTheme} from '../../theme';
import {Icon} from '../basics/Icon';
import {SEAT_HEIGHT, SEAT_WIDTH} from './cabin';
import {SEAT_LOOKS, type SeatKind} from './looks';

const MAX_CAPTION_LETTERS = 7;

function shorten(caption: string) {
  const letters = [...caption];
  if (letters.length <= MAX_CAPTION_LETTERS) return caption;
  return `${letters.slice(0, MAX_CAPTION_LETTERS - 1).join('')}…`;
}

interface Props {
  kind: SeatKind;
  seatNo: number;
  caption: string;
}

/** A cushion with its backrest. Its words are part of the drawing, so they keep their size. */
export function SeatShape({kind, seatNo, caption}: Props) {
  const {colors} = useTheme();
  const {fill, edge, ink, icon} = SEAT_LOOKS[kind];
  const words = {x: SEAT_WIDTH / 2, textAnchor: 'middle', fill: colors[ink]} as const;
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={SEAT_WIDTH} height={SEAT_HEIGHT}>
        <G fill={colors[fill]} stroke={colors[edge]} strokeWidth={1.5}>
          <Rect x={2} y={1} width={52} height={54} rx={13} />
          <Rect x={1} y={48} width={54} height={12} rx={6} />
          <Rect x={17} y={56} width={22} height={7} rx={3.5} />
        </G>
        {!icon && (
          <SvgText {...words} y={26} fontSize={18} fontFamily={fonts[800]}>
            {seatNo}
          </SvgText>
        )}
        <SvgText {...words} y={41} fontSize={11} fontFamily={fonts[700]}>
          {shorten(caption)}
        </SvgText>
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color={ink} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {pointerEvents: 'none'},
  icon: {position: 'absolute', top: 7, alignSelf: 'center'},
});

import {Fragment, useMemo} from 'react';
import Svg, {Circle, Path, Rect, Text, type TextProps} from 'react-native-svg';
import {fonts, useTheme} from '../../theme';
import type {Point, Size} from './geometry';
import {END_FONT_SIZE, TOWN_FONT_SIZE, type Label} from './labels';
import {composeScene, type MappedRoute} from './scene';
import {useOutlines} from './useOutlines';

/** The rider's two stops are named first, and then the places that she asked for. */
const STOPS = 2;
const LINE = {fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round'} as const;

/** The route over state outlines, for wherever Google's map can't be had. */
export function DrawnMap({route, width, height}: {route: MappedRoute} & Size) {
  const {colors} = useTheme();
  const outlines = useOutlines();
  const scene = useMemo(
    () => composeScene(route, outlines, {width, height}),
    [route, outlines, width, height],
  );
  return (
    <Svg width={width} height={height} aria-hidden>
      {outlines && (
        <>
          <Rect width={width} height={height} fill={colors.mapWater} />
          <Path
            d={scene.land}
            fill={colors.mapLand}
            stroke={colors.mapBorder}
            strokeLinejoin="round"
          />
        </>
      )}
      <Path {...LINE} d={scene.road} stroke={colors.borderStrong} strokeWidth={3} />
      <Path {...LINE} d={scene.leg} stroke={colors.card} strokeWidth={8} />
      <Path {...LINE} d={scene.leg} stroke={colors.link} strokeWidth={4.5} />
      {scene.townLabels.map(label => (
        <Fragment key={label.name}>
          <Circle cx={label.x} cy={label.y} r={2.5} fill={colors.muted} stroke={colors.mapLand} />
          <Name label={label} size={TOWN_FONT_SIZE} stroke={colors.mapLand} strokeWidth={3} />
          <Name label={label} size={TOWN_FONT_SIZE} fill={colors.muted} />
        </Fragment>
      ))}
      {scene.otherEnds.map((end, index) => (
        <Marker key={index} at={end} radius={5} color={colors.borderStrong} />
      ))}
      {scene.asked.map((place, index) => (
        <Marker key={index} at={place} radius={7} color={colors.star} />
      ))}
      <Marker at={scene.pickup} radius={8} color={colors.money} />
      <Marker at={scene.dropoff} radius={8} color={colors.danger} />
      {scene.endLabels.map((label, index) => {
        const [ground, ink] =
          index < STOPS ? [colors.brand, colors.onBrand] : [colors.warningTint, colors.warningText];
        return (
          <Fragment key={index}>
            <Rect {...label.box} rx={8} fill={ground} />
            <Name label={label} size={END_FONT_SIZE} fill={ink} fontFamily={fonts[700]} />
          </Fragment>
        );
      })}
    </Svg>
  );
}

function Name({label: {name, box}, size, ...look}: {label: Label; size: number} & TextProps) {
  return (
    <Text
      x={box.x + box.width / 2}
      y={box.y + box.height / 2 + size * 0.36}
      textAnchor="middle"
      fontSize={size}
      fontFamily={fonts[600]}
      strokeLinejoin="round"
      {...look}>
      {name}
    </Text>
  );
}

function Marker({at, radius, color}: {at: Point; radius: number; color: string}) {
  const {colors} = useTheme();
  return (
    <>
      <Circle cx={at.x} cy={at.y} r={radius} fill={color} stroke={colors.card} strokeWidth={2} />
      <Circle cx={at.x} cy={at.y} r={radius * 0.35} fill={colors.card} />
    </>
  );
}

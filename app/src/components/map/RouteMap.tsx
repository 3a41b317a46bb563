import {placeName, type Place} from '@carpool/core';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {canDrawGoogleMap, GoogleRouteMap} from '../../device/GoogleRouteMap';
import {t} from '../../i18n';
import {makeStyles, useTheme} from '../../theme';
import {DrawnMap} from './DrawnMap';
import {decodeLine, legOf} from './geometry';

interface Props {
  polyline: string;
  /** In order, with both ends. */
  stops: readonly {place: Place}[];
  /** The leg to frame and highlight: by default the whole route. */
  pickupId?: string;
  dropoffId?: string;
  /** The places that the rider searched for. */
  askedFrom?: Place;
  askedTo?: Place;
}

const HEIGHT = 232;

export function RouteMap({polyline, stops, pickupId, dropoffId, askedFrom, askedTo}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const route = useMemo(() => {
    const places = stops.map(({place}) => place);
    const pickup = places.find(({id}) => id === pickupId) ?? places[0];
    const dropoff = places.find(({id}) => id === dropoffId) ?? places.at(-1);
    if (!pickup || !dropoff) return undefined;
    const line = decodeLine(polyline);
    const asked = [askedFrom, askedTo].flatMap(place =>
      place && place.id !== pickup.id && place.id !== dropoff.id ? [place] : [],
    );
    return {line, leg: legOf(line, pickup, dropoff), places, pickup, dropoff, asked};
  }, [polyline, stops, pickupId, dropoffId, askedFrom, askedTo]);
  if (!route) return null;

  const label = [
    t('trip.map', {from: placeName(route.pickup), to: placeName(route.dropoff)}),
    ...route.asked.map(place => t('trip.mapMarks', {place: placeName(place)})),
  ].join(', ');
  if (canDrawGoogleMap) {
    const {borderStrong: line, link: leg, money: pickup, danger: dropoff, star: asked} = colors;
    return (
      <GoogleRouteMap
        {...route}
        label={label}
        colors={{line, leg, pickup, dropoff, asked}}
        style={styles.frame}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({nativeEvent}) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      style={styles.frame}>
      {width > 0 && <DrawnMap route={route} width={width} height={HEIGHT} />}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  frame: {
    height: HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
  },
}));

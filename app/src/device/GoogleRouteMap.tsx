import {StyleSheet, View} from 'react-native';
import MapView, {Marker, Polyline, PROVIDER_GOOGLE} from 'react-native-maps';
import {settings} from './settings';
import type {GoogleRouteMapProps, Position} from './types';

/** Google's map crashes the app when it has no key, so check this before drawing one. */
export const canDrawGoogleMap: boolean = settings.mapsKey !== '';

const MARGIN = 1.4;
const SMALLEST_SPAN_DEGREES = 0.05;

const toCoordinate = ({lat, lng}: Position) => ({latitude: lat, longitude: lng});

function extent(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max((high - low) * MARGIN, SMALLEST_SPAN_DEGREES)] as const;
}

function regionAround(points: Position[]) {
  const [latitude, latitudeDelta] = extent(points.map(point => point.lat));
  const [longitude, longitudeDelta] = extent(points.map(point => point.lng));
  return {latitude, longitude, latitudeDelta, longitudeDelta};
}

export function GoogleRouteMap(props: GoogleRouteMapProps) {
  const {line, leg, pickup, dropoff, asked, colors, label, style} = props;
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={label} style={style}>
      <View pointerEvents="none" style={StyleSheet.absoluteFill}>
        <MapView
          provider={PROVIDER_GOOGLE}
          region={regionAround([...leg, ...asked])}
          toolbarEnabled={false}
          style={StyleSheet.absoluteFill}>
          <Polyline
            coordinates={line.map(toCoordinate)}
            strokeColor={colors.line}
            strokeWidth={3}
          />
          <Polyline
            coordinates={leg.map(toCoordinate)}
            strokeColor={colors.leg}
            strokeWidth={5}
            zIndex={1}
          />
          {asked.map((place, index) => (
            <Marker key={index} coordinate={toCoordinate(place)} pinColor={colors.asked} />
          ))}
          <Marker coordinate={toCoordinate(pickup)} pinColor={colors.pickup} />
          <Marker coordinate={toCoordinate(dropoff)} pinColor={colors.dropoff} />
        </MapView>
      </View>
    </View>
  );
}

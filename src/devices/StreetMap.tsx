import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { wrapLongitude } from '../race/distance/geodesic';
import type { Position } from '../types/race';
import type { Devices } from '../types/devices';
import type { RouteProps } from '../types/map';
import { spanOf } from '../utils/plane';

const MARGIN = 1.3;
const LEAST_DEGREES = 0.001;

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function regionAround(positions: Position[], start: Position): Region {
  const north = spanOf(positions.map(({ lat }) => lat));
  const east = spanOf(positions.map(({ lon }) => wrapLongitude(lon - start.lon)));
  return {
    latitude: north.middle,
    longitude: wrapLongitude(start.lon + east.middle),
    latitudeDelta: Math.max(north.length * MARGIN, LEAST_DEGREES),
    longitudeDelta: Math.max(east.length * MARGIN, LEAST_DEGREES),
  };
}

function StreetMap({ lines, start, colour }: RouteProps) {
  return (
    // It stays put, so that a finger on it scrolls the page.
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={regionAround(lines.flat(), start)}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(toLatLng)}
          strokeColor={colour}
          strokeWidth={3}
        />
      ))}
      <Marker coordinate={toLatLng(start)} pinColor={colour} />
    </MapView>
  );
}

/** Google's map crashes an Android build that has no key. */
export function streetMapIfUsable(): Devices['StreetMap'] {
  const hasKey = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return Platform.OS === 'ios' || hasKey ? StreetMap : null;
}

import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { streetMapIfUsable } from '../StreetMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

test('with no Google key, only iOS has a map', () => {
  Constants.expoConfig.extra = { hasAndroidMapsKey: false };

  expect(streetMapIfUsable() !== null).toBe(Platform.OS === 'ios');
});

test('a route across the date line is framed closely', () => {
  Constants.expoConfig.extra = { hasAndroidMapsKey: true };
  const StreetMap = streetMapIfUsable();
  const line = [
    { lat: -16.8, lon: 179.99 },
    { lat: -16.82, lon: -179.97 },
  ];

  render(<StreetMap lines={[line]} start={line[0]} colour="orange" />);

  expect(screen.root.props.initialRegion).toEqual({
    latitude: expect.closeTo(-16.81, 5),
    longitude: expect.closeTo(-179.99, 5),
    latitudeDelta: expect.closeTo(0.026, 5),
    longitudeDelta: expect.closeTo(0.052, 5),
  });
});

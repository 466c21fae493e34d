import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { PermissionDeniedError } from '../adapters';
import { nativeMap } from './map';

const mockCamera = { animateToRegion: jest.fn(), fitToCoordinates: jest.fn() };

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey: true } } }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View testID="map" {...props} />;
  }
  const Marker = (props) => <View testID="marker" {...props} />;
  return { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const CAMP = { latitude: 10.29, longitude: 124 };
const SEOUL = { latitude: 37.57, longitude: 126.98 };

function renderMap(framedPoints) {
  render(
    <nativeMap.MapCanvas
      camp={CAMP}
      campName="Cebu"
      showsUser={false}
      framedPoints={framedPoints}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test('the camp is pinned on a Google map that does not read the position', () => {
  renderMap([CAMP]);

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    showsUserLocation: false,
  });
  expect(screen.getByTestId('marker').props).toMatchObject({ coordinate: CAMP, title: 'Cebu' });
});

test('the camera moves only once the map is ready', () => {
  renderMap([CAMP, SEOUL]);
  expect(mockCamera.fitToCoordinates).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockCamera.fitToCoordinates).toHaveBeenCalledWith([CAMP, SEOUL], expect.anything());
});

test('a build without a maps key has no map view', () => {
  jest.isolateModules(() => {
    jest.requireMock('expo-constants').expoConfig.extra.hasMapsKey = false;

    expect(jest.requireActual('./map').nativeMap.MapCanvas).toBeUndefined();
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s, without a prompt', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeMap.getLocationPermission()).toBe(expectedPermission);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a granted request returns the coordinates alone', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...SEOUL, altitude: 38 } });

  expect(await nativeMap.readPosition()).toEqual(SEOUL);
});

test('a denied request throws and reads no position', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(nativeMap.readPosition()).rejects.toBeInstanceOf(PermissionDeniedError);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

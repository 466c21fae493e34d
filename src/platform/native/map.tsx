import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { palette } from '../../theme/tokens';
import { PermissionDeniedError } from '../adapters';
import type { Coordinates, MapAdapter, MapCanvasProps } from '../map';

const CLOSE_UP_DEGREES = 0.02;
const EDGE_PADDING = { top: 56, right: 40, bottom: 56, left: 40 };

function buildCloseUpRegion(center: Coordinates) {
  return { ...center, latitudeDelta: CLOSE_UP_DEGREES, longitudeDelta: CLOSE_UP_DEGREES };
}

function GoogleMapCanvas({ camp, campName, showsUser, framedPoints }: MapCanvasProps) {
  const map = useRef<MapView>(null);
  // The native view drops camera commands that arrive before it is ready.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const [firstPoint, secondPoint] = framedPoints;
    if (!isReady || !firstPoint) return;
    if (secondPoint) map.current?.fitToCoordinates(framedPoints, { edgePadding: EDGE_PADDING });
    else map.current?.animateToRegion(buildCloseUpRegion(firstPoint));
  }, [isReady, framedPoints]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialRegion={buildCloseUpRegion(camp)}
      showsUserLocation={showsUser}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      userInterfaceStyle="light"
      onMapReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}>
      <Marker coordinate={camp} title={campName} pinColor={palette.brandFill} />
    </MapView>
  );
}

export const nativeMap: MapAdapter = {
  // Without a key, Android crashes when the view mounts, and iOS does not link the Google SDK.
  MapCanvas: Constants.expoConfig?.extra?.hasMapsKey ? GoogleMapCanvas : undefined,

  async getLocationPermission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'requestable' : 'blocked';
  },

  async readPosition() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('location');
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};

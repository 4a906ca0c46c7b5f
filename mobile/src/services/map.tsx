import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Polyline } from 'react-native-maps';

import type { ColorScheme } from '@/constants/colors';

const METERS_PER_DEGREE = 111_320;
const REGION_MARGIN_FACTOR = 1.3;
const MARKER_RADIUS_FRACTION = 0.025;

interface Position {
  lat: number;
  lon: number;
}

export interface RouteMapProps {
  polylines: Position[][];
  /** The centre and size, in degrees, of the area to show. */
  bounds: Position & { latSpan: number; lonSpan: number };
  markers: { position: Position; color: string }[];
  color: string;
  scheme: ColorScheme;
}

export interface MapProvider {
  /** Fills its parent and loads tiles from Apple or Google. Null if the build has no key for them. */
  RouteMap: ComponentType<RouteMapProps> | null;
}

const toLatLng = ({ lat, lon }: Position) => ({ latitude: lat, longitude: lon });

function DeviceRouteMap({ polylines, bounds, markers, color, scheme }: RouteMapProps) {
  const markerRadiusM =
    Math.max(bounds.latSpan, bounds.lonSpan / 3) * METERS_PER_DEGREE * MARKER_RADIUS_FRACTION;
  return (
    <MapView
      // Android reads the colour scheme only when the map is created.
      key={scheme}
      style={StyleSheet.absoluteFill}
      region={{
        ...toLatLng(bounds),
        latitudeDelta: bounds.latSpan * REGION_MARGIN_FACTOR,
        longitudeDelta: bounds.lonSpan * REGION_MARGIN_FACTOR,
      }}
      userInterfaceStyle={scheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {polylines.map((polyline, index) => (
        <Polyline key={index} coordinates={polyline.map(toLatLng)} strokeColor={color} strokeWidth={4} />
      ))}
      {markers.map((marker, index) => (
        <Circle
          key={index}
          center={toLatLng(marker.position)}
          radius={markerRadiusM}
          fillColor={marker.color}
          strokeColor={color}
          zIndex={1}
        />
      ))}
    </MapView>
  );
}

export function createDeviceMapProvider(): MapProvider {
  // Mounting a map without a Google Maps key crashes an Android app.
  const isAvailable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return { RouteMap: isAvailable ? DeviceRouteMap : null };
}

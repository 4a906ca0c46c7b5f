import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import { SPACING } from '@/constants/theme';
import type { RouteMapProps } from '@/services/map';

import { createProjection } from './routeGeometry';

/** The route without a map: it loads nothing from the network. Fills its parent. */
export function RouteLine({ polylines, bounds, markers, color, scheme }: RouteMapProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const projectPosition = createProjection(bounds, width, height, SPACING.xxl);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <Svg testID="route-line" width={width} height={height}>
          {polylines.map((polyline, index) => (
            <Polyline
              key={index}
              points={polyline
                .map(projectPosition)
                .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
                .join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={4.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {markers.map((marker, index) => {
            const { x, y } = projectPosition(marker.position);
            const stroke = COLORS_BY_SCHEME[scheme].surface;
            return (
              <Circle key={index} cx={x} cy={y} r={7} fill={marker.color} stroke={stroke} strokeWidth={2.5} />
            );
          })}
        </Svg>
      )}
    </View>
  );
}

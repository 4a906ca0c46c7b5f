import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import { RouteLine } from '@/features/tracking/RouteLine';
import type { RouteMapProps } from '@/services/map';

const STREET_PATH = Array.from(
  { length: 14 },
  (_, index) => `M${index * 52 - 90} 0l130 600M0 ${index * 46}l600 -130`,
).join('');

/** Draws a street grid in place of map tiles. */
export function FakeRouteMap(props: RouteMapProps) {
  return (
    <View testID="map-background" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={STREET_PATH} stroke={COLORS_BY_SCHEME[props.scheme].surface} strokeWidth={5} />
      </Svg>
      <RouteLine {...props} />
    </View>
  );
}

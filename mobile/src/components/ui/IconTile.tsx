import { StyleSheet, View } from 'react-native';

import { ICON_BY_KIND } from '@/constants/activityKinds';
import { addAlpha, type ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import type { ActivityKind } from '@/lib/records/types';

import { Icon, type IconName } from './Icon';

interface TileProps {
  size?: number;
  isFilled?: boolean;
}

export function IconTile({
  icon,
  color,
  size = 40,
  isFilled,
}: TileProps & { icon: IconName; color: ColorName }) {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors[color] : addAlpha(colors[color]);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.34, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={isFilled ? 'onPrimary' : color} />
    </View>
  );
}

export function KindTile({ kind, ...props }: TileProps & { kind: ActivityKind }) {
  return <IconTile icon={ICON_BY_KIND[kind]} color={kind} {...props} />;
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

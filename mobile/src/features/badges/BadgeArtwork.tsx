import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { addAlpha } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { BADGES, type BadgeCode } from './badgeProgress';
import { SHAPE_BY_CODE } from './badgeShapes';

interface BadgeArtworkProps {
  code: BadgeCode;
  isUnlocked: boolean;
  size: number;
}

/** Decorative: the badge's name must be beside it. */
export function BadgeArtwork({ code, isUnlocked, size }: BadgeArtworkProps) {
  const { colors } = useTheme();
  const { frame, outline, solid } = SHAPE_BY_CODE[code];
  const frameColor = isUnlocked ? colors[BADGES[code].color] : colors.surfaceMuted;
  const emblemColor = isUnlocked ? colors.onPrimary : colors.textSecondary;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={frame} fill={frameColor} stroke={frameColor} strokeWidth={6} strokeLinejoin="round" />
        <Circle
          cx={50}
          cy={50}
          r={32}
          fill={addAlpha(colors.surface, isUnlocked ? 0.12 : 0.5)}
          stroke={addAlpha(emblemColor, 0.35)}
          strokeWidth={1.5}
        />
        {solid && <Path d={solid} fill={emblemColor} fillRule="evenodd" />}
        {outline && (
          <Path
            d={outline}
            fill="none"
            stroke={emblemColor}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

import { buildDialShapes, type DialContent } from './dialShapes';
import { DIAL_VIEW_BOX } from './geometry';

/** The disc, track and arcs with midnight at the top. Its parent rotates it. */
export const Dial = memo(function Dial({ size, ...content }: DialContent & { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      {buildDialShapes(content, colors).map(({ id, ...attributes }) => (
        <Path key={id} testID={id} {...attributes} />
      ))}
    </Svg>
  );
});

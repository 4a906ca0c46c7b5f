import { Capsule, Circle, HStack, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  offset,
  opacity,
  rotationEffect,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { ThemedColor } from '@/features/widgets/themedColor';
import type { WheelStroke, WidgetEntry, WidgetRow } from '@/features/widgets/types';

/**
 * The widget extension evaluates this function's source text, so it can use only its parameters and `@expo/ui`.
 * `props` is empty while the system shows a placeholder.
 */
export function IosDayWidget(props: WidgetEntry | Record<string, never>, environment: WidgetEnvironment) {
  'widget';
  if (!('theme' in props))
    return <Text modifiers={[font({ weight: 'bold' }), containerBackground('clear', 'widget')]}>Kadran</Text>;

  const entry = props as WidgetEntry;
  const { theme } = entry;
  const getColor = (color: ThemedColor) => color[environment.colorScheme ?? 'light'];
  // A tinted home screen keeps only opacity, which would merge the track with the arcs on it.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const rootModifiers = [containerBackground(getColor(theme.background), 'widget'), widgetURL(entry.url)];

  function renderText(text: string, size: number, color: ThemedColor, isBold = false) {
    const style = [font({ size, weight: isBold ? 'bold' : 'medium' }), foregroundStyle(getColor(color))];
    return text !== '' && <Text modifiers={[...style, lineLimit(1), minimumScaleFactor(0.8)]}>{text}</Text>;
  }

  // There is no path primitive: an arc is a circle's border with one dash, which starts at three o'clock.
  function renderStroke(stroke: WheelStroke, index: number, size: number) {
    const circumference = Math.PI * size * stroke.radius;
    const length = (circumference * (stroke.endMinute - stroke.startMinute)) / 1440;
    const diameter = size * (stroke.radius + stroke.width / 2);
    return (
      <Circle
        key={index}
        modifiers={[
          foregroundStyle('clear'),
          frame({ width: diameter, height: diameter }),
          strokeBorder({
            shape: 'circle',
            content: getColor(stroke.color),
            style: { lineWidth: (size * stroke.width) / 2, dash: [length, circumference] },
          }),
          opacity(isTinted && stroke.isTrack ? 0.12 : stroke.opacity),
          rotationEffect((stroke.startMinute - entry.minuteOfDay) / 4 - 90),
        ]}
      />
    );
  }

  function renderWheel(size: number, centerText: string) {
    return (
      <ZStack modifiers={[frame({ width: size, height: size }), accessibilityHidden()]}>
        {entry.strokes.map((stroke, index) => renderStroke(stroke, index, size))}
        <Capsule
          modifiers={[
            foregroundStyle(getColor(theme.currentTime)),
            frame({ width: 2.5, height: 0.24 * size }),
            offset({ y: -0.38 * size }),
          ]}
        />
        {renderText(centerText, 11, theme.textSecondary)}
      </ZStack>
    );
  }

  function renderCountdown(size: number) {
    if (entry.countdownEndMs <= entry.startMs) return false;
    return (
      <Text
        timerInterval={{ lower: new Date(entry.startMs), upper: new Date(entry.countdownEndMs) }}
        modifiers={[
          font({ size, weight: 'bold' }),
          monospacedDigit(),
          foregroundStyle(getColor(entry.color)),
          multilineTextAlignment('trailing'),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      />
    );
  }

  function renderRow(row: WidgetRow) {
    return (
      <Link key={row.url} destination={row.url}>
        <HStack spacing={6}>
          <Capsule modifiers={[foregroundStyle(getColor(row.color)), frame({ width: 4, height: 16 })]} />
          {renderText(row.time, 13, theme.textSecondary)}
          {renderText(row.title, 13, theme.text, true)}
          <Spacer />
        </HStack>
      </Link>
    );
  }

  if (environment.widgetFamily === 'systemSmall') {
    return (
      <VStack alignment="leading" spacing={1} modifiers={rootModifiers}>
        <HStack alignment="top" spacing={0}>
          {renderWheel(62, '')}
          <Spacer minLength={4} />
          <VStack alignment="trailing" spacing={1}>
            {renderText(entry.overline, 11, entry.color, true)}
            {renderCountdown(14)}
          </VStack>
        </HStack>
        <Spacer minLength={0} />
        {renderText(entry.title, 17, theme.text, true)}
        {renderText(entry.detail, 12, theme.textSecondary)}
        {renderText(entry.footnote, 11, theme.textSecondary)}
      </VStack>
    );
  }

  return (
    <HStack spacing={14} modifiers={rootModifiers}>
      {renderWheel(120, entry.dateLabel)}
      <VStack alignment="leading" spacing={3}>
        <HStack spacing={0}>
          {renderText(entry.overline, 12, entry.color, true)}
          <Spacer minLength={4} />
          {renderCountdown(13)}
        </HStack>
        {renderText(entry.title, 20, theme.text, true)}
        {renderText(entry.detail, 13, theme.textSecondary)}
        {entry.upcoming.length > 0
          ? entry.upcoming.map(renderRow)
          : renderText(entry.footnote, 13, theme.text)}
      </VStack>
    </HStack>
  );
}

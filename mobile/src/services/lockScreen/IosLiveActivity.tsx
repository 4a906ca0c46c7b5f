import { HStack, Image, ProgressView, Spacer, Text, VStack, type ImageProps } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LockScreenCard } from '@/features/widgets/types';
import type { ActivityKind } from '@/lib/records/types';

import type { LiveActivityProps } from './types';

/**
 * The widget extension evaluates this function's source text, so it can use only its parameters and `@expo/ui`.
 * It is dark in both schemes, like the Dynamic Island.
 */
export function IosLiveActivity(
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { theme } = props;
  const symbolByKind: Record<ActivityKind, ImageProps['systemName']> = {
    general: 'clock.fill',
    work: 'briefcase.fill',
    run: 'figure.run',
    cycle: 'bicycle',
    gym: 'dumbbell.fill',
    reading: 'book.fill',
    focus: 'scope',
  };
  const maxStopwatchMs = 99 * 60 * 60 * 1000;
  const visibleCards = environment.isStale ? props.staleCards : props.cards;
  const cards: LockScreenCard[] =
    visibleCards.length > 0
      ? visibleCards
      : props.cards.slice(0, 1).map((card) => ({ ...card, clock: { type: 'text', text: props.endedLabel } }));
  const firstCard = cards[0];
  if (!firstCard) return { banner: <Text>Kadran</Text> };

  function renderSymbol({ kind, color }: LockScreenCard, size: number) {
    return <Image systemName={symbolByKind[kind]} size={size} color={color.dark} />;
  }

  // A self-updating text takes all the width that it is offered, so it needs a frame.
  function renderClock({ clock, color }: LockScreenCard, size: number) {
    const modifiers = [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(color.dark),
      multilineTextAlignment('trailing'),
      lineLimit(1),
      minimumScaleFactor(0.6),
      frame({ width: 3.8 * size, alignment: 'trailing' }),
    ];
    if (clock.type === 'text') return <Text modifiers={modifiers}>{clock.text}</Text>;
    const timerInterval =
      clock.type === 'countdown'
        ? { lower: new Date(clock.startMs), upper: new Date(clock.endMs) }
        : { lower: new Date(clock.baseMs), upper: new Date(clock.baseMs + maxStopwatchMs) };
    return (
      <Text timerInterval={timerInterval} countsDown={clock.type === 'countdown'} modifiers={modifiers} />
    );
  }

  function renderCard(card: LockScreenCard) {
    const { clock } = card;
    return (
      <VStack key={card.id} spacing={6}>
        <HStack spacing={12}>
          {renderSymbol(card, 22)}
          <VStack alignment="leading" spacing={1}>
            <Text
              modifiers={[font({ size: 17, weight: 'bold' }), foregroundStyle(theme.text.dark), lineLimit(1)]}
            >
              {card.title}
            </Text>
            <Text modifiers={[font({ size: 13 }), foregroundStyle(theme.textSecondary.dark), lineLimit(1)]}>
              {card.caption}
            </Text>
          </VStack>
          <Spacer />
          {renderClock(card, 28)}
        </HStack>
        {clock.type === 'countdown' && cards.length === 1 && (
          <ProgressView
            timerInterval={{ lower: new Date(clock.startMs), upper: new Date(clock.endMs) }}
            countsDown={false}
            modifiers={[tint(card.color.dark), labelsHidden()]}
          />
        )}
      </VStack>
    );
  }

  const link = widgetURL(firstCard.url);
  const linkedSymbol = <HStack modifiers={[link]}>{renderSymbol(firstCard, 15)}</HStack>;
  return {
    banner: (
      <VStack
        spacing={12}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(theme.background.dark), link]}
      >
        {cards.map(renderCard)}
      </VStack>
    ),
    compactLeading: linkedSymbol,
    compactTrailing: renderClock(firstCard, 14),
    minimal: linkedSymbol,
    expandedBottom: (
      <VStack spacing={10} modifiers={[padding({ horizontal: 8 }), link]}>
        {cards.map(renderCard)}
      </VStack>
    ),
  };
}

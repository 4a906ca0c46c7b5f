import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { DayEntry } from '@/features/items/dayPlan';
import { isUnfinished } from '@/features/items/occurrence';
import { finishWithUndo } from '@/features/timers/sessionActions';
import { useAppDispatch } from '@/hooks/useStore';

const SWIPE_START_DISTANCE = 6;
const SWIPE_DISTANCE = 16;
const ENTER_OFFSET = 24;

/** One open to-do at a time: a swipe up shows the next and a tap checks it off. */
export function TodoStrip({ entries }: { entries: DayEntry[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [position, setPosition] = useState(0);
  const offsetY = useSharedValue(0);
  const titleStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const todos = entries
    .map(({ occurrence }) => occurrence)
    .filter((todo) => todo.type === 'todo' && isUnfinished(todo));
  const index = position < todos.length ? position : 0;
  const todo = todos[index];
  if (!todo) return null;

  const checkOff = () => dispatch(finishWithUndo(todo.key));

  function showNeighbour(direction: number) {
    setPosition((index + direction + todos.length) % todos.length);
    offsetY.set(direction * ENTER_OFFSET);
    offsetY.set(withTiming(0));
  }

  const swipe = Gesture.Pan()
    .withTestId('todo-swipe')
    .activeOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onUpdate(({ translationY }) => offsetY.set(translationY / 2))
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) < SWIPE_DISTANCE) offsetY.set(withTiming(0));
      else scheduleOnRN(showNeighbour, -Math.sign(translationY));
    });
  const tap = Gesture.Tap().onEnd((_event, isSuccessful) => {
    if (isSuccessful) scheduleOnRN(checkOff);
  });

  return (
    <Card testID="todo-strip" style={styles.strip}>
      <CheckMark label={todo.title} isChecked={false} onPress={checkOff} />
      <GestureDetector gesture={Gesture.Race(swipe, tap)}>
        <View collapsable={false} style={styles.swipeArea}>
          <Animated.View style={[styles.title, titleStyle]}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {todo.title}
            </Text>
          </Animated.View>
          {todos.length > 1 && (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('wheel.todoPosition', { position: index + 1, total: todos.length })}
            </Text>
          )}
        </View>
      </GestureDetector>
      {todos.length > 1 && (
        <IconButton
          icon="chevron-up"
          variant="plain"
          label={t('wheel.nextTodo')}
          onPress={() => showNeighbour(1)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: 6,
    marginTop: SPACING.gap,
  },
  swipeArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    overflow: 'hidden',
  },
  title: { flex: 1 },
});

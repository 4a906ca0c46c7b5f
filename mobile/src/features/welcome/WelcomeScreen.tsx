import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/RuntimeContext';
import { goBack } from '@/lib/navigation';

import { SleepTimesCard } from './SleepTimesCard';
import { QuickTextArtwork, WHEEL_SIZE, WheelArtwork } from './WelcomeArtwork';

const STEPS = [
  { name: 'wheel', Content: WheelArtwork },
  { name: 'quickText', Content: QuickTextArtwork },
  { name: 'sleep', Content: SleepTimesCard },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { network } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Content } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  return (
    <Screen
      testID="welcome"
      background={<GradientBackground />}
      header={
        <View style={styles.header}>
          <View style={styles.progress}>
            <ProgressBar
              progress={(stepIndex + 1) / STEPS.length}
              label={t('welcome.progress', { position: stepIndex + 1, total: STEPS.length })}
            />
          </View>
          <Button size="small" variant="ghost" label={t('welcome.skip')} onPress={goBack} />
        </View>
      }
      footer={
        <ButtonRow>
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => setStepIndex(stepIndex - 1)}
            />
          )}
          <Button
            label={t(isLastStep ? 'welcome.finish' : 'welcome.next')}
            onPress={isLastStep ? goBack : () => setStepIndex(stepIndex + 1)}
          />
        </ButtonRow>
      }
    >
      <Stack.Screen options={{ animation: 'fade', gestureEnabled: false }} />
      <View style={styles.content}>
        <Content />
      </View>
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="display" isCentered>
          {t(`welcome.steps.${name}.title`)}
        </Text>
        <Text color="textSecondary" isCentered>
          {t(`welcome.steps.${name}.description`)}
        </Text>
        {stepIndex === 0 && Boolean(network.apiBaseUrl) && (
          <Button
            variant="ghost"
            size="small"
            label={t('welcome.signIn')}
            onPress={() => router.replace('/account')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  progress: { flex: 1 },
  // The minimum heights keep the heading at one position in all steps.
  content: { flexGrow: 2, minHeight: WHEEL_SIZE, justifyContent: 'center' },
  texts: { flexGrow: 1, minHeight: 170, gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});

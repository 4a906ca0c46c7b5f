import type { Haptics } from '@/services/haptics';

export function createFakeHaptics(): Haptics & { playedEffects: string[] } {
  const playedEffects: string[] = [];
  return {
    playedEffects,
    playTick: () => void playedEffects.push('tick'),
    playPress: () => void playedEffects.push('press'),
    playSuccess: () => void playedEffects.push('success'),
    playAlert: () => void playedEffects.push('alert'),
  };
}

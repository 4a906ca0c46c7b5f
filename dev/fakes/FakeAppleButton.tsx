import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AppleButtonProps } from '@/services/identity';

const LABEL_BY_LANGUAGE = { de: 'Mit Apple fortfahren', en: 'Continue with Apple', tr: 'Apple ile Devam Et' };

/** Looks like the system's button, which also supplies its own label. */
export function FakeAppleButton({ scheme, height, cornerRadius, onPress }: AppleButtonProps) {
  const { language } = useFormatter();
  const [backgroundColor, color] = scheme === 'dark' ? ['#FFFFFF', '#000000'] : ['#000000', '#FFFFFF'];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { minHeight: height, borderRadius: cornerRadius, backgroundColor }]}
    >
      <Ionicons name="logo-apple" size={20} color={color} aria-hidden />
      <Text style={[styles.label, { color }]}>{LABEL_BY_LANGUAGE[language]}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { fontSize: 17, fontWeight: '500' },
});

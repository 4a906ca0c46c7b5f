import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ToastHost } from '@/components/feedback/ToastHost';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSessionExpiry } from '@/features/account/useSessionExpiry';
import { BadgeCelebration } from '@/features/badges/BadgeCelebration';
import { useLaunchScreens } from '@/features/overview/useLaunchScreens';
import { useNotificationLinks } from '@/features/reminders/useNotificationLinks';
import { useAppSelector } from '@/hooks/useStore';

import { StorageErrorScreen, StorageNotices } from './StorageProblems';

void SplashScreen.preventAutoHideAsync();

const FONTS = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};

function Navigator() {
  const { loadStorage } = useRuntime();
  const { colors } = useTheme();
  const isHistoryLoaded = useAppSelector((state) => state.records.isHistoryLoaded);
  useLaunchScreens();
  useNotificationLinks();
  useSessionExpiry();

  // Effects run after the first frame, so the history does not delay the wheel.
  useEffect(() => {
    if (!isHistoryLoaded) void loadStorage();
  }, [isHistoryLoaded, loadStorage]);

  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      <StorageNotices />
      <BadgeCelebration />
      <ToastHost />
    </>
  );
}

export function RootLayout() {
  const { scheme } = useTheme();
  const loadState = useAppSelector((state) => state.storage.loadState);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = loadState === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) void SplashScreen.hideAsync();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {loadState === 'ready' ? <Navigator /> : <StorageErrorScreen reason={loadState} />}
    </>
  );
}

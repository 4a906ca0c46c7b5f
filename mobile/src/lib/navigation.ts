import { router } from 'expo-router';

/** Leaves the current screen. A screen opened by a link has nothing under it and leads to the wheel. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

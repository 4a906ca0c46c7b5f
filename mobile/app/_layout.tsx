export { CrashScreen as ErrorBoundary } from '@/shell/ErrorScreens';
export { RootLayout as default } from '@/shell/RootLayout';

// A screen opened by a link or a notification has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };

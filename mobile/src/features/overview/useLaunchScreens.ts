export function useLaunchScreens(): void {}

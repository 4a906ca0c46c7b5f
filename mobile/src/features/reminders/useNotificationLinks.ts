export function useNotificationLinks(): void {}

import type { LockScreenCard, WidgetEntry } from '@/features/widgets/types';

export interface LiveActivityProps {
  cards: LockScreenCard[];
  /** Replace `cards` once the activity is stale. */
  staleCards: LockScreenCard[];
  endedLabel: string;
  theme: WidgetEntry['theme'];
}

export interface LockScreenContent {
  nowMs: number;
  /** All current and future cards. Android schedules a notification for each. */
  cards: LockScreenCard[];
  channelName: string;
  /** iOS shows one Live Activity, and none while `activity.cards` is empty. */
  activity: LiveActivityProps;
  staleAtMs: number | null;
}

export interface LockScreen {
  publish: (content: LockScreenContent) => Promise<void>;
}

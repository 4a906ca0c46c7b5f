import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isAsking: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Call before leaving the screen after a save. */
  allowLeaving: () => void;
}

/** Intercepts Cancel, Android's back button and the iOS back swipe. Render `DiscardSheet` with the result. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [leaveScreen, setLeaveScreen] = useState<(() => void) | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setLeaveScreen(() => () => navigation.dispatch(data.action));
  });

  return {
    isAsking: leaveScreen !== null,
    confirmDiscard() {
      setLeaveScreen(null);
      leaveScreen?.();
    },
    cancelDiscard: () => setLeaveScreen(null),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}

import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Re-renders only when the primitive that `deriveValue` computes from the current time changes. */
export function useCurrentTime<Value extends string | number>(deriveValue: (nowMs: number) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now()));
}

export function useToday(): string {
  return useCurrentTime(toCalendarDate);
}

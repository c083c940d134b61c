import { useBackgroundSync } from '../../hooks/useBackgroundSync';
import { useReminders } from '../../hooks/useReminders';
import { usePendingShareLink } from '../../hooks/useShareLinks';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import { navigationRef } from '../../navigation/navigationRef';

function openEvent(eventId: string): void {
  navigationRef.navigate('EventDetail', { eventId });
}

/** Background work that runs while a user is signed in and navigation is ready. */
export function SignedInTasks() {
  useBackgroundSync();
  useUploadQueue();
  useReminders(openEvent);
  usePendingShareLink();
  return null;
}

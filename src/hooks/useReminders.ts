import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { systemNotifier } from '../device/reminders/systemNotifier';
import { systemReminders } from '../device/reminders/systemReminders';
import { refreshAlertAccess, useAlertAccessStore } from '../stores/alertAccessStore';
import { useDatabase } from './useDatabase';

/**
 * Keeps the device's reminders in step with the schedule while mounted.
 * Unmounting cancels nothing, because Android also unmounts the app when it destroys the activity.
 */
export function useReminders(onOpenEvent: (eventId: string) => void): void {
  const database = useDatabase();
  const access = useAlertAccessStore((state) => state.access);
  const openEvent = useEffectEvent(onOpenEvent);

  useEffect(() => systemNotifier.subscribeToTaps((eventId) => openEvent(eventId)), []);

  useEffect(() => {
    void refreshAlertAccess();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshAlertAccess().then(systemReminders.refresh);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (access === null) return undefined;
    void (access === 'granted' ? systemReminders.start(database) : systemReminders.cancelAll());
    return systemReminders.stop;
  }, [access, database]);
}

import { create } from 'zustand';
import type { AlertAccess } from '../device/reminders/notifier';
import { systemNotifier } from '../device/reminders/systemNotifier';

/** `access` is `null` until it has been read from the system. */
export const useAlertAccessStore = create<{ access: AlertAccess | null }>(() => ({ access: null }));

export async function refreshAlertAccess(): Promise<void> {
  useAlertAccessStore.setState({ access: await systemNotifier.getAccess() });
}

export async function requestAlertAccess(): Promise<void> {
  useAlertAccessStore.setState({ access: await systemNotifier.requestAccess() });
}

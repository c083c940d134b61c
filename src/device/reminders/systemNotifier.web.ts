import type { AlertAccess, Notifier, ReminderNotification } from './notifier';

// Polling the clock survives a sleeping laptop and delays above setTimeout's maximum of 24.8 days.
const POLL_INTERVAL_MS = 5_000;

const tapListeners = new Set<(eventId: string) => void>();
let pendingNotifications: readonly ReminderNotification[] = [];
let pollTimer: ReturnType<typeof setInterval> | undefined;

/** iOS browsers have no `Notification`, and on Android its constructor throws. */
function isSupported(): boolean {
  return 'Notification' in window && !navigator.userAgent.includes('Android');
}

function convertPermission(permission: NotificationPermission): AlertAccess {
  return permission === 'default' ? 'undetermined' : permission;
}

function showNotification({ eventId, title, body }: ReminderNotification): void {
  const notification = new Notification(title, { body, tag: eventId, requireInteraction: true });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(eventId));
  });
}

function showDueNotifications(): void {
  const now = Date.now();
  const dueNotifications = pendingNotifications.filter(({ triggerTime }) => triggerTime <= now);
  pendingNotifications = pendingNotifications.filter(({ triggerTime }) => triggerTime > now);
  dueNotifications.forEach(showNotification);
}

export const systemNotifier: Notifier = {
  deliversInBackground: false,

  openSettings: null,

  getAccess: async () => (isSupported() ? convertPermission(Notification.permission) : 'unavailable'),

  requestAccess: async () =>
    isSupported() ? convertPermission(await Notification.requestPermission()) : 'unavailable',

  async replacePending(notifications) {
    // A reminder that became due since the last poll is no longer in the new plan.
    showDueNotifications();
    clearInterval(pollTimer);
    pendingNotifications = notifications;
    if (notifications.length > 0) pollTimer = setInterval(showDueNotifications, POLL_INTERVAL_MS);
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => {
      tapListeners.delete(listener);
    };
  },
};

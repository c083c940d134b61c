import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { AlertAccess, Notifier } from './notifier';

const CHANNEL_ID = 'schedule-reminders';

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts.channelName', { ns: 'schedule' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): AlertAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const systemNotifier: Notifier = {
  deliversInBackground: true,

  openSettings: () => Linking.openSettings(),

  getAccess: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestAccess() {
    // Android 13 shows the prompt only once a channel exists.
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async replacePending(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (notifications.length > 0) await createChannel();
    await Promise.all(
      notifications.map(({ eventId, title, body, triggerTime }) =>
        Notifications.scheduleNotificationAsync({
          identifier: eventId,
          content: { title, body, sound: true },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerTime, channelId: CHANNEL_ID },
        }),
      ),
    );
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // Otherwise the next sign-in would open the same event again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

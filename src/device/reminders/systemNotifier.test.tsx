import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { systemNotifier } from './systemNotifier';

const notifications = jest.mocked(Notifications);
const TAP = { notification: { request: { identifier: 'event-1' } } } as Notifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());

describe('systemNotifier', () => {
  it('schedules a date trigger under the id of the event', async () => {
    await systemNotifier.replacePending([
      { eventId: 'event-1', title: 'Points race', body: 'Race', triggerTime: 5_000 },
    ]);
    expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ identifier: 'event-1', content: { title: 'Points race' }, trigger: { type: 'date', date: 5_000 } }],
    ]);
  });

  it('creates a channel for the permission prompt on Android only', async () => {
    await systemNotifier.requestAccess();
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('reports a final refusal as denied', async () => {
    expect(await systemNotifier.requestAccess()).toBe('denied');
  });

  it('reports and clears the tap that launched the app', () => {
    const listener = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValueOnce(TAP);
    systemNotifier.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['event-1']]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

/** `unavailable` is a browser that cannot show notifications at all. */
export type AlertAccess = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface ReminderNotification {
  eventId: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  triggerTime: number;
}

export interface Notifier {
  /** Whether a notification is delivered while the app is closed. */
  deliversInBackground: boolean;
  getAccess(): Promise<AlertAccess>;
  /** Shows the system's permission prompt, where it may still be shown. */
  requestAccess(): Promise<AlertAccess>;
  /** Opens the system settings in which denied access can be granted. `null` in a browser, which cannot. */
  openSettings: (() => Promise<void>) | null;
  /** Cancels every pending notification and schedules `notifications` instead. */
  replacePending(notifications: readonly ReminderNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (eventId: string) => void): () => void;
}

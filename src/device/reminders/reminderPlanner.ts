import type { ScheduleEvent } from '@crossweight/core/records/scheduleEvent';
import type { Database } from '../../db/database';
import { loadReminderPlan } from '../../db/schedule/scheduleQueries';
import type { Notifier, ReminderNotification } from './notifier';

interface PlannerDependencies {
  notifier: Pick<Notifier, 'replacePending'>;
  getCurrentTime(): number;
  describeEvent(event: ScheduleEvent): string;
  onError(error: unknown): void;
}

/** A returned promise resolves once the notifier holds the resulting plan. */
export interface ReminderPlanner {
  /** Plans now, and again after each local or synced change to the events of `database`. */
  start(database: Database): Promise<void>;
  /** Plans again, to fill the slots of the reminders that have been delivered. */
  refresh(): Promise<void>;
  /** Stops planning. Pending reminders stay scheduled. */
  stop(): void;
  /** Stops planning and cancels every pending reminder. */
  cancelAll(): Promise<void>;
}

export function createReminderPlanner({
  notifier,
  getCurrentTime,
  describeEvent,
  onError,
}: PlannerDependencies): ReminderPlanner {
  let source: { database: Database; unsubscribe(): void } | null = null;
  let lastUpdate = Promise.resolve();

  // Updates run one at a time: otherwise a slow one could schedule reminders after a sign-out.
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update).catch(onError);
    return lastUpdate;
  }

  async function listNotifications(database: Database): Promise<ReminderNotification[]> {
    const plan = await loadReminderPlan(database, getCurrentTime());
    return plan.map(({ event, triggerTime }) => ({
      eventId: event.id,
      title: event.title,
      body: describeEvent(event),
      triggerTime,
    }));
  }

  function refresh(): Promise<void> {
    return enqueueUpdate(async () => {
      if (source) await notifier.replacePending(await listNotifications(source.database));
    });
  }

  function stop(): void {
    source?.unsubscribe();
    source = null;
  }

  return {
    refresh,
    stop,
    start(database) {
      stop();
      source = { database, unsubscribe: database.subscribe(['schedule_events'], refresh) };
      return refresh();
    },
    cancelAll() {
      stop();
      return enqueueUpdate(() => notifier.replacePending([]));
    },
  };
}

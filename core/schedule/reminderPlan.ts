import type { ScheduleEvent } from '../records/scheduleEvent';

/** iOS keeps only 64 pending notifications for an app. */
const MAX_PLANNED_REMINDERS = 60;
const MS_PER_MINUTE = 60_000;

export interface PlannedReminder {
  event: ScheduleEvent;
  /** Epoch milliseconds. */
  triggerTime: number;
}

export function getTriggerTime({
  date,
  reminderMinutes,
}: Pick<ScheduleEvent, 'date' | 'reminderMinutes'>): number | null {
  return reminderMinutes === null ? null : Date.parse(date) - reminderMinutes * MS_PER_MINUTE;
}

/** The reminders that trigger soonest after `now`, in trigger order. */
export function planReminders(events: readonly ScheduleEvent[], now: number): PlannedReminder[] {
  return events
    .flatMap((event) => {
      const triggerTime = getTriggerTime(event);
      return triggerTime !== null && triggerTime > now ? [{ event, triggerTime }] : [];
    })
    .sort((left, right) => left.triggerTime - right.triggerTime)
    .slice(0, MAX_PLANNED_REMINDERS);
}

import { z } from 'zod';
import { calendarDateSchema } from '../records/fields';
import { scheduleEventSchema, type ScheduleEvent, type ScheduleEventType } from '../records/scheduleEvent';
import { convertToLocal, countWeeklyOccurrences } from './eventDates';

/** One year of weekly events. */
const MAX_OCCURRENCES = 53;

export const REMINDER_CHOICES = [0, 30, 60, 180, 1_440, 4_320, 10_080];

const eventFormSchema = z.object({
  title: z.string().trim().pipe(scheduleEventSchema.shape.title),
  type: scheduleEventSchema.shape.type,
  track: scheduleEventSchema.shape.track.unwrap().trim(),
  date: calendarDateSchema,
  time: z.iso.time({ precision: -1 }),
  reminderMinutes: scheduleEventSchema.shape.reminderMinutes.unwrap(),
  notes: scheduleEventSchema.shape.notes.unwrap(),
  isWeekly: z.boolean(),
  repeatUntil: z.string(),
});
export type EventFormValues = z.infer<typeof eventFormSchema>;

export function defineEventFormSchema(messages: { repeatTooShort: string; repeatTooLong: string }) {
  return eventFormSchema.superRefine(({ isWeekly, date, repeatUntil }, context) => {
    const count = countWeeklyOccurrences(date, repeatUntil);
    if (!isWeekly || (count >= 2 && count <= MAX_OCCURRENCES)) return;
    const message = count > MAX_OCCURRENCES ? messages.repeatTooLong : messages.repeatTooShort;
    context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
  });
}

export function buildNewEventValues(date: string): EventFormValues {
  return {
    title: '',
    type: 'race',
    track: '',
    date,
    time: '19:00',
    reminderMinutes: null,
    notes: '',
    isWeekly: false,
    repeatUntil: '',
  };
}

export function convertEventToFormValues({
  title,
  type,
  track,
  date,
  reminderMinutes,
  notes,
}: ScheduleEvent): EventFormValues {
  return { title, type, track, ...convertToLocal(date), reminderMinutes, notes, isWeekly: false, repeatUntil: '' };
}

/** Races and tests take place at a track, and can have a weekend. */
export function isTrackEvent(type: ScheduleEventType): boolean {
  return type === 'race' || type === 'test';
}

import { buildCalendarFile, type CalendarContent } from '@crossweight/core/schedule/calendarFile';
import { randomUUID } from 'expo-crypto';
import { saveFile } from './files';

// A polyfill: ical-generator calls the global `crypto.randomUUID`, and Hermes has no `crypto`.
globalThis.crypto ??= { randomUUID } as Crypto;

export function saveCalendarFile(year: string, content: CalendarContent): Promise<void> {
  return saveFile({ name: `crossweight-${year}.ics`, mimeType: 'text/calendar', content: buildCalendarFile(content) });
}

/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone Pacific/Honolulu
 */
import ICAL from 'ical.js';
import { buildEvent, buildScheduledWeekend } from '../../test/fixtures/schedule/builders';
import { buildCalendarFile } from './calendarFile';

/** Reads the file back with ical.js, which shares no code with the writer. */
function parseOnlyEvent(content: Partial<Parameters<typeof buildCalendarFile>[0]>) {
  const file = buildCalendarFile({ name: 'Racing 2026', events: [], weekends: [], ...content });
  const components = ICAL.Component.fromString(file).getAllSubcomponents('vevent');
  expect(components).toHaveLength(1);
  return new ICAL.Event(components[0]);
}

describe('buildCalendarFile', () => {
  it.each([
    'Heats, B-main; feature\nGates at 4, racing at 7',
    'Race\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Other',
    `Nürburgring \\ "GP" ${'🏁'.repeat(40)}`,
  ])('round-trips the title %j', (title) => {
    expect(parseOnlyEvent({ events: [buildEvent({ title, reminderMinutes: 60 })] }).summary).toBe(title);
  });

  it('round-trips the id, instant, track and notes', () => {
    const event = buildEvent({ date: '2026-06-13T19:00:00-05:00', track: 'Knoxville, IA', notes: 'Fuel\nTires' });
    const { uid, startDate, location, description } = parseOnlyEvent({ events: [event] });
    expect([uid, startDate.toString(), location, description]).toEqual([
      event.id,
      '2026-06-14T00:00:00Z',
      event.track,
      event.notes,
    ]);
  });

  it.each([0, 30, 1_440, 10_080])('writes an alarm %i minutes before the event', (reminderMinutes) => {
    const alarm = parseOnlyEvent({ events: [buildEvent({ reminderMinutes })] }).component.getFirstSubcomponent(
      'valarm',
    )!;
    const trigger = alarm.getFirstPropertyValue('trigger') as ICAL.Duration;
    expect(trigger.toSeconds()).toBeCloseTo(-reminderMinutes * 60);
  });

  it('writes no alarm for an event without a reminder', () => {
    expect(parseOnlyEvent({ events: [buildEvent()] }).component.getAllSubcomponents('valarm')).toEqual([]);
  });

  it('writes a weekend as whole days with an exclusive end', () => {
    const { startDate, endDate } = parseOnlyEvent({ weekends: [buildScheduledWeekend('2026-06-12', '2026-06-13')] });
    expect([startDate.toString(), endDate.toString()]).toEqual(['2026-06-12', '2026-06-14']);
  });
});

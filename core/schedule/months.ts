import dayjs from 'dayjs';
import { calendarDateSchema } from '../records/fields';

// A month is `YYYY-MM`.

export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Reads the month and the selected day from URL parameters, ignoring malformed ones. */
export function parseScheduleView(parameters: { month?: string; date?: string }, today: string) {
  const selectedDate = calendarDateSchema.safeParse(parameters.date).data ?? null;
  const firstDate = calendarDateSchema.safeParse(`${parameters.month}-01`).data;
  return { month: getMonth(selectedDate ?? firstDate ?? today), selectedDate };
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

export function getMonthRange(month: string): DateRange {
  return { firstDate: `${month}-01`, lastDate: `${month}-${dayjs(month).daysInMonth()}` };
}

export function getSeasonRange(year: string): DateRange {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

/** Rows of seven dates, Sunday first. `null` pads the days of the adjacent months. */
export function buildMonthGrid(month: string): (string | null)[][] {
  const firstDay = dayjs(month);
  const weekCount = Math.ceil((firstDay.day() + firstDay.daysInMonth()) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, weekday) => {
      const dayOfMonth = weekIndex * 7 + weekday - firstDay.day() + 1;
      const isInMonth = dayOfMonth >= 1 && dayOfMonth <= firstDay.daysInMonth();
      return isInMonth ? `${month}-${String(dayOfMonth).padStart(2, '0')}` : null;
    }),
  );
}

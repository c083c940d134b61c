import { z } from 'zod';

export const doubtCodeSchema = z.enum([
  'low_confidence',
  'repaired',
  'inconsistent',
  'short_lap',
  'long_lap',
  'lap_number',
  'partial_lap',
  'unsure_column',
]);
export type DoubtCode = z.infer<typeof doubtCodeSchema>;

export const runLapSchema = z.object({ lapNumber: z.int(), timeMs: z.int(), doubt: doubtCodeSchema.optional() });
export type RunLap = z.infer<typeof runLapSchema>;

/** One competitor's laps, sorted by lap number. `label` holds the car number and name as the source gives them. */
export const runSchema = z.object({
  label: z.string(),
  laps: z.array(runLapSchema),
  /** Numbered rows whose time cell has digits but is not a time. The preview offers them for correction. */
  unreadLaps: z.array(z.object({ lapNumber: z.int(), text: z.string() })).optional(),
});
export type Run = z.infer<typeof runSchema>;

/** One row of a results board. */
export const standingSchema = z.object({
  label: z.string(),
  position: z.int().nullable(),
  lapsRun: z.int().nullable(),
  bestLapMs: z.int().nullable(),
  doubt: doubtCodeSchema.optional(),
});
export type Standing = z.infer<typeof standingSchema>;

/** The runs that result if the column named `heading` holds the lap times. */
export const timeColumnSchema = z.object({
  heading: z.string(),
  /** The laps are the differences between the column's rows. */
  isDerived: z.boolean(),
  runs: z.array(runSchema),
});
export type TimeColumn = z.infer<typeof timeColumnSchema>;

export const timingReadingSchema = z.object({
  runs: z.array(runSchema),
  standings: z.array(standingSchema),
  /** Empty unless the layout is ambiguous; then the first entry is the one that `runs` came from. */
  timeColumns: z.array(timeColumnSchema),
  /** Set by the scanner when the racer should retake the photo. */
  isPoorPhoto: z.boolean().optional(),
});
export type TimingReading = z.infer<typeof timingReadingSchema>;

export function hasTimingData({ runs, standings }: TimingReading): boolean {
  return runs.length + standings.length > 0;
}

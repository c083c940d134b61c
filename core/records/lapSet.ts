import { z } from 'zod';
import { countSchema, recordIdSchema } from './fields';

export const MAX_LAPS_PER_SESSION = 5_000;
export const MAX_LAP_TIME_MS = 24 * 60 * 60 * 1000 - 1;

export const lapTimeMsSchema = z.int().min(1).max(MAX_LAP_TIME_MS);

export const lapSchema = z.object({
  lapNumber: countSchema,
  timeMs: lapTimeMsSchema,
  source: z.enum(['csv', 'scan', 'manual']),
});
export type Lap = z.infer<typeof lapSchema>;
export type LapTime = Pick<Lap, 'lapNumber' | 'timeMs'>;

/** All laps of a session form one record, so that two devices' imports cannot interleave. */
export const lapSetSchema = z.object({
  sessionId: recordIdSchema,
  laps: z.array(lapSchema).max(MAX_LAPS_PER_SESSION),
});
export type LapSet = z.infer<typeof lapSetSchema> & { id: string };

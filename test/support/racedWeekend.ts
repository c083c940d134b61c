import type { SetupValues } from '@crossweight/core/records/fields';
import type { RecordInput } from '@crossweight/core/records/recordTypes';
import type { RecordToSave } from '../../src/db/database';
import { buildFeedback, buildLapSet, buildSession, buildSessionSetup, buildWeekend } from './recordBuilders';

export interface RunDescription extends Partial<RecordInput<'session'>> {
  values?: SetupValues;
  feedback?: Partial<RecordInput<'feedback'>>;
  lapTimesMs?: number[];
}

/** A weekend with one session for each of `runs`. `records` holds all of it but the vehicle. */
export function buildRacedWeekend(
  vehicle: { id: string },
  overrides: Partial<RecordInput<'weekend'>>,
  runs: RunDescription[],
) {
  const weekend = buildWeekend(vehicle, overrides);
  const records: RecordToSave[] = [weekend];
  const sessions = runs.map(({ values, feedback, lapTimesMs, ...sessionFields }, index) => {
    const session = buildSession(weekend, { order: index + 1, ...sessionFields });
    records.push(session, buildSessionSetup(vehicle, session, values));
    if (feedback) records.push(buildFeedback(session, feedback));
    if (lapTimesMs) records.push(buildLapSet(session, lapTimesMs));
    return session;
  });
  return { weekend, sessions, records };
}

import { summarizeLaps } from '@crossweight/core/laps/statistics';
import type { Feedback } from '@crossweight/core/records/feedback';
import type { Lap } from '@crossweight/core/records/lapSet';
import type { Session } from '@crossweight/core/records/session';
import type { Setup } from '@crossweight/core/records/setup';
import type { Vehicle } from '@crossweight/core/records/vehicle';
import type { Weekend } from '@crossweight/core/records/weekend';
import type { Reader } from '../database';
import { getRecord, listRecords } from '../records';
import { listSessionLaps } from '../timing/sessionLaps';

export const SETUP_CONTEXT_TABLES = ['vehicles', 'weekends', 'sessions', 'setups', 'feedbacks', 'lap_sets'] as const;

export interface SetupRun {
  session: Session;
  weekend: Weekend;
  feedback: Feedback | null;
  laps: Lap[];
  bestLapMs: number | null;
}

export interface SetupContext {
  setup: Setup;
  vehicle: Vehicle;
  /** The session that ran the setup; `null` for a base setup. */
  run: SetupRun | null;
}

async function loadRun(reader: Reader, session: Session): Promise<SetupRun | null> {
  const [weekend, [feedback = null], laps] = await Promise.all([
    getRecord(reader, 'weekend', session.weekendId),
    listRecords(reader, 'feedback', { where: 'session_id = ?', parameters: [session.id] }),
    listSessionLaps(reader, session.id),
  ]);
  return weekend && { session, weekend, feedback, laps, bestLapMs: summarizeLaps(laps).bestLapMs ?? session.bestLapMs };
}

export async function loadSetupContext(reader: Reader, setupId: string | undefined): Promise<SetupContext | null> {
  if (!setupId) return null;
  const parameters = [setupId];
  const [setup, [vehicle], [session]] = await Promise.all([
    getRecord(reader, 'setup', setupId),
    listRecords(reader, 'vehicle', { where: 'id = (SELECT vehicle_id FROM setups WHERE id = ?)', parameters }),
    listRecords(reader, 'session', { where: 'setup_id = ?', parameters }),
  ]);
  if (!setup || !vehicle) return null;
  return { setup, vehicle, run: session ? await loadRun(reader, session) : null };
}

/** `null` if neither setup exists. */
export async function loadSetupPair(
  reader: Reader,
  leftSetupId: string | undefined,
  rightSetupId: string | undefined,
): Promise<{ left: SetupContext | null; right: SetupContext | null; templateId: string } | null> {
  const [left, right] = await Promise.all([
    loadSetupContext(reader, leftSetupId),
    loadSetupContext(reader, rightSetupId),
  ]);
  const vehicle = (left ?? right)?.vehicle;
  return vehicle ? { left, right, templateId: vehicle.templateId } : null;
}

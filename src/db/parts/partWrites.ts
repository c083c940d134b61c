import { getDefaultPriorCount } from '@crossweight/core/parts/cutoff';
import type { PartActionInput } from '@crossweight/core/parts/partForms';
import { installPart, rebuildPart, removePart, type PartAction } from '@crossweight/core/parts/partChanges';
import type { Part } from '@crossweight/core/records/part';
import type { RecordInput } from '@crossweight/core/records/recordTypes';
import type { Reader, Transaction } from '../database';
import { getRecord } from '../records';
import { requireFound } from '../requireFound';
import { listDaySessions } from './sessionRuns';

interface DayPosition {
  vehicleId: string | null;
  date: string | null;
  /** The number of that day's sessions that precede the change. `null` selects the default. */
  priorCount: number | null;
  isBackdatedInstall?: boolean;
}

async function listPriorSessionIds(
  reader: Reader,
  { vehicleId, date, priorCount, isBackdatedInstall = false }: DayPosition,
): Promise<string[]> {
  if (vehicleId === null || date === null) return [];
  const sessions = await listDaySessions(reader, vehicleId, date);
  return sessions.slice(0, priorCount ?? getDefaultPriorCount(sessions, isBackdatedInstall)).map(({ id }) => id);
}

export async function createPart(
  transaction: Transaction,
  data: RecordInput<'part'>,
  { today, priorCount }: { today: string; priorCount: number | null },
): Promise<string> {
  const { vehicleId = null, installDate = null } = data;
  const date = vehicleId === null ? null : installDate;
  const position = { vehicleId, date, priorCount, isBackdatedInstall: date !== today };
  const partId = transaction.generateId();
  const installPriorSessionIds = await listPriorSessionIds(transaction, position);
  await transaction.saveRecord('part', partId, { ...data, installDate: date, installPriorSessionIds });
  return partId;
}

/** Applies `change` to the stored part, which a sync may have made newer than the one on screen. */
export async function changePart(
  transaction: Transaction,
  partId: string,
  change: (part: Part) => Part | Promise<Part>,
): Promise<void> {
  const part = requireFound(await getRecord(transaction, 'part', partId), 'part', partId);
  await transaction.patchRecord('part', partId, await change(part));
}

export function updatePart(
  transaction: Transaction,
  partId: string,
  patch: Partial<Part>,
  { today, priorCount }: { today: string; priorCount: number | null },
): Promise<void> {
  return changePart(transaction, partId, async (storedPart) => {
    const part = { ...storedPart, ...patch };
    const { vehicleId, installDate: date } = part;
    if (date === storedPart.installDate && priorCount === null) return part;
    const position = { vehicleId, date, priorCount, isBackdatedInstall: date !== today };
    return { ...part, installPriorSessionIds: await listPriorSessionIds(transaction, position) };
  });
}

export function applyPartAction(
  transaction: Transaction,
  partId: string,
  { action, today, date, ...input }: PartActionInput & { action: PartAction; today: string },
): Promise<void> {
  return changePart(transaction, partId, async (part) => {
    const source = { vehicleId: part.vehicleId, date, priorCount: input.sourcePriorCount };
    const target = {
      vehicleId: input.vehicleId,
      date,
      priorCount: input.targetPriorCount,
      isBackdatedInstall: date !== today,
    };
    const priorSessionIds = [
      ...(await listPriorSessionIds(transaction, source)),
      ...(await listPriorSessionIds(transaction, target)),
    ];
    const cutoff = { date, priorSessionIds };
    if (action === 'rebuild') return rebuildPart(part, cutoff, input.note);
    return input.vehicleId === null ? removePart(part, cutoff) : installPart(part, input.vehicleId, cutoff);
  });
}

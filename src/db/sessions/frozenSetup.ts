import { deriveFrozenSetupId } from '@crossweight/core/records/derivedIds';
import type { Setup } from '@crossweight/core/records/setup';
import type { Weekend } from '@crossweight/core/records/weekend';
import { getTemplate } from '@crossweight/core/templates/templates';
import type { Reader, Transaction } from '../database';
import { getRecord, listRecords } from '../records';
import { listBaseSetups } from '../setups/baseSetups';
import type { SessionTimeline } from './sessionTimeline';
import { getSetupName } from './setupName';

export type SetupContent = Pick<Setup, 'values' | 'templateVersion'>;

async function findLastRacedSetup(reader: Reader, { vehicleId, startDate }: Weekend): Promise<Setup | undefined> {
  const [setup] = await listRecords(reader, 'setup', {
    where: `id = (
      SELECT sessions.setup_id FROM weekends JOIN sessions ON sessions.weekend_id = weekends.id
      WHERE weekends.vehicle_id = ? AND weekends.start_date <= ?
      ORDER BY weekends.start_date DESC, (SELECT max(started_at) FROM sessions WHERE weekend_id = weekends.id) DESC,
        sessions."order" DESC, sessions.id DESC
      LIMIT 1
    )`,
    parameters: [vehicleId, startDate],
  });
  return setup;
}

/** The weekend's chosen setup; without one, the vehicle as last raced, or else its newest base setup. */
async function findStartingSetup(reader: Reader, weekend: Weekend): Promise<Setup | undefined> {
  const chosenSetup = weekend.baseSetupId ? await getRecord(reader, 'setup', weekend.baseSetupId) : null;
  return (
    chosenSetup ?? (await findLastRacedSetup(reader, weekend)) ?? (await listBaseSetups(reader, weekend.vehicleId))[0]
  );
}

/** Copies the starting setup into the weekend, so that editing or deleting the original rewrites no history. */
export async function freezeStartingSetup(
  transaction: Transaction,
  { weekend, vehicle }: SessionTimeline,
): Promise<SetupContent> {
  const source = await findStartingSetup(transaction, weekend);
  const content = {
    values: source?.values ?? {},
    templateVersion: source?.templateVersion ?? getTemplate(vehicle.templateId).version,
  };
  await transaction.saveRecord('setup', deriveFrozenSetupId(weekend.id), {
    ...content,
    vehicleId: vehicle.id,
    weekendId: weekend.id,
    kind: 'session',
    name: source ? await getSetupName(transaction, source) : '',
    updatedAt: new Date().toISOString(),
  });
  return content;
}

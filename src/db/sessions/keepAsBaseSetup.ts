import type { Setup } from '@crossweight/core/records/setup';
import type { Transaction } from '../database';
import { createBaseSetup } from '../setups/baseSetups';
import { getSetupName } from './setupName';

/** Copies a session's setup into a new base setup, named after the session and its track. */
export async function keepAsBaseSetup(
  transaction: Transaction,
  setup: Setup,
): Promise<{ setupId: string; name: string }> {
  const name = await getSetupName(transaction, setup);
  return { setupId: await createBaseSetup(transaction, { ...setup, name }), name };
}

import type { AccountUser } from '@crossweight/core/accounts/schemas';
import type { User } from '@crossweight/core/records/user';
import type { UnitPreferences } from '@crossweight/core/units/preferences';
import type { Reader, Transaction } from '../database';
import { listRecords } from '../records';

/** The device holds one account's records, so there is at most one. */
export async function findUserRecord(reader: Reader): Promise<User | null> {
  const [user] = await listRecords(reader, 'user', { limit: 1 });
  return user ?? null;
}

export function saveUserRecord(
  transaction: Transaction,
  user: AccountUser,
  { units, pressureUnit }: UnitPreferences,
): Promise<void> {
  const { id, email, displayName, createdAt } = user;
  return transaction.saveRecord('user', id, { email, displayName, createdAt, units, pressureUnit });
}

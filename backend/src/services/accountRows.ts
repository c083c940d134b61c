import type { AccountUser } from '@crossweight/core/accounts/schemas';
import type { User } from '@crossweight/core/records/user';
import type { Queryable } from '../db/pool';
import { UnauthorizedError } from '../errors';

export interface AccountRow {
  id: string;
  email: string;
  display_name: string;
  password_hash: string | null;
  google_subject: string | null;
  created_at: Date;
}

/** The API's `user`: the account, with the units of its synced record. */
export async function loadUser(client: Queryable, row: AccountRow): Promise<AccountUser & Pick<User, 'units'>> {
  const { rows } = await client.query<Pick<User, 'units'>>('SELECT units FROM users WHERE user_id = $1', [row.id]);
  return {
    units: rows[0]?.units ?? 'imperial',
    id: row.id,
    email: row.email,
    displayName: row.display_name,
    createdAt: row.created_at.toISOString(),
    hasPassword: row.password_hash !== null,
    hasGoogle: row.google_subject !== null,
  };
}

/** Throws `UnauthorizedError` if the account was deleted after the request was authenticated. */
export async function getAccount(client: Queryable, userId: string): Promise<AccountRow> {
  const { rows } = await client.query<AccountRow>('SELECT * FROM accounts WHERE id = $1', [userId]);
  if (!rows[0]) throw new UnauthorizedError();
  return rows[0];
}

export async function findPasswordAccount(client: Queryable, email: string): Promise<AccountRow | undefined> {
  const { rows } = await client.query<AccountRow>(
    'SELECT * FROM accounts WHERE email = $1 AND password_hash IS NOT NULL',
    [email],
  );
  return rows[0];
}

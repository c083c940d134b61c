import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, createDatabase, runAdminQuery } from '../../dev/postgres';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty PostgreSQL database with a unique name. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `crossweight_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return {
    name,
    url: buildDatabaseUrl(name),
    async drop() {
      await runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

import { createTestDatabase } from './serverDatabase';
import { type ServerProcess, startServerProcess } from './serverProcess';

export interface ProductionServer extends ServerProcess {
  databaseUrl: string;
}

/** Runs the output of `npm run build` on a free port and a new database, which `stop` drops. */
export async function startProductionServer(): Promise<ProductionServer> {
  const database = await createTestDatabase();
  const server = await startServerProcess(['backend/dist/main.js'], { DATABASE_URL: database.url }).catch(
    async (error) => {
      await database.drop();
      throw error;
    },
  );
  return { ...server, databaseUrl: database.url, stop: () => server.stop().then(database.drop) };
}

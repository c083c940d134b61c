import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTestDatabase } from './serverDatabase';

export interface ProductionServer {
  url: string;
  databaseUrl: string;
  processId: number;
  stop(): Promise<void>;
}

/** Runs the output of `npm run build` on a free port and a new database, which `stop` drops. */
export async function startProductionServer(): Promise<ProductionServer> {
  const database = await createTestDatabase();
  const child = spawn(process.execPath, ['backend/dist/main.js'], {
    env: { ...process.env, DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  async function stop() {
    child.kill();
    await exited;
    await database.drop();
  }

  const port = await new Promise<number | null>((resolve) => {
    void exited.then(() => resolve(null));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server listening')) resolve(JSON.parse(line).port);
    });
  });
  if (port === null) {
    await stop();
    throw new Error('backend/dist/main.js exited before listening. Run `npm run build` first.');
  }
  return { url: `http://127.0.0.1:${port}`, databaseUrl: database.url, processId: child.pid!, stop };
}

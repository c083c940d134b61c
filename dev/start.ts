import { runDevCommand } from './devCommand';
import { buildDatabaseUrl, createDatabase, runAdminQuery } from './postgres';
import { runExpo } from './runExpo';
import { seedTestLogin } from './seedTestLogin';
import { startDevServer } from './server';
import { TEST_LOGIN } from './testLogin';

const DATABASE_NAME = 'crossweight_dev';
const METRO_PORT = 8081;

runDevCommand(METRO_PORT, async (options) => {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [DATABASE_NAME]);
  if (rowCount === 0) await createDatabase(DATABASE_NAME);

  const stopDevServer = await startDevServer(buildDatabaseUrl(DATABASE_NAME), options);
  const apiUrl = `http://${options.host}:${options.apiPort}`;
  await seedTestLogin(apiUrl);

  console.log(`
Crossweight  http://localhost:${options.metroPort}/app/
API          ${apiUrl}
Test login   ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
`);
  await runExpo(__dirname, options);
  await stopDevServer();
});

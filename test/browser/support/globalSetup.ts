import { startProductionServer } from '../../support/productionServer';

export default async function startSharedServer() {
  const server = await startProductionServer();
  process.env.TEST_SERVER_URL = server.url;
  return server.stop;
}

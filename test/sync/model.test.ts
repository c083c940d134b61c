import { loadNotebook } from '../../src/db/export/loadNotebook';
import { countUnsentChanges } from '../../src/db/sync/queue';
import { listReplacedVersions } from '../../src/db/sync/replacedVersions';
import { startTestServer, type TestServer } from '../support/server';
import { registerTestUser } from '../support/users';
import { generateSteps } from './modelSteps';
import { findTypedTexts, Simulation } from './simulation';

const SEED_COUNT = Number(process.env.SYNC_MODEL_SEEDS ?? 24);
const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

const time = { currentMs: Date.now() };
let server: TestServer;
let simulation: Simulation;

beforeAll(async () => {
  server = await startTestServer({ clock: { getTime: () => time.currentMs } });
});
beforeEach(async () => {
  simulation = new Simulation(server, await registerTestUser(server.url), time);
});
afterEach(() => simulation.devices.forEach((device) => device.close()));
afterAll(() => server.stop());

/** Runs the seed's steps, then two fault-free syncs on every device. */
async function runSimulation(seed: number, deviceCount: number) {
  for (let index = 0; index < deviceCount; index++) await simulation.addDevice();
  for (const step of generateSteps(seed, deviceCount)) await simulation.runStep(step);
  for (const device of [...simulation.devices, ...simulation.devices]) await device.sync();
  const versionLists = await Promise.all(simulation.devices.map((device) => listReplacedVersions(device.database)));
  return { replacedVersions: versionLists.flat() };
}

test.each(seeds)('three devices converge and lose nothing that was typed (seed %i)', async (seed) => {
  const { replacedVersions } = await runSimulation(seed, 3);

  const newDevice = await simulation.addDevice();
  await newDevice.sync();
  const serverRecords = await loadNotebook(newDevice.database);
  for (const { database } of simulation.devices) {
    expect(await countUnsentChanges(database)).toBe(0);
    expect(await loadNotebook(database)).toEqual(serverRecords);
  }
  const survivingTexts = findTypedTexts([serverRecords, replacedVersions]);
  expect([...simulation.expectedTexts].filter((text) => !survivingTexts.includes(text))).toEqual([]);
});

test.each(seeds.slice(0, SEED_COUNT / 5))('one device alone never sees a conflict (seed %i)', async (seed) => {
  const { replacedVersions } = await runSimulation(seed, 1);

  expect(replacedVersions).toEqual([]);
});

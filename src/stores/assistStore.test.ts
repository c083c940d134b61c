import { assistContextSchema } from '@crossweight/core/assist/context';
import { createAssistantStandIn } from '../../dev/standIns/assistant';
import { createTestDeviceDatabase } from '../../test/support/deviceDatabase';
import { buildBaseSetup, buildVehicle } from '../../test/support/recordBuilders';
import { listAssistHistory } from '../db/assist/assistRequests';
import type { Database } from '../db/database';
import { getRecord } from '../db/records';
import { createAssistantClient, type Assistant } from '../services/assistant';
import { ApiError, createHttpClient } from '../services/httpClient';
import { sendAssistRequest } from './assistStore';

const vehicle = buildVehicle();
const setup = buildBaseSetup(vehicle);
const context = assistContextSchema.parse({ templateId: 'sprint_car', values: {}, units: 'metric', question: 'Loose' });
const workingAssistant = createAssistantStandIn(() => false);
let database: Database;

beforeEach(async () => {
  database = await createTestDeviceDatabase();
  await database.runTransaction((transaction) => transaction.saveRecords([vehicle, setup]));
});

async function sendAndListStatuses(assistant: Assistant) {
  await sendAssistRequest(database, assistant, (await getRecord(database, 'setup', setup.id))!, context);
  return (await listAssistHistory(database, vehicle.id, 10)).map(({ request }) => request.status);
}

test('stores an answered request as done', async () => {
  expect(await sendAndListStatuses(workingAssistant)).toEqual(['done']);
});

test('stores a request without network as failed', async () => {
  expect(await sendAndListStatuses(createAssistantStandIn(() => true))).toEqual(['failed']);
});

test('stores a refused request as failed', async () => {
  const requestAdvice = () => Promise.reject(new ApiError(429, 'rate_limited', 'Rate limit exceeded'));
  expect(await sendAndListStatuses({ ...workingAssistant, requestAdvice })).toEqual(['failed']);
});

test('discards the answer for a setup that was deleted in the meantime', async () => {
  async function requestAdvice() {
    await database.runTransaction((transaction) => transaction.deleteRecord('setup', setup.id));
    return workingAssistant.requestAdvice(context);
  }
  expect(await sendAndListStatuses({ ...workingAssistant, requestAdvice })).toEqual([]);
});

test('the HTTP client sets a timeout of 30 s', async () => {
  const sendRequest = jest.fn();
  await createAssistantClient({ ...createHttpClient('', { getToken: () => null }), sendRequest }).requestAdvice(
    context,
  );
  expect(sendRequest).toHaveBeenCalledWith({ method: 'POST', path: '/assist', body: context, timeoutMs: 30_000 });
});

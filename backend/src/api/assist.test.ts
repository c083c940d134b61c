import type { AssistAnswer } from '@crossweight/core/assist/context';
import supertest from 'supertest';
import { pushRecords } from '../../../dev/demoSeason/pushRecords';
import {
  buildFeedback,
  buildSession,
  buildSessionSetup,
  buildVehicle,
  buildWeekend,
} from '../../../test/support/recordBuilders';
import { startTestServer, type TestServer } from '../../../test/support/server';
import { registerTestUser, type TestUser } from '../../../test/support/users';

const CONTEXT = {
  templateId: 'sprint_car',
  values: { top_wing_setback: 100 },
  units: 'metric',
  feedback: { exit: ['loose'] },
};
const START_TIME = Date.parse('2026-06-12T23:00:00Z');

let server: TestServer;
let racer: TestUser;
let time = START_TIME;

beforeAll(async () => {
  server = await startTestServer({ clock: { getTime: () => time } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  time = START_TIME;
  racer = await registerTestUser(server.url);
});

function sendRequests(count: number) {
  return Promise.all(Array.from({ length: count }, () => racer.api.post('/assist').send(CONTEXT)));
}

async function fetchRequestsLeft({ api }: TestUser): Promise<number> {
  return (await api.get('/assist/quota').expect(200)).body.requestsLeft;
}

test('answers with suggestions and the quota', async () => {
  const { body } = await racer.api.post('/assist').send(CONTEXT).expect(200);
  expect(body).toMatchObject({ requestsLeft: 19, resetsAt: '2026-06-13T00:00:00.000Z' });
  expect(body.suggestions[0].edits).toMatchObject([{ fieldKey: 'top_wing_setback', direction: 'increase' }]);
});

test('requires a token', async () => {
  expect((await supertest(server.url).post('/assist').send(CONTEXT)).status).toBe(401);
});

test.each([
  ['neither feedback nor a question', { feedback: undefined }],
  ['empty feedback and a blank question', { feedback: { entry: [], text: '' }, question: '  ' }],
  ['an unknown class', { templateId: 'hovercraft' }],
  ['values of the wrong type', { values: [1] }],
  ['a malformed vehicleId', { vehicleId: "' OR 1=1" }],
  ['a question over the length limit', { question: 'x'.repeat(2_001) }],
])('rejects %s without counting it', async (_name, overrides) => {
  await racer.api
    .post('/assist')
    .send({ ...CONTEXT, ...overrides })
    .expect(400);
  expect(await fetchRequestsLeft(racer)).toBe(20);
});

describe('daily limit', () => {
  test('admits exactly 20 of 40 parallel requests', async () => {
    const statuses = (await sendRequests(40)).map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(20).fill(200), ...Array(20).fill(429)]);
  });

  test('counts each account separately', async () => {
    await sendRequests(3);
    expect([await fetchRequestsLeft(racer), await fetchRequestsLeft(await registerTestUser(server.url))]).toEqual([
      17, 20,
    ]);
  });

  test('resets at midnight UTC', async () => {
    await sendRequests(20);
    await racer.api.post('/assist').send(CONTEXT).expect(429).expect('Retry-After', '3600');
    time += 3_600_000;
    expect((await racer.api.post('/assist').send(CONTEXT)).body.requestsLeft).toBe(19);
  });
});

describe('history', () => {
  const vehicle = buildVehicle();
  const weekend = buildWeekend(vehicle);
  const sessionRecords = [1, 2].flatMap((order) => {
    const session = buildSession(weekend, { order, trackState: 'slick' });
    return [
      session,
      buildSessionSetup(vehicle, session, { top_wing_setback: order * 50 }),
      buildFeedback(session, { exitRating: order * 2 }),
    ];
  });

  async function fetchEvidence({ api }: TestUser) {
    const response = await api
      .post('/assist')
      .send({ ...CONTEXT, trackState: 'slick', vehicleId: vehicle.id })
      .expect(200);
    return (response.body as AssistAnswer).suggestions.flatMap(({ evidence }) => evidence?.text ?? []);
  }

  beforeEach(() => pushRecords(server.url, racer.token, [vehicle, weekend, ...sessionRecords]));

  test('comes from the synced sessions of the vehicle', async () => {
    expect(await fetchEvidence(racer)).toEqual(['Helped exit 1 of 1 time on a slick track']);
  });

  test('is not available to another account', async () => {
    expect(await fetchEvidence(await registerTestUser(server.url))).toEqual([]);
  });
});

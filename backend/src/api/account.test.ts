import { randomUUID } from 'node:crypto';
import { startTestServer, type TestServer } from '../../../test/support/server';
import {
  buildDelete,
  buildSave,
  pushChanges,
  pushSampleRecords,
  SAMPLE_EDITED_AT,
} from '../../../test/support/syncApi';
import { postLogin, registerTestUser } from '../../../test/support/users';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ mailer: { sendMail: async () => undefined } });
});
afterAll(() => server.stop());

/** Returns the row count of every table that has a `user_id` column. */
async function countRowsByTable(userId: string): Promise<Record<string, number>> {
  const { rows: tables } = await server.pool.query<{ table_name: string }>(
    "SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'",
  );
  const selectList = tables.map(
    ({ table_name: table }) => `(SELECT count(*) FROM ${table} WHERE user_id = $1) AS ${table}`,
  );
  return (await server.pool.query(`SELECT ${selectList.join(', ')}`, [userId])).rows[0];
}

async function registerUserWithData() {
  const account = await registerTestUser(server.url);
  const { api, user } = account;
  const records = await pushSampleRecords(account);
  await pushChanges(account, 'tablet', [
    buildDelete(records.frozenSetup, SAMPLE_EDITED_AT + 1),
    buildSave(records.vehicle, SAMPLE_EDITED_AT + 1, { name: 'Concurrent edit' }),
  ]);
  const share = await api.post('/shares').send({ setupId: records.baseSetup.id }).expect(201);
  await api.post('/auth/password-reset').send({ email: user.email }).expect(204);
  await api
    .post('/timing-uploads')
    .field({ id: randomUUID(), sessionId: records.session.id, kind: 'csv' })
    .attach('file', Buffer.from('lap,time\n1,14.2'), 'laps.csv')
    .expect(200);
  await api
    .post('/assist')
    .send({
      templateId: 'sprint_car',
      values: records.baseSetup.data.values,
      units: 'metric',
      question: 'loose on entry',
    })
    .expect(200);
  return { ...account, records, shareCode: share.body.code };
}

describe('DELETE /account', () => {
  it('empties every table of the user', async () => {
    const { api, user } = await registerUserWithData();
    const emptyTables = Object.entries(await countRowsByTable(user.id)).filter(([, rowCount]) => rowCount === 0);
    expect(emptyTables).toEqual([]);

    await api.delete('/account').expect(204);

    expect(new Set(Object.values(await countRowsByTable(user.id)))).toEqual(new Set([0]));
  });

  it("leaves another user's rows in place", async () => {
    const [deleted, remaining] = await Promise.all([registerUserWithData(), registerUserWithData()]);
    const expectedCounts = await countRowsByTable(remaining.user.id);
    await deleted.api.delete('/account').expect(204);
    expect(await countRowsByTable(remaining.user.id)).toEqual(expectedCounts);
  });

  it("ends the user's shares", async () => {
    const [owner, viewer] = await Promise.all([registerUserWithData(), registerTestUser(server.url)]);
    await owner.api.delete('/account').expect(204);
    await viewer.api.get(`/shares/${owner.shareCode}`).expect(404);
  });

  it('invalidates the token and the password', async () => {
    const { api, user } = await registerTestUser(server.url);
    await api.delete('/account').expect(204);
    await api.get('/account').expect(401);
    await postLogin(server.url, user.email).expect(401);
  });

  it('answers concurrent pushes with 200 or 401 and keeps none of their rows', async () => {
    const { api, user, records } = await registerUserWithData();
    async function pushUntilRefused(): Promise<number> {
      const changes = [buildSave({ ...records.vehicle, id: randomUUID() }, SAMPLE_EDITED_AT)];
      const { status } = await api.post('/sync/push').send({ deviceId: 'phone', changes });
      return status === 200 ? pushUntilRefused() : status;
    }

    const finalStatuses = Promise.all([pushUntilRefused(), pushUntilRefused()]);
    await api.get('/account');
    await api.delete('/account').expect(204);

    expect(await finalStatuses).toEqual([401, 401]);
    expect((await countRowsByTable(user.id)).vehicles).toBe(0);
  });
});

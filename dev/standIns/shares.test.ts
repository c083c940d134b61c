import { buildBaseSetup, buildVehicle } from '../../test/support/recordBuilders';
import { NetworkError } from '../../src/services/httpClient';
import { createSharesStandIn } from './shares';
import { createSyncStandIn } from './sync';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function shareBaseSetup() {
  const syncStandIn = createSyncStandIn(() => false);
  const shares = createSharesStandIn(() => false, syncStandIn);
  const vehicle = buildVehicle();
  const setup = buildBaseSetup(vehicle, { values: { cold_pressure_rr: 65 } });
  [vehicle, setup].forEach(syncStandIn.saveServerRecord);
  return { shares, ...(await shares.createShare({ setupId: setup.id, includeNote: true })) };
}

test('serves the snapshot of a synced setup', async () => {
  const { shares, code } = await shareBaseSetup();
  expect(await shares.fetchSnapshot(code)).toMatchObject({
    templateId: 'sprint_car',
    values: { cold_pressure_rr: 65 },
  });
});

test('rejects a revoked code with status 404', async () => {
  const { shares, code } = await shareBaseSetup();
  await shares.revokeShare(code);
  await expect(shares.fetchSnapshot(code)).rejects.toMatchObject({ status: 404 });
});

test('rejects with NetworkError while set to fail', async () => {
  const isFailing = () => true;
  const shares = createSharesStandIn(isFailing, createSyncStandIn(isFailing));
  await expect(shares.fetchSnapshot('AAAA2222')).rejects.toBeInstanceOf(NetworkError);
});

import type { RecordData, RecordType } from '@crossweight/core/records/recordTypes';
import type { Share } from '@crossweight/core/records/share';
import { generateShareCode } from '@crossweight/core/shares/shareCode';
import { buildShareSnapshot, SHARE_UNAVAILABLE } from '@crossweight/core/shares/snapshot';
import { randomUUID } from 'expo-crypto';
import { ApiError, NetworkError } from '../../src/services/httpClient';
import type { Shares } from '../../src/services/shares';
import type { SyncStandIn } from './sync';

/** Keeps shares in memory. Like the server, it reads the synced setup and publishes each share in the change feed. */
export function createSharesStandIn(isFailing: () => boolean, syncStandIn: SyncStandIn): Shares {
  const sharesByCode = new Map<string, Share>();

  function assertReachable(): void {
    if (isFailing()) throw new NetworkError('The shares stand-in is set to fail');
  }

  function throwUnavailable(): never {
    throw new ApiError(404, SHARE_UNAVAILABLE.code, SHARE_UNAVAILABLE.message);
  }

  function getSyncedRecord<Type extends RecordType>(type: Type, id: string): RecordData<Type> {
    return (syncStandIn.findRecordData({ type, id }) ?? throwUnavailable()) as RecordData<Type>;
  }

  function saveShare(share: Share): void {
    const { id, ...data } = share;
    sharesByCode.set(share.code, share);
    syncStandIn.saveServerRecord({ type: 'share', id, data });
  }

  return {
    async createShare({ setupId, ...options }) {
      assertReachable();
      const setup = getSyncedRecord('setup', setupId);
      const { templateId } = getSyncedRecord('vehicle', setup.vehicleId);
      const snapshot = buildShareSnapshot({ ...setup, templateId }, options);
      const code = generateShareCode((length) => Math.floor(Math.random() * length));
      saveShare({ id: randomUUID(), setupId, code, snapshot, revoked: false, createdAt: new Date().toISOString() });
      return { code };
    },
    async fetchSnapshot(code) {
      assertReachable();
      const share = sharesByCode.get(code);
      const isActive = share && !share.revoked && syncStandIn.findRecordData({ type: 'setup', id: share.setupId });
      return isActive && share.snapshot ? share.snapshot : throwUnavailable();
    },
    async revokeShare(code) {
      assertReachable();
      saveShare({ ...(sharesByCode.get(code) ?? throwUnavailable()), revoked: true });
    },
  };
}

import type { RecordFields } from '@crossweight/core/sync/change';
import type { Reader } from '../../src/db/database';
import { loadNotebook } from '../../src/db/export/loadNotebook';
import { listReplacedVersions } from '../../src/db/sync/replacedVersions';
import { NetworkError } from '../../src/services/httpClient';
import type { SharedDatabase } from '../../src/services/sharedDatabase';
import type { TestServer } from '../support/server';
import { createSyncDevice, type SyncDevice } from '../support/syncDevice';
import type { TestUser } from '../support/users';
import { backUpAccount } from './accountBackup';
import { performUserAction, type UserAction } from './modelActions';
import type { ModelStep } from './modelSteps';

const OFFLINE_SYNC_COUNT = 4;

interface SimulatedDevice extends SyncDevice {
  clock: { skewMs: number };
  remainingOfflineSyncs: number;
}

class InjectedFault extends NetworkError {}

/** Every typed text is unique, so it identifies one write wherever it is found. */
export function findTypedTexts(value: RecordFields | unknown[]): string[] {
  return JSON.stringify(value).match(/typed \d+( setup)?/g) ?? [];
}

async function listVisibleTexts(reader: Reader): Promise<string[]> {
  return findTypedTexts(await loadNotebook(reader));
}

/** Drives real devices against a real server, and tracks the texts that must not be lost. */
export class Simulation {
  readonly devices: SimulatedDevice[] = [];
  /** Typed, and neither overwritten nor deleted by a user who could see it. */
  readonly expectedTexts = new Set<string>();
  private readonly delayedPushes: (() => Promise<unknown>)[] = [];
  private restoreBackup?: () => Promise<void>;
  private actionCount = 0;

  constructor(
    private readonly server: TestServer,
    private readonly account: TestUser,
    private readonly time: { currentMs: number },
  ) {}

  async addDevice(): Promise<SyncDevice> {
    const clock = { skewMs: 0 };
    const getCurrentTime = () => this.time.currentMs + clock.skewMs;
    const device = await createSyncDevice(this.server.url, this.account.token, { getCurrentTime });
    this.devices.push({ ...device, clock, remainingOfflineSyncs: 0 });
    return device;
  }

  async runStep(step: ModelStep): Promise<void> {
    const device = this.devices[step.deviceIndex]!;
    this.time.currentMs += step.elapsedMs;
    switch (step.kind) {
      case 'userAction':
        return this.performAction(device, step.action);
      case 'goOffline':
        device.remainingOfflineSyncs = OFFLINE_SYNC_COUNT;
        return;
      case 'skewClock':
        device.clock.skewMs = step.clockSkewMs;
        return;
      case 'deliverDelayedPush':
        await Promise.allSettled([this.delayedPushes.shift()?.()]);
        return;
      case 'backUpServer':
        this.restoreBackup = await backUpAccount(this.server.pool, this.account.user.id);
        return;
      case 'restoreServer':
        return this.restoreServer();
      default:
        return this.syncDevice(device, this.buildFault(device, step));
    }
  }

  private async performAction({ database }: SyncDevice, action: UserAction): Promise<void> {
    const serial = ++this.actionCount;
    const values = { id: `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`, text: `typed ${serial}` };
    await database.runTransaction(async (transaction) => {
      const textsBefore = await listVisibleTexts(transaction);
      await performUserAction(transaction, action, values);
      const textsAfter = await listVisibleTexts(transaction);
      for (const text of textsBefore) if (!textsAfter.includes(text)) this.expectedTexts.delete(text);
      for (const text of textsAfter) if (!textsBefore.includes(text)) this.expectedTexts.add(text);
    });
  }

  private buildFault(device: SyncDevice, { kind, action }: ModelStep): Partial<SharedDatabase> {
    const { pushChanges, pullChanges } = device.sharedDatabase;
    const dropResponse = () => Promise.reject(new InjectedFault(kind));
    const performAction = () => this.performAction(device, action);
    const faults: Partial<Record<ModelStep['kind'], Partial<SharedDatabase>>> = {
      losePushResponse: { pushChanges: (request) => pushChanges(request).then(dropResponse) },
      losePullResponse: { pullChanges: dropResponse },
      actDuringPush: { pushChanges: (request) => pushChanges(request).finally(performAction) },
      actDuringPull: { pullChanges: (request) => pullChanges(request).finally(performAction) },
      delayPush: {
        pushChanges: (request) => {
          this.delayedPushes.push(() => pushChanges(request));
          return dropResponse();
        },
      },
    };
    return faults[kind] ?? {};
  }

  private async syncDevice(device: SimulatedDevice, fault: Partial<SharedDatabase>): Promise<void> {
    if (device.remainingOfflineSyncs > 0) {
      device.remainingOfflineSyncs -= 1;
      return;
    }
    try {
      await device.sync(fault);
    } catch (error) {
      if (!(error instanceof InjectedFault)) throw error;
    }
  }

  /** A restore may lose only what no device holds. */
  private async restoreServer(): Promise<void> {
    if (!this.restoreBackup) return;
    const heldTexts: string[] = [];
    for (const { database } of this.devices) {
      heldTexts.push(...(await listVisibleTexts(database)), ...findTypedTexts(await listReplacedVersions(database)));
    }
    for (const text of this.expectedTexts) if (!heldTexts.includes(text)) this.expectedTexts.delete(text);
    await this.restoreBackup();
  }
}

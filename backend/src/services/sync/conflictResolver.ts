import { formatRecordKey, type KeyedRecord, type RecordKey } from '@crossweight/core/sync/change';
import { isJsonEqual } from '@crossweight/core/sync/json';
import type { Rejection, ReplacementReason } from '@crossweight/core/sync/protocol';
import { isDeleteFinal, listParentKeys } from '@crossweight/core/sync/relations';
import type { ValidChange } from './changeValidation';
import type { RecordVersion } from './recordVersions';
import type { LosingVersion } from './replacedVersions';

const MAX_FINGERPRINTS = 32;

/** Whether another device wrote `stored` and the change, which started from `baseEditedAt`, had not seen it. */
export function isConcurrent(stored: RecordVersion, deviceId: string, baseEditedAt: number | null): boolean {
  return (
    !stored.deleted && stored.deviceId !== null && stored.deviceId !== deviceId && stored.editedAt !== baseEditedAt
  );
}

function isWinner(change: ValidChange, stored: RecordVersion): boolean {
  if (isDeleteFinal(change.type) && (stored.deleted || !change.data)) return !stored.deleted;
  return change.editedAt > stored.editedAt;
}

/** Two devices that save the same setup values differ only in `updatedAt`. */
function hasSameContent(stored: RecordVersion, change: ValidChange): boolean {
  return isJsonEqual({ ...stored.data, updatedAt: null }, { ...change.data, updatedAt: null });
}

function appendFingerprint(stored: RecordVersion | undefined, change: ValidChange): string[] {
  return [...(stored?.fingerprints ?? []), change.fingerprint].slice(-MAX_FINGERPRINTS);
}

function createServerTombstone(
  { type, id, editedAt }: ValidChange | RecordVersion,
  fingerprints: string[],
): RecordVersion {
  return { type, id, editedAt: editedAt + 1, deleted: true, deviceId: null, byteCount: 0, fingerprints };
}

/** Decides, without I/O, what one push writes. */
export class ConflictResolver {
  readonly rejections: Rejection[] = [];
  readonly losingVersions: LosingVersion[] = [];
  readonly savedRecords = new Map<string, KeyedRecord>();
  readonly acceptedDeletes: ValidChange[] = [];
  /** The versions that get a new server timestamp. */
  readonly feedVersions = new Map<string, RecordVersion>();
  /** Whether the push writes anything besides the sender's own changes. */
  hasCorrections = false;
  private readonly storedVersions = new Map<string, RecordVersion>();

  /** `storedVersions` covers the changed records and their parents, with `data` wherever `isConcurrent` holds. */
  constructor(
    private readonly deviceId: string,
    storedVersions: readonly RecordVersion[],
  ) {
    this.addStoredVersions(storedVersions);
  }

  /** Changes must arrive sorted by `getApplyOrder`. */
  resolveChange(change: ValidChange): void {
    const { type, id, data } = change;
    const stored = this.findVersion(change);
    const parentKeys = data ? listParentKeys({ type, data }) : [];
    const missingParent = parentKeys.find((key) => !this.findVersion(key));

    if (stored?.fingerprints.includes(change.fingerprint)) {
      // The sender may have skipped the winner in a pull while this repeated change was still queued.
      if (stored.deviceId !== this.deviceId) this.publishCorrection(stored);
    } else if (parentKeys.some((key) => this.findVersion(key)?.deleted)) {
      this.overruleChange(change, stored ?? createServerTombstone(change, []), 'deleted');
    } else if (stored && !isWinner(change, stored)) {
      this.overruleChange(change, stored, stored.deleted ? 'deleted' : 'edited');
    } else if (missingParent) {
      this.rejections.push({
        type,
        id,
        code: 'missing_parent',
        message: `${formatRecordKey(missingParent)} does not exist`,
      });
    } else {
      this.acceptChange(change, stored);
    }
  }

  /** Tombstones the descendants of the deleted records. Those of `storedVersions` that have `data` are kept. */
  cascadeDeletes(descendantKeys: readonly RecordKey[], storedVersions: readonly RecordVersion[]): void {
    this.addStoredVersions(storedVersions);
    for (const key of descendantKeys) {
      const version = this.findVersion(key);
      if (!version || version.deleted) continue;
      const mapKey = formatRecordKey(key);
      const data = this.savedRecords.get(mapKey)?.data ?? this.storedVersions.get(mapKey)?.data;
      this.keepLosingVersion({ ...version, data }, 'deleted');
      this.publishCorrection(createServerTombstone(version, version.fingerprints));
    }
  }

  private addStoredVersions(versions: readonly RecordVersion[]): void {
    for (const version of versions) this.storedVersions.set(formatRecordKey(version), version);
  }

  private acceptChange(change: ValidChange, stored: RecordVersion | undefined): void {
    const { type, id, editedAt, data, byteCount } = change;
    if (stored && isConcurrent(stored, this.deviceId, change.baseEditedAt) && !hasSameContent(stored, change)) {
      this.keepLosingVersion(stored, data ? 'edited' : 'deleted');
    }
    if (data) this.savedRecords.set(formatRecordKey(change), { type, id, data });
    else this.acceptedDeletes.push(change);
    const fingerprints = appendFingerprint(stored, change);
    this.feedVersions.set(formatRecordKey(change), {
      type,
      id,
      editedAt,
      deleted: !data,
      deviceId: this.deviceId,
      byteCount,
      fingerprints,
    });
  }

  /** The winner is published again, because the sender's pulls skipped it while the change was queued. */
  private overruleChange(change: ValidChange, winner: RecordVersion, reason: ReplacementReason): void {
    const isSupersededBySender = winner.deviceId === this.deviceId && winner.editedAt >= change.editedAt;
    if (!isSupersededBySender && !hasSameContent(winner, change)) this.keepLosingVersion(change, reason);
    this.publishCorrection({ ...winner, fingerprints: appendFingerprint(winner, change) });
  }

  private keepLosingVersion(
    { type, id, editedAt, data }: ValidChange | RecordVersion,
    reason: ReplacementReason,
  ): void {
    if (!data) return;
    this.hasCorrections = true;
    this.losingVersions.push({ type, id, editedAt, data, reason });
  }

  private publishCorrection(version: RecordVersion): void {
    this.hasCorrections = true;
    this.feedVersions.set(formatRecordKey(version), version);
  }

  private findVersion(key: RecordKey): RecordVersion | undefined {
    const mapKey = formatRecordKey(key);
    return this.feedVersions.get(mapKey) ?? this.storedVersions.get(mapKey);
  }
}

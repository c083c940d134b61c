import type { Change, SaveChange } from './change';

export const EPOCH_CHANGED_CODE = 'epoch_changed';

export type RejectionCode = 'invalid_change' | 'invalid_record' | 'too_large' | 'read_only' | 'missing_parent';

export interface Rejection {
  /** `type` and `id` repeat what was sent, valid or not. */
  type: string;
  id: string;
  code: RejectionCode;
  message: string;
}

export interface FeedPosition {
  cursor: number;
  epoch: string;
  /** Milliseconds since 1970. Devices correct their clocks by it. */
  serverTime: number;
  /** Increases whenever the list of replaced versions changes. */
  replacedRevision: number;
}

export interface PushRequest {
  deviceId: string;
  epoch?: string;
  /** The device's cursor. */
  since?: number;
  changes: Change[];
}

export interface PushResult {
  rejected: Rejection[];
  epoch: string;
  /** Present if a pull from `since` would return only this push's own changes. The device can then skip that pull. */
  position?: FeedPosition;
}

export interface PullRequest {
  since: number;
  epoch?: string;
}

export interface PullResult extends FeedPosition {
  changes: Change[];
  hasMore: boolean;
  /** The number of changes after `cursor`. */
  remainingCount: number;
}

/** `edited`: a concurrent edit won. `deleted`: the record or an ancestor was deleted. */
export type ReplacementReason = 'edited' | 'deleted';

/** A version that lost a conflict. */
export interface ReplacedVersion extends SaveChange {
  versionId: string;
  reason: ReplacementReason;
}

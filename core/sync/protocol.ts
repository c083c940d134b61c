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

export interface PushRequest {
  deviceId: string;
  epoch?: string;
  changes: Change[];
}

export interface PushResult {
  rejected: Rejection[];
  epoch: string;
}

export interface PullRequest {
  since: number;
  epoch?: string;
}

export interface PullResult {
  changes: Change[];
  cursor: number;
  hasMore: boolean;
  /** The number of changes after `cursor`. */
  remainingCount: number;
  epoch: string;
  /** Milliseconds since 1970. Devices correct their clocks by it. */
  serverTime: number;
  /** Increases whenever the list of replaced versions changes. */
  replacedRevision: number;
}

/** `edited`: a concurrent edit won. `deleted`: the record or an ancestor was deleted. */
export type ReplacementReason = 'edited' | 'deleted';

/** A version that lost a conflict. */
export interface ReplacedVersion extends SaveChange {
  versionId: string;
  reason: ReplacementReason;
}

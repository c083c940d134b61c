import { v5 as uuidV5 } from 'uuid';

// A record that exists once per parent derives its id from that parent, so two devices create one record.
// The namespace and the names are part of the stored format.
const NAMESPACE = '6f1d3c52-8a47-4e0b-9c35-2b7e5d90a4f1';

export function deriveFeedbackId(sessionId: string): string {
  return uuidV5(`feedback:${sessionId}`, NAMESPACE);
}

export function deriveLapSetId(sessionId: string): string {
  return uuidV5(`lapSet:${sessionId}`, NAMESPACE);
}

export function deriveSessionSetupId(sessionId: string): string {
  return uuidV5(`setup:${sessionId}`, NAMESPACE);
}

export function deriveAdjustmentId(sessionId: string, fieldKey: string): string {
  return uuidV5(`adjustment:${sessionId}:${fieldKey}`, NAMESPACE);
}

export function deriveFrozenSetupId(weekendId: string): string {
  return uuidV5(`frozenSetup:${weekendId}`, NAMESPACE);
}

/** The id under which an import brings back a record whose own id can no longer be used. */
export function deriveReplacementId(unusableId: string, parentIds: readonly string[]): string {
  return uuidV5(['replacement', unusableId, ...parentIds].join(':'), NAMESPACE);
}

import { useState } from 'react';
import { deleteDraft, saveDraft } from '../db/drafts';
import { useWrite } from './useWrite';

/** State that is stored under `draftKey` on every change. Setting `null` deletes the draft. */
export function useDraftState<Value>(draftKey: string, storedDraft: Value | null) {
  const runWrite = useWrite();
  const [draft, setDraft] = useState(storedDraft);

  function updateDraft(value: Value | null) {
    setDraft(value);
    void runWrite((transaction) =>
      value === null ? deleteDraft(transaction, draftKey) : saveDraft(transaction, draftKey, value),
    );
  }

  return [draft, updateDraft] as const;
}

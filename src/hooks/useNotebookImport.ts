import { ImportError, MAX_EXPORT_FILE_MEGABYTES, parseExportFile } from '@crossweight/core/export/parseExportFile';
import type { RecordType } from '@crossweight/core/records/recordTypes';
import { useState } from 'react';
import { importRecords } from '../db/export/importRecords';
import { pickFile } from '../device/files';
import type { PickedFile } from '../device/fileTypes';
import { useDatabase } from './useDatabase';

export type ImportOutcome = { addedTypes: RecordType[] } | { error: ImportError };

export function useNotebookImport() {
  const database = useDatabase();
  const [isImporting, setIsImporting] = useState(false);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  async function importFile(file: PickedFile): Promise<RecordType[]> {
    if (file.sizeBytes > MAX_EXPORT_FILE_MEGABYTES * 1e6) throw new ImportError('tooLarge', `${file.sizeBytes} bytes`);
    const records = parseExportFile(await file.readBytes());
    const addedRecords = await database.runTransaction((transaction) => importRecords(transaction, records));
    return addedRecords.map((record) => record.type);
  }

  async function pickAndImportFile(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setOutcome(null);
    setIsImporting(true);
    try {
      setOutcome({ addedTypes: await importFile(file) });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setOutcome({ error });
    } finally {
      setIsImporting(false);
    }
  }

  return { pickAndImportFile, isImporting, outcome };
}

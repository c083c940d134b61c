import { toCalendarDate } from '@crossweight/core/dates/calendarDates';
import { serializeLapsCsv, serializeSetupsCsv } from '@crossweight/core/export/csvFiles';
import { serializeExportFile } from '@crossweight/core/export/exportFile';
import { useState } from 'react';
import { loadNotebook } from '../db/export/loadNotebook';
import { listReplacedVersions } from '../db/sync/replacedVersions';
import { saveFile } from '../device/files';
import type { TextFile } from '../device/fileTypes';
import { useDatabase } from './useDatabase';
import { useUnitPreferences } from './useUnitPreferences';

export type ExportKind = 'notebook' | 'setups' | 'laps';

export function useNotebookExport() {
  const database = useDatabase();
  const preferences = useUnitPreferences();
  const [pendingKind, setPendingKind] = useState<ExportKind | null>(null);

  async function buildFile(kind: ExportKind): Promise<TextFile> {
    const now = new Date();
    const baseName = `crossweight-${kind}-${toCalendarDate(now)}`;
    const notebook = await database.runTransaction(loadNotebook);
    if (kind === 'notebook') {
      const content = serializeExportFile(notebook, await listReplacedVersions(database), now);
      return { name: `${baseName}.json`, mimeType: 'application/json', content };
    }
    const content = kind === 'setups' ? serializeSetupsCsv(notebook, preferences) : serializeLapsCsv(notebook);
    return { name: `${baseName}.csv`, mimeType: 'text/csv', content };
  }

  async function exportFile(kind: ExportKind): Promise<void> {
    setPendingKind(kind);
    try {
      await saveFile(await buildFile(kind));
    } finally {
      setPendingKind(null);
    }
  }

  return { exportFile, pendingKind };
}

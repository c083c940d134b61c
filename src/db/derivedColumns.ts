import { summarizeLaps } from '@crossweight/core/laps/statistics';
import type { Lap } from '@crossweight/core/records/lapSet';
import { buildSearchText } from '@crossweight/core/search/searchText';
import type { KeyedRecord } from '@crossweight/core/sync/change';
import { deriveTrackKey } from '@crossweight/core/tracks/trackKey';
import type { SqlValue } from './connection';

/** The device-only columns that let queries stay inside an index. They are recomputed at every write. */
export function deriveColumns({ type, data }: KeyedRecord): Record<string, SqlValue> {
  switch (type) {
    case 'lapSet': {
      const { bestLapMs, lapCount, totalMs } = summarizeLaps(data.laps as Lap[]);
      return { best_lap_ms: bestLapMs, lap_count: lapCount, total_ms: totalMs };
    }
    case 'weekend':
      return { track_key: deriveTrackKey(String(data.track)), search_text: buildSearchText(type, data) };
    case 'session':
    case 'setup':
    case 'adjustment':
    case 'feedback':
      return { search_text: buildSearchText(type, data) };
    default:
      return {};
  }
}

import { formatLapTime } from '@crossweight/core/laps/formatLapTime';
import type { RunLap } from '@crossweight/core/timing/reading';
import { NetworkError } from '../../src/services/httpClient';
import type { Media } from '../../src/services/media';

export const CANNED_LAPS: RunLap[] = [
  { lapNumber: 1, timeMs: 14_620 },
  { lapNumber: 2, timeMs: 14_210 },
  { lapNumber: 3, timeMs: 14_050 },
  { lapNumber: 4, timeMs: 13_980, doubt: 'low_confidence' },
  { lapNumber: 5, timeMs: 13_912 },
  { lapNumber: 6, timeMs: 27_900 },
  { lapNumber: 7, timeMs: 14_310 },
  { lapNumber: 8, timeMs: 14_020 },
];

/** Reads every upload as the same eight laps. */
export function createMediaStandIn(isFailing: () => boolean): Media {
  function assertReachable() {
    if (isFailing()) throw new NetworkError('The media stand-in is set to fail.');
  }

  return {
    async uploadTimingFile({ onProgress }) {
      assertReachable();
      onProgress(1);
      return { runs: [{ label: '', laps: CANNED_LAPS }], standings: [], timeColumns: [] };
    },

    async downloadTimingFile() {
      assertReachable();
      const lines = CANNED_LAPS.map((lap) => `${lap.lapNumber},${formatLapTime(lap.timeMs)}`);
      return new TextEncoder().encode(['Lap,Time', ...lines].join('\n'));
    },
  };
}

import { formatLapTime } from '@crossweight/core/laps/formatLapTime';

const SAMPLE_INTERVAL_MS = 40;
const CHANNEL_COUNT = 24;
const START_TIME_MS = 1_700_000_000_000;

/** A 25 Hz logger export of at least `minByteCount` bytes, with an out lap and an in lap around `lapsMs`. */
export function generateLoggerExport(minByteCount: number, quote = ''): { text: string; lapsMs: number[] } {
  const channels = Array.from({ length: CHANNEL_COUNT }, (_, index) => index + 1);
  const lines = [['timestamp', 'lap_number', ...channels.map((channel) => `channel_${channel}`)].join()];
  const lapsMs: number[] = [];
  let elapsedMs = 0;
  let byteCount = 0;

  function appendSamples(lapText: string, durationMs: number) {
    for (const endMs = elapsedMs + durationMs; elapsedMs < endMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      const values = channels.map((channel) => (100 * Math.sin((elapsedMs * channel) / 9_000)).toFixed(3));
      const cells = [((START_TIME_MS + elapsedMs) / 1000).toFixed(3), lapText, ...values];
      const line = cells.map((cell) => quote + cell + quote).join();
      lines.push(line);
      byteCount += line.length + 1;
    }
  }

  appendSamples('', 5_000);
  while (byteCount < minByteCount) {
    const lapMs = 46_000 + ((lapsMs.length * 7) % 30) * SAMPLE_INTERVAL_MS;
    lapsMs.push(lapMs);
    appendSamples(String(lapsMs.length), lapMs);
  }
  appendSamples('', 5_000);
  return { text: lines.join('\n'), lapsMs };
}

/** A whole field's laps, a row each, with as many columns as a timing service exports. */
export function generateFieldExport(carCount: number, lapCount: number): string {
  const sectorHeadings = Array.from({ length: 20 }, (_, index) => `S${index + 1}`);
  const lines = [['NUMBER', 'LAP_NUMBER', 'LAP_TIME', 'DRIVER_NAME', ...sectorHeadings].join(';')];
  for (let car = 1; car <= carCount; car += 1) {
    for (let lap = 1; lap <= lapCount; lap += 1) {
      const timeMs = 210_000 + ((car * lap * 7919) % 9_000);
      const sectors = sectorHeadings.map((_, index) => ((timeMs + index * 20) / 20_000).toFixed(3));
      lines.push([car, lap, formatLapTime(timeMs), `Driver ${car}`, ...sectors].join(';'));
    }
  }
  return lines.join('\n');
}

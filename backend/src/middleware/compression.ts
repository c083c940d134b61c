import { constants } from 'node:zlib';
import compression from 'compression';

export const compressResponses = compression({
  // For a small pull, creating the compressor costs more than the bytes that it saves.
  threshold: '4kb',
  level: 3,
  // Bounds the memory of each response in flight.
  brotli: { params: { [constants.BROTLI_PARAM_LGWIN]: 18 } },
});

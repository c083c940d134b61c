import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the other properties: driver errors carry row values, and OpenID errors carry tokens. */
function serializeError({ name, message, stack, code }: Error & { code?: string }) {
  return { name, message, code, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

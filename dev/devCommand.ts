import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';

export interface DevOptions {
  isLan: boolean;
  /** The address at which a browser or phone reaches this machine. */
  host: string;
  metroPort: number;
  apiPort: number;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}

function parsePort(optionName: string, text: string): number {
  const { data: port } = z.coerce.number().int().min(1).max(65_535).safeParse(text);
  if (!port) throw new Error(`--${optionName} must be between 1 and 65535; received ${text}.`);
  return port;
}

function parseDevOptions(defaultMetroPort: number): DevOptions {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string', default: String(defaultMetroPort) },
      'api-port': { type: 'string', default: process.env.PORT || '3000' },
    },
  });
  return {
    isLan: values.lan,
    host: values.lan ? findLanAddress() : '127.0.0.1',
    metroPort: parsePort('port', values.port),
    apiPort: parsePort('api-port', values['api-port']),
  };
}

/** Runs `command` with the command line's options, and reports a failure in one line. */
export function runDevCommand(defaultMetroPort: number, command: (options: DevOptions) => Promise<void>): void {
  Promise.resolve()
    .then(() => command(parseDevOptions(defaultMetroPort)))
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(1);
    });
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { DevOptions } from './devCommand';

/** Resolves when Expo exits. */
export async function runExpo(projectDirectory: string, { isLan, metroPort, apiPort }: DevOptions): Promise<void> {
  const expoArguments = ['start', projectDirectory, isLan ? '--lan' : '--localhost', '--port', String(metroPort)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  process.exitCode = exitCode ?? 0;
}

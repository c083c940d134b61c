import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

export function runExpoExport(exportArguments: string[]): void {
  // Metro's default leaves one of two cores idle.
  const workerArguments = ['--max-workers', String(Math.min(availableParallelism(), 4))];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...workerArguments, ...exportArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

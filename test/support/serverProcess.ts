import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  processId: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs Node with `nodeArguments`, on a free loopback port, and resolves when it logs that it is listening. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    void exited.then(() => reject(new Error(`node ${nodeArguments.join(' ')} exited before listening`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server listening')) resolve(JSON.parse(line).port);
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    processId: child.pid!,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

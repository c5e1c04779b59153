import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { DEV_ENVIRONMENT } from './settings';

const REPOSITORY_ROOT = fileURLToPath(new URL('..', import.meta.url));

const NODE_ARGUMENTS_BY_ENTRY_POINT = {
  build: ['server/dist/index.js'],
  source: ['--import', 'tsx', 'server/src/index.ts'],
};

export interface ProductionProcess {
  url: string;
  pid: number | undefined;
  /** Sends `signal`, and resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Returns the port in the "server started" log line, or null if `output` ends without one. */
async function readPort(output: Readable): Promise<number | null> {
  for await (const line of createInterface(output)) {
    if (line.includes('"msg":"server started"')) {
      return JSON.parse(line).port;
    }
  }
  return null;
}

/**
 * Runs the production entry point in a child process on a free loopback port, for tests and
 * benchmarks. Rejects with the process's standard error if it exits before it listens.
 */
export async function startProductionProcess(
  entryPoint: keyof typeof NODE_ARGUMENTS_BY_ENTRY_POINT,
  environment: { DATABASE_URL: string } & Record<string, string>,
): Promise<ProductionProcess> {
  const child = spawn(process.execPath, NODE_ARGUMENTS_BY_ENTRY_POINT[entryPoint], {
    cwd: REPOSITORY_ROOT,
    env: { ...DEV_ENVIRONMENT, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const errorOutput = text(child.stderr);

  const port = await readPort(child.stdout);
  if (port === null) {
    throw new Error(await errorOutput);
  }
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

import { fork } from 'node:child_process';
import { once } from 'node:events';

type DevServerOptions = { stdout: 'inherit' | 'ignore'; environment?: Record<string, string> };

type DevServerProcess = { port: number; stop(): Promise<void> };

/** Runs dev/server.ts in a child process. Resolves once it listens, and rejects if it exits first. */
export function startDevServerProcess({
  stdout,
  environment,
}: DevServerOptions): Promise<DevServerProcess> {
  const child = fork(new URL('server.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...environment },
    stdio: ['ignore', stdout, 'inherit', 'ipc'],
  });
  const exitEvent = once(child, 'exit');

  async function stopProcess(): Promise<void> {
    child.kill();
    await exitEvent;
  }

  return new Promise((resolve, reject) => {
    child.once('message', (port) => resolve({ port: Number(port), stop: stopProcess }));
    child.once('exit', (code) => reject(new Error(`dev/server.ts exited with code ${code}`)));
  });
}

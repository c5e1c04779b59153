import type { RunningServer } from './server';
import { ConfigurationError } from './settings';

const SHUTDOWN_TIMEOUT_MS = 15_000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}

/** Runs the server that `start` returns until SIGINT or SIGTERM, then shuts it down gracefully. */
export async function runServerProcess(start: () => Promise<RunningServer>): Promise<void> {
  try {
    const server = await start();
    const signal = await waitForShutdownSignal();
    server.dependencies.logger.info({ signal }, 'shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
  } catch (error) {
    exitWithError(error);
  }
}

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const CONFIGURATION_PATH = path.join(import.meta.dirname, '../deploy/turnserver.conf');
const START_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;

export type RelayProcess = {
  /** The server settings that select this relay. */
  environment: { TURN_URLS: string; TURN_SECRET: string };
  pid: number | undefined;
  stop(): Promise<void>;
};

async function findFreePort(address: string): Promise<number> {
  const socket = createSocket('udp4').bind(0, address);
  await once(socket, 'listening');
  const { port } = socket.address();
  socket.close();
  return port;
}

async function isListening(address: string, port: number): Promise<boolean> {
  const socket = connect(port, address);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Runs coturn with the production configuration on one IPv4 `address`, a free port and a random
 * secret. Rejects if `turnserver` is not on PATH or does not start.
 */
export async function startRelayProcess(address: string): Promise<RelayProcess> {
  const port = await findFreePort(address);
  const secret = randomBytes(32).toString('hex');
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'niblick-relay-'));
  const child = spawn(
    'turnserver',
    [
      ...['-c', CONFIGURATION_PATH],
      `--static-auth-secret=${secret}`,
      `--listening-ip=${address}`,
      `--listening-port=${port}`,
      `--relay-ip=${address}`,
      `--allowed-peer-ip=${address}`,
      ...(address.startsWith('127.') ? ['--allow-loopback-peers'] : []),
      `--pidfile=${path.join(stateDirectory, 'turnserver.pid')}`,
      `--db=${path.join(stateDirectory, 'turndb')}`,
    ],
    { stdio: 'ignore' },
  );
  process.once('exit', () => child.kill());

  async function stopProcess(): Promise<void> {
    child.kill();
    await rm(stateDirectory, { recursive: true, force: true });
  }

  try {
    await once(child, 'spawn');
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isListening(address, port))) {
      if (child.exitCode !== null || Date.now() > deadline) {
        throw new Error(`turnserver did not listen on ${address}:${port}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return {
    environment: { TURN_URLS: `turn:${address}:${port}`, TURN_SECRET: secret },
    pid: child.pid,
    stop: stopProcess,
  };
}

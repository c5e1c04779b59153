import { startRelayProcess } from '../../dev/relay-process';
import startServers from '../support/global-setup';

/** Starts coturn on loopback, and then a server that permits no other route for media. */
export default async function startRelayAndServers(): Promise<() => Promise<void>> {
  const relay = await startRelayProcess('127.0.0.1');
  // The server and the worker processes inherit these variables.
  Object.assign(process.env, relay.environment, {
    ICE_TRANSPORT_POLICY: 'relay',
    E2E_RELAY_PID: relay.pid,
  });
  const stopServers = await startServers().catch(async (error: unknown) => {
    await relay.stop();
    throw error;
  });

  return async function stopRelayAndServers() {
    await stopServers();
    await relay.stop();
  };
}

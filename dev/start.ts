import { lookup } from 'node:dns/promises';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { type RelayProcess, startRelayProcess } from './relay-process';
import { startDevServerProcess } from './server-process';

const metroPort = process.env.METRO_PORT || '8081';
const previewPort = process.env.PREVIEW_PORT || '8082';

const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|tailscale|tun|utun|vboxnet|veth|virbr|vmnet|wg)/i;

/** Returns the IPv4 address that a phone on the same network reaches, or localhost if offline. */
function getLanHost(): string {
  for (const [name, addresses] of Object.entries(networkInterfaces())) {
    const lanAddress = addresses?.find(({ family, internal }) => family === 'IPv4' && !internal);
    if (lanAddress && !VIRTUAL_INTERFACE_PATTERN.test(name)) return lanAddress.address;
  }
  return 'localhost';
}

async function startOptionalRelay(host: string): Promise<RelayProcess | null> {
  try {
    const { address } = await lookup(host, { family: 4 });
    return await startRelayProcess(address);
  } catch (error) {
    console.log(`coturn did not start (${error}), so calls connect only directly.`);
    return null;
  }
}

const lanHost = process.env.LAN_HOST || getLanHost();
const relay = await startOptionalRelay(lanHost);

// The server starts first and prints its own failure, so that Metro's output cannot bury it.
const server = await startDevServerProcess({
  stdout: 'inherit',
  environment: relay?.environment,
}).catch(() => process.exit(1));

const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${lanHost}:${server.port}`;

console.log(`
Browser preview:  http://localhost:${previewPort}/phone.html
  Full window:    http://localhost:${previewPort}
Phone (Metro):    http://${lanHost}:${metroPort}, opened in a development build
Phone (API):      ${phoneApiUrl}
Call relay:       ${relay?.environment.TURN_URLS ?? 'none'}
`);

const { result } = concurrently(
  [
    {
      name: 'phone',
      command: `expo start --dev-client --port ${metroPort}`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
      // Expo needs the terminal to draw its QR code and to read its keyboard commands.
      raw: true,
    },
    {
      name: 'preview',
      command: `expo start --port ${previewPort}`,
      cwd: 'dev/preview',
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: `http://localhost:${server.port}` },
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => {
  process.exitCode = 1;
});
await server.stop();
await relay?.stop();

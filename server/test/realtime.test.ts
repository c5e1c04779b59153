import { expect, it } from 'vitest';

import { connectSocket, createMutualFollowers, postMessage, startTestServer } from './support';

const server = await startTestServer();
const secondServer = await startTestServer({ databaseUrl: server.settings.databaseUrl });

it('delivers a 2,000-emoji message once to a socket on another instance', async () => {
  const { alex, robin, threadId } = await createMutualFollowers(server);
  const socket = await connectSocket(secondServer, robin);
  const text = '🏌'.repeat(2000);

  await postMessage(alex, threadId, text);

  expect(await socket.getEvents('message:new')).toMatchObject([{ message: { text } }]);
});

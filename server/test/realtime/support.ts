import { expect } from 'vitest';

import type { TestSocket } from '../support';

export async function expectOpen(socket: TestSocket): Promise<void> {
  socket.send({ type: 'ping' });
  expect(await socket.waitForEvent('pong')).toEqual({ type: 'pong' });
}

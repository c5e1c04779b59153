import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');

type PreviewServer = { url: string; stop(): Promise<void> };

/** Exports dev/preview to a temporary directory and serves it on a free port. */
export async function startPreviewServer({ isMinified = false } = {}): Promise<PreviewServer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'niblick-preview-'));
  const minifyArguments = isMinified ? [] : ['--no-minify'];
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', ...minifyArguments, '--output-dir', outputDirectory],
    { cwd: PREVIEW_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  const app = new Hono().use(serveStatic({ root: outputDirectory }));
  // Idle connections stay open, so that a request never races with the closing of its connection.
  const serverOptions = { keepAliveTimeout: 0 };
  const options = { fetch: app.fetch, hostname: 'localhost', port: 0, serverOptions };

  return new Promise((resolve) => {
    const server = serve(options, ({ port }) => {
      resolve({ url: `http://localhost:${port}`, stop: stopServer });
    });

    async function stopServer(): Promise<void> {
      server.close();
      await rm(outputDirectory, { recursive: true });
    }
  });
}

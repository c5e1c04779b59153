import { createRequire } from 'node:module';
import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { MODERATION_ASSETS_DIRECTORY } from '../paths';

const SITE_FILE_NAMES = ['base.css', 'pages.css', 'icon.svg', 'contours.svg', 'green.svg'];
const FONT_MODULES = [
  '@expo-google-fonts/fraunces/500Medium/Fraunces_500Medium.ttf',
  '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
];

export function createAssetRoutes(): Hono {
  const routes = new Hono();
  const filePaths = [
    ...SITE_FILE_NAMES.map((fileName) => path.join(MODERATION_ASSETS_DIRECTORY, fileName)),
    ...FONT_MODULES.map((specifier) => createRequire(import.meta.url).resolve(specifier)),
  ];

  routes.use('/assets/*', (c, next) => {
    c.header('Cache-Control', 'public, max-age=3600');
    return next();
  });
  for (const filePath of filePaths) {
    routes.get(`/assets/${path.basename(filePath)}`, serveStatic({ path: filePath }));
  }
  return routes;
}

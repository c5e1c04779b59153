import { fileURLToPath } from 'node:url';

// This file and the production bundle (dist/) are at the same depth, so the paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const GUIDES_DIRECTORY = fileURLToPath(new URL('../content/guides', import.meta.url));
export const MODERATION_ASSETS_DIRECTORY = fileURLToPath(
  new URL('../content/moderation', import.meta.url),
);

import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/index.ts', 'src/set-role.ts'],
  outdir: 'dist',
  // A flat output keeps the relative paths in src/paths.ts valid.
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain package is TypeScript source, so it is bundled. The rest load from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@niblick/domain'),
  logLevel: 'info',
});

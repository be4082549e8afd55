import { build } from 'esbuild';

import pageScriptOptions from './src/html/pageScriptOptions.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts', 'src/commands/*Command.ts', 'src/workers/*Worker.ts'],
  outbase: 'src',
  outdir: 'dist',
  bundle: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  // core is TypeScript source, which Node cannot load as an external package.
  alias: { '@daylark/core': '../core/src/index.ts' },
});

await build({
  ...pageScriptOptions,
  entryPoints: ['src/browser/*Page.ts'],
  outdir: 'dist/browser',
});

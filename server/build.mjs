import { build } from 'esbuild';

await build({
  entryPoints: ['src/main.ts'],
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

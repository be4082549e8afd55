import { join } from 'node:path';

import { REPOSITORY_DIRECTORY, runExpo } from '../dev/scripts/expoCli.ts';
import { assertProductionSources } from './assertProductionSources.ts';
import { readExport } from './readExport.ts';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'mobile/dist');
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

await runExpo('mobile', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of PLATFORMS) {
  const { sources, bundleBytes, assetBytes } = await readExport(OUTPUT_DIRECTORY, platform);
  assertProductionSources(sources);
  console.log(
    `${platform}: ${formatMegabytes(bundleBytes + assetBytes)}`,
    `(${formatMegabytes(bundleBytes)} of ${HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript'},`,
    `${formatMegabytes(assetBytes)} of assets); ${sources.length} modules, none from dev/`,
  );
}

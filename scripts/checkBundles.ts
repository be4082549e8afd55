import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY, runExpo } from '../dev/scripts/expoCli.ts';
import { assertProductionSources } from './assertProductionSources.ts';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'mobile/dist');

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };

async function readOutputJson<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(join(OUTPUT_DIRECTORY, path), 'utf8')) as Content;
}

await runExpo('mobile', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  // The Hermes compiler has no build for Linux on Arm.
  '--no-bytecode',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = await readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const sourceMapPath = `${fileMetadata[platform].bundle}.map`;
  const { sources } = await readOutputJson<{ sources: string[] }>(sourceMapPath);
  assertProductionSources(sources);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

type Platform = 'ios' | 'android';
type ExportMetadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
};
type ExportSummary = { sources: string[]; bundleBytes: number; assetBytes: number };

async function readJson<Content>(path: string): Promise<Content> {
  return JSON.parse(await readFile(path, 'utf8')) as Content;
}

/** Reads one platform's output of `expo export --source-maps`. The sizes exclude the source map. */
export async function readExport(directory: string, platform: Platform): Promise<ExportSummary> {
  const { fileMetadata } = await readJson<ExportMetadata>(join(directory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = await readJson<{ sources: string[] }>(join(directory, `${bundle}.map`));
  const assetFiles = await Promise.all(assets.map(({ path }) => stat(join(directory, path))));
  return {
    sources,
    bundleBytes: (await stat(join(directory, bundle))).size,
    assetBytes: assetFiles.reduce((total, { size }) => total + size, 0),
  };
}

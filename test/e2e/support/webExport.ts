import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY, runExpo } from '../../../dev/scripts/expoCli.ts';

export const WEB_EXPORT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/dist');

const HASH_PATH = join(WEB_EXPORT_DIRECTORY, 'sources.sha256');
const SOURCE_DIRECTORIES = ['core/src', 'mobile', 'dev/app'];
const SOURCE_FILES = ['dev/index.tsx', 'dev/app.json', 'dev/tsconfig.json', 'package-lock.json'];
const IGNORED_NAME_PATTERN = /^(\..*|node_modules|dist|ios|android)$|\.(test\.tsx?|tsbuildinfo)$/;

function listSourceFiles(directory: string): string[] {
  return readdirSync(join(REPOSITORY_DIRECTORY, directory), { withFileTypes: true })
    .filter((entry) => !IGNORED_NAME_PATTERN.test(entry.name))
    .flatMap((entry) => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listSourceFiles(path) : [path];
    });
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const path of [...SOURCE_FILES, ...SOURCE_DIRECTORIES.flatMap(listSourceFiles)].sort()) {
    hash.update(path).update(readFileSync(join(REPOSITORY_DIRECTORY, path)));
  }
  return hash.digest('hex');
}

/** Builds dev/ for the browser in production mode, unless the last build has the same sources. */
export async function exportWebApp(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === sourceHash) return;
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY]);
  writeFileSync(HASH_PATH, sourceHash);
}

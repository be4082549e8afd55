import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../../dev/scripts/expoCli.ts';

export function readSource(path: string): string {
  return readFileSync(join(REPOSITORY_DIRECTORY, path), 'utf8');
}

/** The hand-written native files, as paths relative to the repository. */
export function listNativeFiles(extension: string): string[] {
  return ['mobile/targets', 'mobile/modules'].flatMap((directory) =>
    readdirSync(join(REPOSITORY_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith(extension))
      .map((path) => join(directory, path)),
  );
}

/** The first capture group of every match of `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import { REPOSITORY_DIRECTORY } from '../dev/scripts/expoCli.ts';

const SOURCE_DIRECTORIES = ['mobile/app', 'dev/app'];
const FONT_PATH = join(REPOSITORY_DIRECTORY, 'mobile/assets/icons.ttf');
const GLYPH_MAP_PATH = join(REPOSITORY_DIRECTORY, 'mobile/assets/icons.json');

function readPackageFile(specifier: string): Promise<Buffer> {
  return readFile(new URL(import.meta.resolve(specifier)));
}

/** Every quoted kebab-case word. One that matches an icon's name by chance costs about 150 bytes. */
async function collectStringLiterals(): Promise<Set<string>> {
  const literals = new Set<string>();
  for (const directory of SOURCE_DIRECTORIES.map((path) => join(REPOSITORY_DIRECTORY, path))) {
    for (const path of await readdir(directory, { recursive: true })) {
      if (!/(?<!\.test)\.tsx?$/.test(path)) continue;
      const source = await readFile(join(directory, path), 'utf8');
      for (const [literal] of source.matchAll(/(?<=['"])[a-z\d-]+(?=['"])/g)) literals.add(literal);
    }
  }
  return literals;
}

const literals = await collectStringLiterals();
const stylesheet = String(await readPackageFile('@mdi/font/css/materialdesignicons.css'));
const glyphMap = Object.fromEntries(
  [...stylesheet.matchAll(/\.mdi-([a-z\d-]+)::before \{\s*content: "\\(F[\dA-F]{4})"/g)]
    .map(([, name = '', codePoint = '']) => [name, Number.parseInt(codePoint, 16)] as const)
    .filter(([name]) => literals.has(name)),
);
const font = await subsetFont(
  await readPackageFile('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
  String.fromCodePoint(...Object.values(glyphMap)),
  { targetFormat: 'sfnt' },
);

await writeFile(FONT_PATH, font);
await writeFile(GLYPH_MAP_PATH, `${JSON.stringify(glyphMap, null, 2)}\n`);
console.log(`${Object.keys(glyphMap).length} icons, ${font.length} bytes`);

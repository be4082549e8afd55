import { readFile } from 'node:fs/promises';

import type { RequestHandler } from 'express';

import { getPageScriptPath } from '../paths.ts';
import pageScriptOptions from './pageScriptOptions.json' with { type: 'json' };

/** The production build has already compiled the script, and is installed without esbuild. */
async function loadScript(path: string): Promise<string> {
  if (path.endsWith('.js')) return readFile(path, 'utf8');
  const { build } = await import('esbuild');
  const { outputFiles } = await build({ ...pageScriptOptions, entryPoints: [path], write: false });
  return outputFiles.map(({ text }) => text).join('');
}

export function servePageScript(scriptName: `${string}Page`): RequestHandler {
  let script: string | undefined;
  return async (_request, response) => {
    script ??= await loadScript(getPageScriptPath(scriptName));
    response.type('js').send(script);
  };
}

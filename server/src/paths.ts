import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// The bundle gives every module the URL of dist/main.js, so paths relative to import.meta.url
// agree between source and bundle only in a file directly under src/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));

/** `scriptName` is a file in src/browser/, without its extension. */
export function getPageScriptPath(scriptName: `${string}Page`): string {
  return fileURLToPath(
    new URL(`./browser/${scriptName}${extname(import.meta.url)}`, import.meta.url),
  );
}

/** `workerName` is a file in src/workers/, without its extension. */
export function getWorkerUrl(workerName: `${string}Worker`): URL {
  return new URL(`./workers/${workerName}${extname(import.meta.url)}`, import.meta.url);
}

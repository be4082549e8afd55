// Metro writes a source's path relative to the repository, with a leading slash.
const ENTRY_SOURCE = '/mobile/index.tsx';
const DEV_SOURCE_PREFIX = '/dev/';

/** Throws unless a source map's `sources` include the production entry and nothing from dev/. */
export function assertProductionSources(sources: readonly string[]): void {
  const devSources = sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX));
  if (devSources.length > 0) {
    throw new Error(`sources include files from dev/: ${devSources.join(', ')}`);
  }
  // Without this check, a change in Metro's path format would disable the one above.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`sources do not include ${ENTRY_SOURCE}`);
}

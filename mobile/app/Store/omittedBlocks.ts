import type { OmittedBlock } from '@daylark/core';

import type { Preferences } from './upgradeSteps';

/** The blocks that the server omitted from accepted edits, until the user has seen them. */
export const OMITTED_BLOCKS_KEY = 'omittedBlocks';

/** A repeated response lists the same blocks again. */
export function mergeOmittedBlocks(
  preferences: Preferences,
  blocks: readonly OmittedBlock[],
): OmittedBlock[] {
  const storedBlocks = (preferences[OMITTED_BLOCKS_KEY] ?? []) as OmittedBlock[];
  return [...new Map([...storedBlocks, ...blocks].map((block) => [block.id, block])).values()];
}

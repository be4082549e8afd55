import type { Block } from '@daylark/core';

/** Whether any of a plan's blocks went through approval. */
export function hasApprovedBlock(planBlocks: readonly Block[]): boolean {
  return planBlocks.some(({ status }) => status !== 'proposed' && status !== 'dismissed');
}

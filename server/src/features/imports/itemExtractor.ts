import { INPUT_LIMITS } from '@daylark/core';

import type { extractItems } from '../../extraction/extractItems.ts';
import { getWorkerUrl } from '../../paths.ts';
import { createWorkerClient } from '../../workers/workerClient.ts';
import { toStorableText } from './toStorableText.ts';

const MAX_SOURCE_LINE_LENGTH = 1000;

type ExtractionInput = Parameters<typeof extractItems>;
type Extraction = ReturnType<typeof extractItems>;

export type ItemExtractor = (...input: ExtractionInput) => Promise<Extraction>;

/** Runs `extractItems` in a worker thread, and limits its text to what a task can hold. */
export function createItemExtractor(): ItemExtractor {
  const { sendRequest } = createWorkerClient<ExtractionInput, Extraction>({
    workerUrl: getWorkerUrl('extractionWorker'),
    maxPendingCount: 1,
    timeoutMs: 60_000,
    unavailableCode: 'service_unavailable',
  });
  return async (...input) => {
    const { items, isDateOrderAmbiguous } = await sendRequest(input);
    const storableItems = items.map((item) => ({
      ...item,
      title: toStorableText(item.title, INPUT_LIMITS.titleLength),
      sourceLine: toStorableText(item.sourceLine, MAX_SOURCE_LINE_LENGTH),
    }));
    return { items: storableItems.filter(({ title }) => title !== ''), isDateOrderAmbiguous };
  };
}

import { type ExtractedItem, INPUT_LIMITS } from '@daylark/core';

import type { Extraction, extractItems } from '../../extraction/extractItems.ts';
import { DOCUMENT_JOB_CONCURRENCY } from '../../jobs/startWorker.ts';
import { getWorkerUrl } from '../../paths.ts';
import { createWorkerClient } from '../../workers/workerClient.ts';
import { toStorableText } from './toStorableText.ts';

const MAX_SOURCE_LINE_LENGTH = 1000;

type ExtractionInput = Parameters<typeof extractItems>;

export type ItemExtractor = (...input: ExtractionInput) => Promise<Extraction>;

function toStorableItems(items: ExtractedItem[]): ExtractedItem[] {
  return items
    .map((item) => ({
      ...item,
      title: toStorableText(item.title, INPUT_LIMITS.titleLength),
      sourceLine: toStorableText(item.sourceLine, MAX_SOURCE_LINE_LENGTH),
    }))
    .filter(({ title }) => title !== '');
}

/** Runs `extractItems` in a worker thread, and limits its text to what a task can hold. */
export function createItemExtractor(): ItemExtractor {
  const { sendRequest } = createWorkerClient<ExtractionInput, Extraction>({
    workerUrl: getWorkerUrl('extractionWorker'),
    maxPendingCount: DOCUMENT_JOB_CONCURRENCY,
    timeoutMs: 60_000,
    unavailableCode: 'service_unavailable',
  });
  return async (...input) => {
    const extraction = await sendRequest(input);
    return {
      ...extraction,
      items: toStorableItems(extraction.items),
      otherItems: toStorableItems(extraction.otherItems),
    };
  };
}

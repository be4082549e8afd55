import type { PartialAssistantAction, RecordSet } from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';

/** `now` is epoch milliseconds. */
export type ResolutionContext = { records: RecordSet; now: number };

export type Choice = { label: string; detail?: string; changes: Partial<Interpretation> };

export type Question = {
  text: string;
  /** An answer about `matchingEvent` narrows the search; one about `otherEvent` starts it again. */
  subject: 'title' | 'when' | 'matchingEvent' | 'otherEvent';
  choices: Choice[];
};

/** An interpretation applied to the user's records. A `message` marks a failure. */
export type Resolution = PartialAssistantAction & {
  question?: Question;
  message?: string;
  notices?: string[];
};

import {
  hasSequence,
  listPhrases,
  makeOptional,
  MASK,
  type Phrases,
  splitWords,
  startsWithSequence,
  type TimeSpec,
} from '@daylark/core';

import { removeTimePhrases } from './extractTitle.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import { CALENDAR_NOUNS, DEFINITE_DETERMINERS, PAST_CHORE_VERBS } from './lexicon.ts';
import { findSplit, matchPrefix, matchSuffix, stripPrefix } from './text/phrases.ts';

const DONE =
  listPhrases(`done, complete, completed, finished, submitted, sent, paid, sorted, handed in,
  turned in, taken care of`);
const ADVERBS = makeOptional(...listPhrases('just, already, finally, now, all'));
const TICK_VERBS = listPhrases('tick, check, cross, mark');
/** With a time this announces an event: "I ordered a taxi for Friday at 6". */
const ARRANGEMENT_PHRASES = [`for ${MASK}`, "and i'm", "and we're", "so i'm", "so we're"];

/** `work`, unless it starts with one of `openers` or holds one of `phrases`. */
function rejectWork(
  work: string | undefined,
  openers: Phrases,
  phrases: Phrases = [],
): string | undefined {
  const words = splitWords(work ?? '');
  return startsWithSequence(words, openers) || hasSequence(words, phrases) ? undefined : work;
}

/** "Mark the essay done", "tick off the essay", "the essay, cross it off" */
function readCommand(text: string): string | undefined {
  const marked = matchPrefix(text, listPhrases('mark, set, flag, move, put')) ?? '';
  const ticked = matchPrefix(text, ['tick', 'check', 'cross']) ?? '';
  const subject = matchSuffix(text, TICK_VERBS, ['it', 'that'], makeOptional('as'), [
    ...DONE,
    'off',
  ]);
  return (
    rejectWork(
      matchSuffix(marked, makeOptional('as', 'to', 'in'), DONE),
      ['a', 'an', 'to'],
      ['not'],
    ) ??
    matchPrefix(text, ['mark', 'mark as'], DONE, makeOptional(':', ',')) ??
    rejectWork(matchPrefix(text, TICK_VERBS, ['off']), ['for'], CALENDAR_NOUNS) ??
    ((rejectWork(
      ticked,
      ['in'],
      [...CALENDAR_NOUNS, ...listPhrases('if, whether, when, is, are')],
    ) &&
      findSplit(ticked, ['off'])?.before) ||
      undefined) ??
    (subject && matchSuffix(subject, ['to']) === undefined ? subject : undefined)
  );
}

/** "Done with the essay", "I'm finished reading" */
function readDoneReport(text: string): string | undefined {
  const rest = matchPrefix(stripPrefix(text, listPhrases("i'm, i am, we're, we are")), ADVERBS, [
    'done',
    'finished',
  ]);
  if (rest === undefined) return undefined;
  const isWork = rest === '' || splitWords(rest)[0]?.endsWith('ing');
  return isWork ? rest : matchPrefix(rest, ['with', ':', ',']);
}

/** "I sent the form", "renewed my passport", "the essay is done" */
function readReport(text: string): string | undefined {
  const predicate =
    matchPrefix(
      text,
      makeOptional('i think'),
      listPhrases("i, we, i've, we've, i have, we have"),
      ADVERBS,
      ADVERBS,
    ) ?? '';
  const work = matchPrefix(predicate, [
    ...PAST_CHORE_VERBS,
    ...listPhrases('did, done, read, went, went for'),
  ]);
  // Without a subject the participle can be an adjective, as in "paid leave".
  const object = matchPrefix(text, ADVERBS, [...PAST_CHORE_VERBS, 'did']) ?? '';
  const determiners = matchPrefix(text, ['did']) === undefined ? DEFINITE_DETERMINERS : ['my'];
  const subject = matchSuffix(
    text,
    listPhrases("'s, is, are, was, has been"),
    ADVERBS,
    DONE,
    ADVERBS,
  );
  return (
    readDoneReport(text) ??
    rejectWork(work, listPhrases('not, for a, for an, up for a, up for an')) ??
    matchPrefix(predicate, ['managed to'])?.split(' ').slice(1).join(' ') ??
    matchPrefix(text, ADVERBS, ['finished', 'completed']) ??
    (startsWithSequence(splitWords(object), determiners) ? object : undefined) ??
    (subject === '' ? undefined : subject)
  );
}

/** The words that describe the finished work, or undefined if the request finishes none. */
export function readCompletion(maskedText: string, { time, bound }: TimeSpec): string | undefined {
  const text = removeTimePhrases(maskedText);
  const commandedWork = readCommand(text);
  if (commandedWork !== undefined) return commandedWork;
  // With a time or a deadline this form is no report: "nails done at 3", "essay done by Friday".
  const bareWork = (time ?? bound) ? undefined : matchSuffix(text, makeOptional(','), DONE);
  const work =
    readReport(text) ??
    (bareWork
      ? rejectWork(
          bareWork,
          [],
          listPhrases('get, gets, getting, have, having, need, want, be, not'),
        )
      : undefined);
  if (work === undefined || (time && hasSequence(splitWords(maskedText), ARRANGEMENT_PHRASES)))
    return undefined;
  // "I sent the invoice, remind me to chase it" is a request for the reminder.
  return findEarliestCue(maskedText) ? undefined : work;
}

import {
  listPhrases,
  makeOptional,
  type Phrases,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import { COMMAND_VERBS, FALSE_COMMANDS, PUNCTUATION, QUESTION_WORDS } from '../lexicon.ts';

/** Words that precede a request and add nothing to it, if one of `followers` comes next. */
type LeadIn = { tables: Phrases[]; followers?: Phrases };

const ADVERBS = makeOptional(...listPhrases('also, just, really, actually, now, still, maybe'));
const REQUEST_VERBS = [
  ...COMMAND_VERBS,
  ...listPhrases(
    'remind me, go ahead, know, hear, find, search, locate, look up, check, confirm, have my, have the',
  ),
  ...listPhrases('see, view, review, look at').flatMap((verb) =>
    listPhrases('my, what, if, all').map((object) => `${verb} ${object}`),
  ),
];

const LEAD_INS: LeadIn[] = [
  { tables: [PUNCTUATION] },
  { tables: [listPhrases('hey, hi, hello, ok, okay'), makeOptional('there', 'google')] },
  {
    tables: [
      listPhrases(`so, oh, and, also, yeah, yes, yep, alright, actually, just, quickly, maybe, sorry, but,
        excuse me, daylark, lark, siri, alexa, on second thought, by the way, in that case`),
    ],
  },
  {
    tables: [
      listPhrases(`well, right, now, no, nope, listen, good morning, good afternoon, good evening, great, good,
        cool, perfect, awesome, excellent, nice, sure, thanks, thank you, then, finally, lastly, wait, oops`),
    ],
    followers: [
      ...PUNCTUATION.filter((mark) => mark !== '-'),
      ...COMMAND_VERBS,
      ...QUESTION_WORDS,
      ...listPhrases(
        "can, could, would, will you, i, i'd, do i, and, also, now, let's, search, find, show, tell",
      ),
    ],
  },
  {
    tables: [
      listPhrases('can, could, would, will'),
      ['you', 'u'],
      makeOptional('possibly', 'mind', 'be able to'),
    ],
  },
  {
    tables: [
      listPhrases(`do you think you could, do you mind, is it possible for you to, are you able to,
        i was wondering if you could, i wondered if you could, go ahead and, do me a favor and,
        do me a favour and, be sure to, may i ask you to, can i ask you to`),
    ],
  },
  {
    tables: [
      listPhrases("i, i'd, i would"),
      ADVERBS,
      listPhrases('like, love, want, need'),
      ['you to', 'for you to'],
    ],
  },
  {
    tables: [
      makeOptional(...listPhrases("i, we, i'd, we'd, i'll, we'll, i've, we've, i'm, we're, i am")),
      makeOptional('would', 'will', 'going to'),
      ADVERBS,
      listPhrases('like, love, want, wanted, need, have, got, going, looking, trying, try'),
      ['to'],
    ],
    followers: REQUEST_VERBS,
  },
  {
    tables: [['google', 'google calendar', 'should', 'probably should']],
    followers: listPhrases('add, create, schedule, set, put'),
  },
  { tables: [listPhrases('can, could, shall, may'), ['i', 'we']], followers: REQUEST_VERBS },
  {
    tables: [
      listPhrases(`is there a way to, is there any way to, are there ways to, is it possible to, would it be possible to, let's,
        lets, let us, help, help me, help me to, help to, i need help, i need help to, see if i can,
        see if we can, see if you can, how about we, why don't we, you can`),
      ADVERBS,
    ],
    followers: REQUEST_VERBS,
  },
  {
    tables: [listPhrases("i'm, i am, we're, we are")],
    followers: listPhrases('canceling, cancelling, rescheduling'),
  },
  { tables: [['to confirm', 'to check', 'to make sure']], followers: [','] },
];

/** The number of words that only lead up to the request: "Thanks, and could you also". */
export function countLeadInWords(words: Words): number {
  for (const { tables, followers } of LEAD_INS) {
    const rest = stripSequence(words, ...tables);
    if (!rest || rest[0] === "'s") continue;
    if (
      followers &&
      (!startsWithSequence(rest, followers) || startsWithSequence(rest, FALSE_COMMANDS))
    )
      continue;
    return words.length - rest.length + countLeadInWords(rest);
  }
  return 0;
}

import { eventSchema, taskSchema } from '@daylark/core';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildRecords } from '../../../../../core/test/builders.ts';
import { interpretRequest } from '../../../language/interpretRequest.ts';
import { resolveRequest } from '../resolvers/resolveRequest.ts';
import { resolveText } from './sampleWeek.ts';

const PHRASES =
  `add|move|cancel|remind me to|plan|am I free|what's on|when is|dentist|lunch|my 3pm|at 1
|to 4|at 24|0:00|midnight|from|until|by|after|before|in|and|no wait|I mean|back|tomorrow|Friday|tonight
|next week|last year|the 31st|February 30|May 5 to 9|June 1 2300|1/1/1900|every day|all day|0 minutes
|9999 weeks|9999 months|1.5 days|half an hour|"|😀|constructor|,`.split(/\n?\|/);

describe('time zones', () => {
  afterEach(() => vi.unstubAllEnvs());

  describe.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
    'on a host in %s',
    (hostZone) => {
      it.each([
        [
          'Pacific/Auckland',
          '2027-05-11T13:00Z',
          'call tomorrow at 9am',
          '2027-05-12T21:00:00.000Z',
        ],
        [
          'Pacific/Honolulu',
          '2027-05-11T05:00Z',
          'call tomorrow at 9am',
          '2027-05-11T19:00:00.000Z',
        ],
        ['Asia/Kolkata', '2027-05-11T05:00Z', 'lunch at 1', '2027-05-11T07:30:00.000Z'],
        [
          'America/New_York',
          '2027-03-13T15:00Z',
          'call tomorrow at 2:30am',
          '2027-03-14T07:30:00.000Z',
        ],
        ['America/New_York', '2027-03-14T06:00Z', 'call in two hours', '2027-03-14T08:00:00.000Z'],
        [
          'Europe/Berlin',
          '2027-12-31T12:00Z',
          'call on January 2 at 10',
          '2028-01-02T09:00:00.000Z',
        ],
      ])('reads in %s at %s "%s"', (timeZone, instant, text, start) => {
        vi.stubEnv('TZ', hostZone);
        const now = Date.parse(instant);
        const records = buildRecords({ user: { timeZone } });
        expect(
          resolveRequest(interpretRequest(text, { now, timeZone }), { records, now }).payload,
        ).toMatchObject({ start });
      });
    },
  );
});

describe('arbitrary requests', () => {
  it('gives a failure, a question, an answer or a draft that the edits accept', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...PHRASES), { minLength: 1, maxLength: 7 }),
        (phrases) => {
          const { actionType, payload, message, question } = resolveText(phrases.join(' '));
          if (message ?? question) return true;
          if (actionType === 'query') return Boolean(payload.answer);
          if (actionType === 'planWeek') return Boolean(payload.blocks?.length);
          return (actionType === 'createTask' ? taskSchema : eventSchema).isValidSync(payload);
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  }, 60_000);
});

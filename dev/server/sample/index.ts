import { CLOCK_FORMATS, isTimeZone, parseInput, TIERS } from '@daylark/core';
import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import { Router } from 'express';
import { object, string } from 'yup';

import type { CalendarFakes } from '../providers/fakeProvider.ts';
import { createSampleAccount } from './createSampleAccount.ts';

const sampleAccountSchema = object({
  timeZone: string().default('UTC').test('zone', 'must be an IANA time zone', isTimeZone),
  clockFormat: string().oneOf(CLOCK_FORMATS).default('24h'),
  tier: string().oneOf(TIERS).default('pro'),
});

export function createSampleRouter(
  dependencies: Dependencies,
  calendarFakes: CalendarFakes,
): Router {
  return Router().post('/dev/sample-accounts', async (request, response) => {
    const profile = parseInput(sampleAccountSchema, request.body);
    response.status(201).json(await createSampleAccount(dependencies, calendarFakes, profile));
  });
}

import { randomUUID } from 'node:crypto';

import { type Area, toUpsert } from '@daylark/core';

import { buildArea } from '../../core/test/builders.ts';

/** An area references no other record, so it serves wherever the entity does not matter. */
export function createAreaChange(userId: string, fields: Partial<Area> = {}) {
  return toUpsert(
    'area',
    buildArea({ id: randomUUID(), userId, name: 'Work', order: 1, ...fields }),
  );
}

import { randomUUID } from 'node:crypto';

import { type Area, toUpsert } from '@daylark/core';

/** An area references no other record, so it serves wherever the entity does not matter. */
export function createAreaChange(userId: string, fields: Partial<Area> = {}) {
  return toUpsert('area', {
    id: randomUUID(),
    userId,
    name: 'Work',
    color: '#6FC6FF',
    icon: 'work',
    order: 1,
    ...fields,
  });
}

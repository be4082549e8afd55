import { DomainError, ENTITY_NAMES, type EntityName } from '@daylark/core';

import { isUuid } from '../../http/params.ts';

/** The feed's sort key, in order of significance. */
export type ChangeKey = { version: number; id: string; entity: EntityName };

export type Cursor = {
  /** The version up to which the client needs no tombstones. */
  baseCheckpointId: string;
  /** Present between the pages of one pull. */
  page?: {
    /** The user's version when the previous page was read. */
    checkpointId: string;
    lastKey: ChangeKey;
  };
};

export function createCursorError(): DomainError {
  const message = 'cursor: unknown or expired; repeat the request without it.';
  return new DomainError('cursor_expired', message, 'cursor');
}

export function encodeCursor({ baseCheckpointId, page }: Cursor): string {
  if (!page) return baseCheckpointId;
  const { version, id, entity } = page.lastKey;
  return [baseCheckpointId, page.checkpointId, version, id, entity].join('.');
}

export function decodeCursor(text: unknown): Cursor {
  if (isUuid(text)) return { baseCheckpointId: text };
  const [baseCheckpointId, checkpointId, version = '', id, entityName] = String(text).split('.');
  const entity = ENTITY_NAMES.find((name) => name === entityName);
  const hasValidIds = isUuid(baseCheckpointId) && isUuid(checkpointId) && isUuid(id);
  if (!hasValidIds || !entity || !/^\d{1,15}$/.test(version)) throw createCursorError();
  return {
    baseCheckpointId,
    page: { checkpointId, lastKey: { version: Number(version), id, entity } },
  };
}

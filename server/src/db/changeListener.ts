import type { EntityMap, EntityName } from '@daylark/core';

import type { UserTransaction } from './runUserTransaction.ts';

/** `previous` is null for a creation and `record` is null for a deletion. */
export type RecordTransition<Entity extends EntityName = EntityName> = {
  id: string;
  previous: EntityMap[Entity] | null;
  record: EntityMap[Entity] | null;
};

/** Runs inside the transaction, after each `saveChanges` call that includes `entity`. */
export type ChangeListener<Entity extends EntityName = EntityName> = {
  entity: Entity;
  /** `origin` is the one given to `saveChanges`, by which a feature recognizes its own writes. */
  handleChanges(
    tx: UserTransaction,
    transitions: RecordTransition<Entity>[],
    origin: string | undefined,
  ): Promise<void>;
};

import type { AnySchema, InferType } from 'yup';

import type { EntityName } from '../records/index.ts';
import type { EditContext } from './editContext.ts';

export type EditMethod = 'POST' | 'PATCH' | 'DELETE';

export type EditDefinition<Entity extends EntityName = EntityName, Fields = unknown> = {
  /** The entity of the record that the edit's `id` names. */
  entity: Entity;
  method: EditMethod;
  /** A path without `:id` creates a record, and takes its `id` from the body. */
  path: string;
  schema: AnySchema;
  applyRule(context: EditContext, id: string, fields: Fields): void;
};

/** Infers the type of the edit's `fields` from `schema`. */
export function defineEdit<Entity extends EntityName, Schema extends AnySchema>(
  definition: Omit<EditDefinition<Entity, InferType<Schema>>, 'schema'> & { schema: Schema },
): EditDefinition<Entity, InferType<Schema>> {
  return definition;
}

export function isCreateDefinition({ path }: Pick<EditDefinition, 'path'>): boolean {
  return !path.includes(':id');
}

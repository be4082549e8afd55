import { type Edit, type EntityName, getEditEntity, type LimitName } from '@daylark/core';

const LIMIT_NAMES: Partial<Record<EntityName, LimitName>> = {
  area: 'areas',
  bookingLink: 'bookingLinks',
};

/** The limit behind a `pro_required` refusal of `edit`. */
export function getEditLimitName(edit: Edit): LimitName | undefined {
  return LIMIT_NAMES[getEditEntity(edit)];
}

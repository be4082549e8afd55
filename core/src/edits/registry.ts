import { areaEdits } from './definitions/areaEdits.ts';
import { blockEdits } from './definitions/blockEdits.ts';
import { boardEdits } from './definitions/boardEdits.ts';
import { bookingEdits } from './definitions/bookingEdits.ts';
import { eventEdits } from './definitions/eventEdits.ts';
import { goalEdits } from './definitions/goalEdits.ts';
import { offerEdits } from './definitions/offerEdits.ts';
import { planEdits } from './definitions/planEdits.ts';
import { seriesEdits } from './definitions/seriesEdits.ts';
import { settingsEdits } from './definitions/settingsEdits.ts';
import { taskEdits } from './definitions/taskEdits.ts';

export const EDIT_DEFINITIONS = {
  ...settingsEdits,
  ...eventEdits,
  ...seriesEdits,
  ...areaEdits,
  ...boardEdits,
  ...goalEdits,
  ...taskEdits,
  ...blockEdits,
  ...planEdits,
  ...offerEdits,
  ...bookingEdits,
};

type EditDefinitions = typeof EDIT_DEFINITIONS;

export type EditType = keyof EditDefinitions;

export type EditEntity<Type extends EditType> = EditDefinitions[Type]['entity'];

export type EditFields<Type extends EditType> = Parameters<EditDefinitions[Type]['applyRule']>[2];

/** One write by a user. It is plain JSON, so the app can queue it. */
export type Edit<Type extends EditType = EditType> = {
  [Name in Type]: { type: Name; id: string; fields: EditFields<Name> };
}[Type];

export const EDIT_TYPES = Object.keys(EDIT_DEFINITIONS) as EditType[];

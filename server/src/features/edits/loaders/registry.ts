import type { EditLoaders } from '../recordLoader.ts';
import { bookingLoaders } from './bookingLoaders.ts';
import { calendarLoaders } from './calendarLoaders.ts';
import { lifeLoaders } from './lifeLoaders.ts';
import { offerLoaders } from './offerLoaders.ts';
import { planLoaders } from './planLoaders.ts';

/** Fails to compile when an edit in core's registry has no loader. */
export const EDIT_LOADERS: EditLoaders = {
  // Every RecordLoader starts with the user.
  updateUser: () => undefined,
  ...calendarLoaders,
  ...lifeLoaders,
  ...planLoaders,
  ...offerLoaders,
  ...bookingLoaders,
};

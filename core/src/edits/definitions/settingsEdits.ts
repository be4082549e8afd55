import { calendarSchema, DomainError, userSchema } from '../../schemas/index.ts';
import { defineEdit } from '../defineEdit.ts';
import { assertCalendarWritable } from '../rules/events.ts';

const updateUser = defineEdit({
  entity: 'user',
  method: 'PATCH',
  path: '/v1/users/:id',
  schema: userSchema,
  applyRule(context, id, fields) {
    context.updateRecord('user', id, fields);
  },
});

const updateCalendar = defineEdit({
  entity: 'calendar',
  method: 'PATCH',
  path: '/v1/calendars/:id',
  schema: calendarSchema,
  applyRule(context, id, fields) {
    if (context.getRecord('calendar', id).isDefaultWrite && fields.isDefaultWrite === false) {
      const message = 'isDefaultWrite: Make another calendar the default instead.';
      throw new DomainError('invalid_input', message, 'isDefaultWrite');
    }
    if (fields.isDefaultWrite) {
      assertCalendarWritable(context, id);
      for (const calendar of context.listRecords('calendar')) {
        context.updateRecord('calendar', calendar.id, { isDefaultWrite: false });
      }
    }
    context.updateRecord('calendar', id, fields);
  },
});

export const settingsEdits = { updateUser, updateCalendar };

import { getUser } from '../../records/index.ts';
import { awayAnswerSchema, calendarSchema, DomainError, userSchema } from '../../schemas/index.ts';
import { isBreakValid } from '../../time/index.ts';
import { defineEdit } from '../defineEdit.ts';
import { assertCalendarWritable } from '../rules/events.ts';

const updateUser = defineEdit({
  entity: 'user',
  method: 'PATCH',
  path: '/v1/users/:id',
  schema: userSchema,
  applyRule(context, id, fields) {
    if (!isBreakValid(context.updateRecord('user', id, fields))) {
      const message = 'breakHours: Choose a break inside your working hours.';
      throw new DomainError('invalid_input', message, 'breakHours');
    }
  },
});

/** The answer is stored on the user, so it never reaches the event's calendar. */
const answerAway = defineEdit({
  entity: 'event',
  method: 'POST',
  path: '/v1/events/:id/away',
  schema: awayAnswerSchema,
  applyRule(context, id, { isAway }) {
    const event = context.getRecord('event', id);
    if (!event.allDay) {
      throw new DomainError('invalid_input', 'id: Choose an all-day event.', 'id');
    }
    const user = getUser(context.initialRecords);
    // Copying only the answers of existing events discards those of deleted ones.
    const awayAnswers = Object.fromEntries(
      context
        .listByField('event', 'id', Object.keys(user.awayAnswers))
        .map((answered) => [answered.id, user.awayAnswers[answered.id] === true]),
    );
    for (const copy of context.listByField('event', 'title', [event.title])) {
      if (copy.start === event.start && copy.end === event.end) awayAnswers[copy.id] = isAway;
    }
    context.updateRecord('user', user.id, { awayAnswers });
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

export const settingsEdits = { updateUser, answerAway, updateCalendar };

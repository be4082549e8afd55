import type { OptionContent } from '@Components/OptionRow';
import { RISK_TEXT } from '@Constants/Text/risks';
import {
  type Edit,
  formatDuration,
  getDurationMin,
  getUser,
  type Interval,
  type LocalDate,
  proposeTaskSessions,
  type RecordSet,
  type Remedy,
  selectByField,
  type Task,
  type UndoableEdits,
} from '@daylark/core';
import { formatDue } from '@Features/Tasks/formatDue';

import { createScheduleEdit } from './createScheduleEdit';
import { formatSlot } from './formatSlot';

const TEXT = RISK_TEXT.remedies;

export type RemedyFields = Partial<
  Pick<Task, 'due' | 'startDate' | 'estimateMin' | 'isSingleSession'>
>;

/** `fields` is set when the remedy changes nothing but the task. */
export type RemedyAction = UndoableEdits & { option: OptionContent; fields?: RemedyFields };

type RemedyContext = { records: RecordSet; task: Task; today: LocalDate; now: number };

function createBlockEdits(
  blocks: readonly { id: string }[],
  status: 'approved' | 'dismissed',
): Edit[] {
  return blocks.map(({ id }) => ({ type: 'updateBlock', id, fields: { status } }));
}

function createFieldAction(task: Task, fields: RemedyFields, option: OptionContent): RemedyAction {
  const names = Object.keys(fields) as (keyof RemedyFields)[];
  const previousFields = Object.fromEntries(names.map((name) => [name, task[name]]));
  return {
    option,
    fields,
    edits: [{ type: 'updateTask', id: task.id, fields }],
    undoEdits: [{ type: 'updateTask', id: task.id, fields: previousFields }],
  };
}

/** The row that offers `remedy`, with the edits that apply and undo it; null if it has none. */
export function toRemedyAction(
  remedy: Remedy,
  { records, task, today, now }: RemedyContext,
): RemedyAction | null {
  const user = getUser(records);
  const formatSessions = (sessions: readonly Interval[]): string =>
    sessions.map((session) => formatSlot(session, today, user)).join('\n');
  switch (remedy.type) {
    case 'replan':
      return null;
    case 'useDayOff': {
      const { sessions } = remedy;
      const edit = createScheduleEdit({ taskId: task.id, keepsExisting: true }, sessions);
      const totalMin = sessions.reduce((sum, session) => sum + getDurationMin(session), 0);
      return {
        option: {
          icon: 'calendar-weekend-outline',
          label: TEXT.dayOff(formatDuration(totalMin)),
          subtitle: formatSessions(sessions),
        },
        edits: [edit],
        undoEdits: createBlockEdits(edit.fields.blocks, 'dismissed'),
      };
    }
    case 'releaseHolds': {
      const offers = remedy.offerIds.flatMap((id) => records.slotOffer.get(id) ?? []);
      return {
        option: {
          icon: 'lock-open-variant-outline',
          label: TEXT.releaseHolds(offers.length),
          subtitle: TEXT.releaseHoldsHint,
        },
        edits: offers.map(({ id }) => ({
          type: 'updateSlotOffer',
          id,
          fields: { holdUntil: null },
        })),
        undoEdits: offers.map(({ id, holdUntil }) => ({
          type: 'updateSlotOffer',
          id,
          fields: { holdUntil },
        })),
      };
    }
    case 'liftCap': {
      const { id, dailyTaskCapMin } = user;
      return {
        option: { icon: 'speedometer', label: TEXT.liftCap, subtitle: TEXT.liftCapHint },
        edits: [{ type: 'updateUser', id, fields: { dailyTaskCapMin: null } }],
        undoEdits: [{ type: 'updateUser', id, fields: { dailyTaskCapMin } }],
      };
    }
    case 'unschedule': {
      const blocks = selectByField(records.block, 'taskId', [task.id]).filter(
        ({ status }) => status === 'approved',
      );
      const sessions = proposeTaskSessions(records, { task, now });
      if (sessions.length === 0 || sessions.some(({ isAfterDue }) => isAfterDue)) return null;
      const edit = createScheduleEdit({ taskId: task.id }, sessions);
      return {
        option: { icon: 'refresh', label: TEXT.reschedule, subtitle: formatSessions(sessions) },
        edits: [edit],
        undoEdits: [
          ...createBlockEdits(edit.fields.blocks, 'dismissed'),
          ...createBlockEdits(blocks, 'approved'),
        ],
      };
    }
    case 'allowSplitting':
      return createFieldAction(
        task,
        { isSingleSession: false },
        { icon: 'call-split', label: TEXT.allowSplitting, subtitle: TEXT.allowSplittingHint },
      );
    case 'clearStartDate':
      return createFieldAction(
        task,
        { startDate: null },
        { icon: 'play-outline', label: TEXT.clearStartDate, subtitle: TEXT.clearStartDateHint },
      );
    case 'changeDue':
      return createFieldAction(
        task,
        { due: remedy.due },
        { icon: 'calendar-arrow-right', label: TEXT.changeDue(formatDue(remedy.due, today, user)) },
      );
    case 'reduceEstimate':
      return createFieldAction(
        task,
        { estimateMin: remedy.estimateMin },
        { icon: 'content-cut', label: TEXT.reduceEstimate(formatDuration(remedy.estimateMin)) },
      );
  }
}

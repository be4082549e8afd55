import { Banner } from '@Components/Banner';
import { EditorFrame } from '@Components/Editor/EditorFrame';
import { DateField } from '@Components/Fields/DateField';
import { DurationField } from '@Components/Fields/DurationField';
import { TextField } from '@Components/Fields/TextField';
import { SwitchRow } from '@Components/SwitchRow';
import { TASK_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import {
  getDefaultBoard,
  getDueDate,
  getFollowingStartDate,
  INPUT_LIMITS,
  type Task,
} from '@daylark/core';
import { BoardField } from '@Features/Life/BoardField';
import { ScheduleTaskSheet } from '@Features/Planning/ScheduleTaskSheet';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

import { useTaskForm } from '../hooks/useTaskForm';
import { DueFields } from './DueFields';
import { GoalField } from './GoalField';
import { ScheduledBlocks } from './ScheduledBlocks';

type TaskFormProps = { task: Task | undefined; initialFields?: Partial<Task> };

const ESTIMATE_PRESETS_MIN = [15, 30, 60, 120];

export function TaskForm({ task, initialFields }: TaskFormProps): ReactElement {
  const form = useTaskForm(task, initialFields);
  const { values, getFieldProps } = form;
  const { due, startDate } = values;
  const { timeZone } = useUser();
  const records = useRecords();
  const today = useToday();
  const [isScheduling, setIsScheduling] = useState(false);
  const isDone = values.status === 'done';
  const openStatus = task?.status === 'scheduled' ? 'scheduled' : 'todo';
  const startsAfterDue =
    due !== null && startDate !== null && startDate > getDueDate(due, timeZone);

  function changeDue(nextDue: Task['due']): void {
    const fields = { due, startDate, sourceImportId: task?.sourceImportId ?? null };
    form.setFields({ due: nextDue, startDate: getFollowingStartDate(fields, nextDue, timeZone) });
  }

  /** A new task that is still on the default board joins its goal's board. */
  function changeGoal(goalId: Task['goalId']): void {
    const followsGoal = !task && values.boardId === getDefaultBoard(records).id;
    const goal = followsGoal && goalId ? records.goal.get(goalId) : undefined;
    form.setFields({ goalId, boardId: goal?.boardId ?? values.boardId });
  }

  return (
    <EditorFrame
      form={form}
      text={TEXT}
      deletion={
        task && {
          edit: { type: 'deleteTask', id: task.id, fields: {} },
          title: TEXT.deleteTitle,
          text: TEXT.deleteText(task.title),
          deletedText: TEXT.deleted,
        }
      }
      action={
        isDone
          ? undefined
          : {
              label: openStatus === 'scheduled' ? TEXT.reschedule : TEXT.scheduleIt,
              icon: 'calendar-clock-outline',
              onPress: () => setIsScheduling(true),
            }
      }
    >
      {task && <ScheduledBlocks taskId={task.id} />}
      {task && (
        <SwitchRow
          icon="check-circle-outline"
          title={TEXT.done}
          value={isDone}
          onChange={(value) => form.setFields({ status: value ? 'done' : openStatus })}
        />
      )}
      <DurationField
        clearable
        label={TEXT.estimate}
        hint={values.estimateMin === null ? TEXT.estimateHint : undefined}
        presets={ESTIMATE_PRESETS_MIN}
        max={INPUT_LIMITS.estimateMin.max}
        {...getFieldProps('estimateMin')}
      />
      <DueFields {...getFieldProps('due')} onChange={changeDue} />
      <DateField
        clearable
        label={TEXT.startDate}
        placeholder={TEXT.noStartDate}
        hint={startDate ? TEXT.startDateHint : undefined}
        today={today}
        {...getFieldProps('startDate')}
      />
      {startsAfterDue && <Banner tone="warning" text={TEXT.startsAfterDue} />}
      <BoardField {...getFieldProps('boardId')} />
      <GoalField {...getFieldProps('goalId')} onChange={changeGoal} />
      <TextField
        multiline
        label={TEXT.notes}
        placeholder={TEXT.notesPlaceholder}
        {...getFieldProps('notes')}
        value={values.notes ?? ''}
      />
      <ScheduleTaskSheet
        task={{ id: form.id, ...values }}
        visible={isScheduling}
        onClose={() => setIsScheduling(false)}
        onSubmit={form.submitWith}
      />
    </EditorFrame>
  );
}

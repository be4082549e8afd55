import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { EditorFrame } from '@Components/Editor/EditorFrame';
import { DateField } from '@Components/Fields/DateField';
import { DurationField } from '@Components/Fields/DurationField';
import { TextField } from '@Components/Fields/TextField';
import { SwitchRow } from '@Components/SwitchRow';
import { TASK_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { REPEAT_TEXT } from '@Constants/Text/repeats';
import {
  findRuleDate,
  followStart,
  getDefaultBoard,
  getDueDate,
  getFollowingStartDate,
  getRulePattern,
  INPUT_LIMITS,
  isTaskSplittable,
  type Task,
} from '@daylark/core';
import { BoardField } from '@Features/Life/BoardField';
import type { RemedyAction } from '@Features/Planning/remedyActions';
import { ScheduleTaskSheet } from '@Features/Planning/ScheduleTaskSheet';
import { RepeatField } from '@Features/Repeats/RepeatField';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

import { usePlannedTask, useTaskForm } from '../hooks/useTaskForm';
import { DueFields } from './DueFields';
import { GoalField } from './GoalField';
import { ScheduledBlocks } from './ScheduledBlocks';
import { TaskOutlook } from './TaskOutlook';

type TaskFormProps = { task: Task | undefined; initialFields?: Partial<Task> };

const ESTIMATE_PRESETS_MIN = [15, 30, 60, 120];

export function TaskForm({ task, initialFields }: TaskFormProps): ReactElement {
  const form = useTaskForm(task, initialFields);
  const { values, getFieldProps } = form;
  const plannedTask = usePlannedTask(task, form);
  const { due, startDate, recurrence } = values;
  const { timeZone } = useUser();
  const records = useRecords();
  const today = useToday();
  const [isScheduling, setIsScheduling] = useState(false);
  // The rare fields start folded unless one of them is set.
  const [isExpanded, setIsExpanded] = useState(
    values.isSingleSession ||
      values.hasHardDeadline ||
      startDate !== null ||
      values.goalId !== null,
  );
  const isDone = values.status === 'done';
  const openStatus = task?.status === 'scheduled' ? 'scheduled' : 'todo';
  const startsAfterDue =
    due !== null && startDate !== null && startDate > getDueDate(due, timeZone);

  function changeDue(nextDue: Task['due']): void {
    const fields = { due, startDate, sourceImportId: task?.sourceImportId ?? null };
    form.setFields({
      due: nextDue,
      startDate: getFollowingStartDate(fields, nextDue, timeZone),
      recurrence: nextDue && getFollowingRule(nextDue),
    });
  }

  /** Postponing a stored task leaves its weekdays as they are. */
  function getFollowingRule(nextDue: string): Task['recurrence'] {
    if (!recurrence || !due || recurrence === task?.recurrence) return recurrence;
    return followStart(recurrence, due, nextDue, timeZone);
  }

  function changeRecurrence(rule: Task['recurrence']): void {
    const firstDue = due ?? (rule && findRuleDate(getRulePattern(rule), today));
    form.setFields({ recurrence: rule, due: firstDue });
  }

  /** A new task that is still on the default board joins its goal's board. */
  function changeGoal(goalId: Task['goalId']): void {
    const followsGoal = !task && values.boardId === getDefaultBoard(records).id;
    const goal = followsGoal && goalId ? records.goal.get(goalId) : undefined;
    form.setFields({ goalId, boardId: goal?.boardId ?? values.boardId });
  }

  function applyRemedy({ fields, edits }: RemedyAction): void {
    if (fields) return form.setFields(fields);
    void form.validateValues().then((isValid) => isValid && form.submitWith(...edits));
  }

  return (
    <EditorFrame
      form={form}
      text={TEXT}
      deletion={
        task && {
          edit: { type: 'deleteTask', id: task.id, fields: {} },
          title: TEXT.deleteTitle,
          text: [
            TEXT.deleteText(task.title),
            task.recurrence && task.status !== 'done' && REPEAT_TEXT.taskDeletion,
          ]
            .filter(Boolean)
            .join(' '),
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
      {task?.status !== 'done' && (
        <RepeatField
          {...getFieldProps('recurrence')}
          start={due ?? today}
          hint={recurrence ? REPEAT_TEXT.taskHint : undefined}
          onChange={changeRecurrence}
        />
      )}
      <TaskOutlook task={plannedTask} onRemedy={applyRemedy} />
      <BoardField {...getFieldProps('boardId')} />
      <TextField
        multiline
        label={TEXT.notes}
        placeholder={TEXT.notesPlaceholder}
        {...getFieldProps('notes')}
        value={values.notes ?? ''}
      />
      {isExpanded ? (
        <>
          {isTaskSplittable({ ...values, isSingleSession: false }) && (
            <SwitchRow
              icon="timer-sand"
              title={TEXT.singleSession}
              subtitle={values.isSingleSession ? TEXT.singleSessionOn : TEXT.singleSessionOff}
              value={values.isSingleSession}
              onChange={(isSingleSession) => form.setFields({ isSingleSession })}
            />
          )}
          {due !== null && (
            <SwitchRow
              icon="flag-checkered"
              title={TEXT.hardDeadline}
              subtitle={TEXT.hardDeadlineHint}
              value={values.hasHardDeadline}
              onChange={(hasHardDeadline) => form.setFields({ hasHardDeadline })}
            />
          )}
          <DateField
            clearable
            label={TEXT.startDate}
            placeholder={TEXT.noStartDate}
            hint={startDate ? TEXT.startDateHint : undefined}
            today={today}
            {...getFieldProps('startDate')}
          />
          {startsAfterDue && <Banner tone="warning" text={TEXT.startsAfterDue} />}
          <GoalField {...getFieldProps('goalId')} onChange={changeGoal} />
        </>
      ) : (
        <Button
          variant="text"
          size="small"
          icon="chevron-down"
          label={TEXT.moreOptions}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ScheduleTaskSheet
        task={{ ...plannedTask, title: values.title }}
        visible={isScheduling}
        onClose={() => setIsScheduling(false)}
        onSubmit={form.submitWith}
      />
    </EditorFrame>
  );
}

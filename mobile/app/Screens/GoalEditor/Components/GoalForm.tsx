import { EditorFrame } from '@Components/Editor/EditorFrame';
import { DateField } from '@Components/Fields/DateField';
import { DurationField } from '@Components/Fields/DurationField';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import { SegmentedControl } from '@Components/SegmentedControl';
import { GOAL_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import { type Goal, GOAL_STATUSES, INPUT_LIMITS } from '@daylark/core';
import { BoardField } from '@Features/Life/BoardField';
import { getGoalDeletion } from '@Features/Life/getGoalDeletion';
import { FindTimeSheet } from '@Features/Planning/FindTimeSheet';
import { useToday } from '@Hooks/useToday';
import { type ReactElement, useState } from 'react';

import { useGoalForm } from '../hooks/useGoalForm';
import { WindowsField } from './WindowsField';

type GoalFormProps = { goal: Goal | undefined; initialFields?: Partial<Goal> };

const WEEKLY_TARGET_PRESETS_MIN = [60, 120, 180, 300];
const SESSION_PRESETS_MIN = [30, 45, 60];
const STATUS_OPTIONS = GOAL_STATUSES.map((value) => ({ value, label: TEXT.statusNames[value] }));

export function GoalForm({ goal, initialFields }: GoalFormProps): ReactElement {
  const form = useGoalForm(goal, initialFields);
  const { values, getFieldProps } = form;
  const today = useToday();
  const [isFindingTime, setIsFindingTime] = useState(false);

  return (
    <EditorFrame
      form={form}
      text={TEXT}
      deletion={goal && getGoalDeletion(goal)}
      action={
        values.status === 'done'
          ? undefined
          : {
              label: SCHEDULING_TEXT.findTime,
              icon: 'calendar-search',
              onPress: () => setIsFindingTime(true),
            }
      }
    >
      <BoardField {...getFieldProps('boardId')} />
      <DurationField
        label={TEXT.weeklyTarget}
        presets={WEEKLY_TARGET_PRESETS_MIN}
        {...INPUT_LIMITS.weeklyTargetMin}
        {...getFieldProps('weeklyTargetMin')}
      />
      <DurationField
        label={TEXT.sessionLength}
        hint={TEXT.sessionCount(Math.ceil(values.weeklyTargetMin / values.sessionMin))}
        presets={SESSION_PRESETS_MIN}
        {...INPUT_LIMITS.sessionMin}
        {...getFieldProps('sessionMin')}
      />
      <WindowsField {...getFieldProps('windows')} />
      <DateField
        clearable
        label={TEXT.deadline}
        placeholder={TEXT.noDeadline}
        today={today}
        minDate={today}
        {...getFieldProps('deadline')}
      />
      {goal && (
        <FieldFrame label={TEXT.status} hint={TEXT.statusHints[values.status]}>
          <SegmentedControl
            label={TEXT.status}
            options={STATUS_OPTIONS}
            {...getFieldProps('status')}
          />
        </FieldFrame>
      )}
      <FindTimeSheet
        goal={{ id: form.id, ...values }}
        visible={isFindingTime}
        onClose={() => setIsFindingTime(false)}
        onSubmit={form.submitWith}
      />
    </EditorFrame>
  );
}

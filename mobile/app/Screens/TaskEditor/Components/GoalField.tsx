import { SelectField } from '@Components/Fields/SelectField';
import type { Option } from '@Components/OptionSheet';
import { TASK_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { compareByCreation, filterRecords, getItemArea } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import type { ReactElement } from 'react';

type GoalFieldProps = {
  value: string | null;
  error?: string;
  onChange: (goalId: string | null) => void;
};

/** Renders nothing while there is no goal to choose. */
export function GoalField(props: GoalFieldProps): ReactElement | null {
  const records = useRecords();
  const goals = filterRecords(
    records.goal,
    ({ id, status }) => status !== 'done' || id === props.value,
  ).sort(compareByCreation);
  if (goals.length === 0) return null;

  const options: Option<string | null>[] = [
    { value: null, label: TEXT.noGoal, icon: 'flag-off-outline' },
    ...goals.map((goal) => ({
      value: goal.id,
      label: goal.title,
      icon: 'flag-outline' as const,
      color: getItemArea(records, goal)?.color,
    })),
  ];
  return <SelectField label={TEXT.goal} options={options} {...props} />;
}

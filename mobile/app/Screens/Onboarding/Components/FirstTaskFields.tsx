import { TextField } from '@Components/Fields/TextField';
import { ONBOARDING_TEXT } from '@Constants/Text/onboarding';
import { INPUT_LIMITS } from '@daylark/core';
import { EstimateChips } from '@Features/Tasks/EstimateChips';
import { Fragment, type ReactElement } from 'react';

import type { OnboardingForm } from '../hooks/useOnboardingSettings';

export function FirstTaskFields({ tasks, onChangeTasks }: OnboardingForm): ReactElement {
  function changeTask(changedIndex: number, fields: Partial<(typeof tasks)[number]>): void {
    onChangeTasks(
      tasks.map((task, index) => (index === changedIndex ? { ...task, ...fields } : task)),
    );
  }

  return (
    <>
      {tasks.map((task, index) => (
        <Fragment key={index}>
          <TextField
            label={ONBOARDING_TEXT.taskLabel(index)}
            placeholder={ONBOARDING_TEXT.taskPlaceholder(index)}
            maxLength={INPUT_LIMITS.titleLength}
            value={task.title}
            onChange={(title) => changeTask(index, { title })}
          />
          {task.title !== '' && (
            <EstimateChips
              value={task.estimateMin}
              onSelect={(estimateMin) => changeTask(index, { estimateMin })}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}

import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { formatWeekdays, WEEK_TEXT } from '@Constants/Text/week';
import { formatWallTimeRange, getUsualHours, type WorkWeek } from '@daylark/core';
import { WorkWeekFields } from '@Features/Hours/WorkWeekFields';
import { getWorkWeekError, pickWorkWeek } from '@Features/Hours/workWeekForm';
import { useUser } from '@Hooks/useUser';
import { preventLineBreaks } from '@Utils/preventLineBreaks';
import { type ReactElement, useState } from 'react';

import { useUpdateUser } from '../hooks/useUpdateUser';
import { PickerRow } from './PickerRow';

/** Each valid change is saved at once. An invalid one stays in the form until it is corrected. */
export function WorkWeekRow(): ReactElement {
  const user = useUser();
  const updateUser = useUpdateUser();
  const [invalidWeek, setInvalidWeek] = useState<WorkWeek | null>(null);
  const settings = { ...user, ...invalidWeek };
  const error = invalidWeek && getWorkWeekError(invalidWeek);

  function changeWeek(fields: Partial<WorkWeek>): void {
    const week = pickWorkWeek({ ...settings, ...fields });
    const isValid = getWorkWeekError(week) === undefined;
    setInvalidWeek(isValid ? null : week);
    if (isValid) updateUser(week);
  }

  return (
    <PickerRow
      icon="briefcase-clock-outline"
      iconColor="accentBlue"
      title={SETTINGS_TEXT.workHours}
      subtitle={error ? WEEK_TEXT.formatUnsaved(error) : formatWeekdays(user.workDays)}
      value={preventLineBreaks(formatWallTimeRange(getUsualHours(user), user.clockFormat))}
      renderSheet={(sheetProps) => (
        <Sheet
          {...sheetProps}
          footer={
            error ? (
              <Banner tone="error" text={WEEK_TEXT.formatUnsaved(error)} />
            ) : (
              <Button label={CONTROLS_TEXT.done} onPress={sheetProps.onClose} />
            )
          }
        >
          <WorkWeekFields settings={settings} onChange={changeWeek} />
        </Sheet>
      )}
    />
  );
}

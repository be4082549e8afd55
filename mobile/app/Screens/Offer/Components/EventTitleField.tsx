import { TextField } from '@Components/Fields/TextField';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { getDefaultCalendar, INPUT_LIMITS } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import type { ReactElement } from 'react';

import type { Acceptance } from '../hooks/useAcceptance';

const TEXT = OFFERS_TEXT.accept;

export function EventTitleField({ acceptance }: { acceptance: Acceptance }): ReactElement {
  const calendar = getDefaultCalendar(useRecords());
  return (
    <TextField
      selectTextOnFocus
      label={TEXT.eventTitle}
      placeholder={acceptance.defaultTitle}
      hint={TEXT.destination(calendar.name)}
      returnKeyType="done"
      maxLength={INPUT_LIMITS.titleLength}
      value={acceptance.title}
      onChange={acceptance.setTitle}
    />
  );
}

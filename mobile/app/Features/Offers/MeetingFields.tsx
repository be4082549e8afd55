import { TextField } from '@Components/Fields/TextField';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { INPUT_LIMITS } from '@daylark/core';
import { CalendarField } from '@Features/Calendars/CalendarField';
import type { ReactElement } from 'react';

import type { MeetingDetails } from './useMeetingDetails';

const TEXT = OFFERS_TEXT.accept;

export function MeetingFields({ details }: { details: MeetingDetails }): ReactElement {
  const { updateValues } = details;
  return (
    <>
      <TextField
        label={TEXT.person}
        placeholder={OFFERS_TEXT.label.placeholder}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={INPUT_LIMITS.personNameLength}
        value={details.name}
        onChange={(name) => updateValues({ name })}
      />
      <TextField
        selectTextOnFocus
        label={TEXT.eventTitle}
        placeholder={details.defaultTitle}
        returnKeyType="done"
        maxLength={INPUT_LIMITS.titleLength}
        value={details.title}
        onChange={(title) => updateValues({ title })}
      />
      <CalendarField
        isFixed={false}
        value={details.calendarId}
        onChange={(calendarId) => updateValues({ calendarId })}
      />
      <TextField
        label={TEXT.location}
        placeholder={TEXT.locationPlaceholder}
        returnKeyType="done"
        maxLength={INPUT_LIMITS.locationLength}
        value={details.location}
        onChange={(location) => updateValues({ location })}
      />
    </>
  );
}

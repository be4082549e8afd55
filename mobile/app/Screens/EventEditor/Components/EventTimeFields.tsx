import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { FieldRow } from '@Components/Editor/FieldRow';
import type { EditorForm } from '@Components/Editor/useEditorForm';
import { DateField } from '@Components/Fields/DateField';
import { SwitchRow } from '@Components/SwitchRow';
import { EVENT_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { addDays, formatDuration, MINUTE_MS, toInstant, toLocalDate } from '@daylark/core';
import { InstantFields } from '@Features/Planning/InstantFields';
import { useNow } from '@Hooks/useNow';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useRef } from 'react';

import { completeTimes, moveStart, resolveEnd, toAllDayTimes, toTimedTimes } from '../eventTimes';
import type { EventValues } from '../hooks/useEventForm';

type EventTimeFieldsProps = { form: EditorForm<EventValues>; canBeAllDay: boolean };

const DURATION_PRESETS_MIN = [15, 30, 60, 90, 120];

export function EventTimeFields({ form, canBeAllDay }: EventTimeFieldsProps): ReactElement {
  const { values, setFields, getError } = form;
  const { timeZone } = useUser();
  const today = useToday();
  // Switching "All day" off restores the times that switching it on removed.
  const timedTemplateRef = useRef(completeTimes({}, useNow()));

  function setAllDay(allDay: boolean): void {
    if (allDay) timedTemplateRef.current = values;
    setFields(
      allDay
        ? toAllDayTimes(values, timeZone)
        : toTimedTimes(values, timedTemplateRef.current, timeZone),
    );
  }

  const startProps = {
    value: values.start,
    error: getError('start'),
    onChange: (start: string | null) => start && setFields(moveStart(values, start)),
  };

  return (
    <>
      {canBeAllDay && (
        <SwitchRow
          icon="weather-sunny"
          title={TEXT.allDay}
          value={values.allDay}
          onChange={setAllDay}
        />
      )}
      {values.allDay ? (
        <FieldRow>
          <DateField label={TEXT.startDate} today={today} {...startProps} />
          <DateField
            label={TEXT.endDate}
            today={today}
            minDate={values.start}
            value={addDays(values.end, -1)}
            error={getError('end')}
            onChange={(lastDate) => lastDate && setFields({ end: addDays(lastDate, 1) })}
          />
        </FieldRow>
      ) : (
        <>
          <InstantFields dateLabel={TEXT.startDate} timeLabel={TEXT.startTime} {...startProps} />
          <InstantFields
            dateLabel={TEXT.endDate}
            timeLabel={TEXT.endTime}
            minDate={toLocalDate(Date.parse(values.start), timeZone)}
            {...form.getFieldProps('end')}
            onChange={(end) => setFields({ end: resolveEnd(values, end, timeZone) })}
          />
          <ChipRow scroll>
            {DURATION_PRESETS_MIN.map((durationMin) => {
              const end = toInstant(Date.parse(values.start) + durationMin * MINUTE_MS);
              return (
                <Chip
                  key={durationMin}
                  label={formatDuration(durationMin)}
                  selected={end === values.end}
                  onPress={() => setFields({ end })}
                />
              );
            })}
          </ChipRow>
        </>
      )}
    </>
  );
}

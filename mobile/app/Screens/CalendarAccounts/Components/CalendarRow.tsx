import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { Toggle } from '@Components/Toggle';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import type { Calendar, EditFields } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { usePreference } from '@Hooks/usePreference';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { CALENDAR_PROBLEMS_KEY, type CalendarProblems } from '@Store/calendars/deviceContext';
import { isSwitchedOn } from '@Store/calendars/deviceSync';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

const TEXT = CALENDAR_ACCOUNTS_TEXT.calendar;

function formatCaption({
  isDefaultWrite,
  writable,
  visible,
  affectsAvailability,
}: Calendar): string {
  return [
    isDefaultWrite && TEXT.isDefault,
    !writable && TEXT.readOnly,
    !visible && (affectsAvailability ? TEXT.hiddenButBusy : TEXT.switchedOff),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function CalendarRow({ calendar }: { calendar: Calendar }): ReactElement {
  const styles = useStyles();
  const submitEdit = useSubmitEdit();
  const caption = formatCaption(calendar);
  const [problems] = usePreference<CalendarProblems>(CALENDAR_PROBLEMS_KEY, {});
  const problem = isSwitchedOn(calendar) && problems[calendar.id];
  // An e-mail address would wrap in the middle of a word.
  const lineCount = calendar.name.includes(' ') ? 2 : 1;

  function updateCalendar(fields: EditFields<'updateCalendar'>): void {
    submitEdit({ type: 'updateCalendar', id: calendar.id, fields });
  }

  return (
    <View style={styles.calendarRow}>
      <Checkbox
        checked={calendar.visible}
        color={calendar.color}
        label={TEXT.formatVisibleLabel(calendar.name)}
        onChange={(visible) => updateCalendar({ visible })}
      />
      <View style={styles.flexibleText}>
        <AppText numberOfLines={lineCount} style={styles.calendarName}>
          {calendar.name}
        </AppText>
        {caption ? (
          <AppText variant="caption" color={calendar.isDefaultWrite ? 'primaryText' : 'textMuted'}>
            {caption}
          </AppText>
        ) : null}
        {problem && (
          <AppText variant="caption" color="warning">
            {TEXT.problems[problem]}
          </AppText>
        )}
      </View>
      <SyncMarker recordId={calendar.id} />
      <Toggle
        value={calendar.affectsAvailability}
        label={TEXT.formatBusyLabel(calendar.name)}
        onChange={(affectsAvailability) => updateCalendar({ affectsAvailability })}
      />
    </View>
  );
}

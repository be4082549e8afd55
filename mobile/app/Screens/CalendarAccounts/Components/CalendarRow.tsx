import { AppText } from '@Components/AppText';
import { Checkbox } from '@Components/Checkbox';
import { Toggle } from '@Components/Toggle';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import type { Calendar, EditFields } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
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

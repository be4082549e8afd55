import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { OptionSheet } from '@Components/OptionSheet';
import { CALENDAR_ACCOUNTS_TEXT, PROVIDER_NAMES } from '@Constants/Text/calendarAccounts';
import { SIZES } from '@Constants/Theme';
import { type CalendarAccount, getDefaultCalendar } from '@daylark/core';
import { listAccountCalendars } from '@Features/Calendars/listAccountCalendars';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';

const TEXT = CALENDAR_ACCOUNTS_TEXT.defaultCalendar;

function formatOwner(account: CalendarAccount | null, calendarName: string): string {
  if (!account) return CALENDAR_ACCOUNTS_TEXT.builtIn.subtitle;
  return account.name === calendarName ? PROVIDER_NAMES[account.provider] : account.name;
}

export function DefaultCalendarCard({ accounts }: { accounts: CalendarAccount[] }): ReactElement {
  const styles = useStyles();
  const calendars = useRecordTable('calendar');
  const submitEdit = useSubmitEdit();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const defaultCalendar = getDefaultCalendar({ calendar: calendars });
  const options = [...accounts, null].flatMap((account) =>
    listAccountCalendars(calendars, account)
      .filter(({ writable }) => writable)
      .map(({ id, name, color }) => ({
        value: id,
        label: name,
        color,
        subtitle: formatOwner(account, name),
      })),
  );

  function selectCalendar(id: string): void {
    // New events must be visible and busy, also on a calendar that was switched off.
    const fields = { isDefaultWrite: true, visible: true, affectsAvailability: true };
    submitEdit({ type: 'updateCalendar', id, fields });
  }

  return (
    <>
      <Card
        label={`${TEXT.label}, ${defaultCalendar.name}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      >
        <IconTile icon="calendar-star" color={defaultCalendar.color} size={SIZES.touchTarget} />
        <View style={styles.flexibleText}>
          <AppText variant="caption" color="textMuted">
            {TEXT.hint}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {defaultCalendar.name}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={TEXT.label}
        options={options}
        value={defaultCalendar.id}
        onSelect={selectCalendar}
      />
    </>
  );
}

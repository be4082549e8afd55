import { Button } from '@Components/Button';
import { listAccountCalendars } from '@Components/Calendars/listAccountCalendars';
import { ItemCard } from '@Components/ItemCard';
import { OptionSheet } from '@Components/OptionSheet';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { type CalendarAccount, getDefaultCalendar } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { type ReactElement, useState } from 'react';

const TEXT = CALENDAR_ACCOUNTS_TEXT.defaultCalendar;

export function DefaultCalendarCard({ accounts }: { accounts: CalendarAccount[] }): ReactElement {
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
        subtitle: account?.name ?? CALENDAR_ACCOUNTS_TEXT.builtIn.subtitle,
      })),
  );

  function selectCalendar(id: string): void {
    // New events must be visible and busy, also on a calendar that was switched off.
    const fields = { isDefaultWrite: true, visible: true, affectsAvailability: true };
    submitEdit({ type: 'updateCalendar', id, fields });
  }

  return (
    <>
      <ItemCard
        color={defaultCalendar.color}
        icon="calendar-star"
        title={defaultCalendar.name}
        caption={TEXT.hint}
        right={
          <Button
            size="small"
            label={TEXT.change}
            aria-label={TEXT.changeLabel}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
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

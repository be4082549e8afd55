import { SwitchRow } from '@Components/SwitchRow';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import {
  formatTimeRange,
  getEventDurationMin,
  getImportedEventInterval,
  type ImportItem,
  type ImportItemFields,
} from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

const TEXT = IMPORT_TEXT.event;

type EventSwitchProps = {
  item: ImportItemFields;
  source: ImportItem | null;
  onChange: (eventMin: number | null) => void;
};

/** Chooses whether an item that has a date and a time also becomes a calendar event. */
export function EventSwitch({ item, source, onChange }: EventSwitchProps): ReactElement {
  const user = useUser();
  const interval = getImportedEventInterval(item, user.timeZone);
  return (
    <SwitchRow
      icon="calendar-plus"
      title={TEXT.add}
      subtitle={interval ? TEXT.formatBusy(formatTimeRange(interval, user)) : TEXT.staysFree}
      value={interval !== null}
      onChange={(isOn) => onChange(isOn ? getEventDurationMin(item.type, source) : null)}
    />
  );
}

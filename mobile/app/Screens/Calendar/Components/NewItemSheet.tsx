import { Banner } from '@Components/Banner';
import { ItemCard } from '@Components/ItemCard';
import { Sheet } from '@Components/Sheet';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import {
  formatTimeRange,
  type Interval,
  MINUTE_MS,
  toInstant,
  toInstantRange,
} from '@daylark/core';
import { createScheduleEdit } from '@Features/Planning/createScheduleEdit';
import { formatSlot } from '@Features/Planning/formatSlot';
import { InstantFields } from '@Features/Planning/InstantFields';
import { useNow } from '@Hooks/useNow';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';

import type { BlockOption } from '../hooks/useBlockOptions';
import type { NewItemSlot } from '../types';
import { BlockOptionList } from './BlockOptionList';

/** A null `slot` closes the sheet. */
type NewItemSheetProps = { slot: NewItemSlot | null; onClose: () => void };

const TEXT = CALENDAR_TEXT.create;
const DEFAULT_EVENT_MIN = 60;

export function NewItemSheet({ slot, onClose }: NewItemSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const submitEdit = useSubmitEdit();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const [start, setStart] = useSheetDraft(slot !== null, slot?.start ?? now);
  const eventInterval = {
    start,
    end: start + (slot?.durationMin ?? DEFAULT_EVENT_MIN) * MINUTE_MS,
  };

  function createEvent(): void {
    onClose();
    navigation.navigate('EventEditor', { initialFields: toInstantRange(eventInterval) });
  }

  function createBlock({ kind, record }: BlockOption, interval: Interval): void {
    const subject =
      kind === 'task' ? { taskId: record.id, keepsExisting: true } : { goalId: record.id };
    const edit = createScheduleEdit(subject, [interval]);
    if (!submitEdit(edit)) return;
    onClose();
    showNotice({
      text: SCHEDULING_TEXT.scheduled(formatSlot(interval, today, user)),
      actionLabel: SCHEDULE_TEXT.undo,
      onAction: () =>
        submitEdit({ type: 'updateBlock', id: edit.id, fields: { status: 'dismissed' } }),
    });
  }

  return (
    <Sheet visible={slot !== null} onClose={onClose} title={TEXT.title}>
      <InstantFields
        dateLabel={TEXT.date}
        timeLabel={TEXT.time}
        value={toInstant(start)}
        onChange={(instant) => setStart(Date.parse(instant))}
      />
      <ItemCard
        color="primaryText"
        icon="calendar-plus"
        title={TEXT.event}
        subtitle={formatTimeRange(eventInterval, user)}
        onPress={createEvent}
      />
      {eventInterval.end <= now ? (
        <Banner tone="info" text={TEXT.past} />
      ) : (
        <BlockOptionList slot={{ ...slot, start }} onSelect={createBlock} />
      )}
    </Sheet>
  );
}

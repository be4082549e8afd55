import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { FieldRow } from '@Components/Editor/FieldRow';
import { DateField } from '@Components/Fields/DateField';
import { TimeField } from '@Components/Fields/TimeField';
import { Sheet } from '@Components/Sheet';
import { SHARE_TEXT } from '@Constants/Text/share';
import {
  checkSelectedSlots,
  formatTimeRange,
  HOUR_MS,
  type LocalDate,
  type SlotProblem,
  toEpoch,
  toLocalDate,
  toWallTime,
} from '@daylark/core';
import { formatItemTime } from '@Features/Events/formatScheduleItem';
import { truncateName } from '@Features/Offers/formatOffer';
import { useRecords } from '@Hooks/useRecords';
import { createSlot } from '@Utils/createSlot';
import { type ReactElement, useState } from 'react';

import { formatRecipientTime, formatShortSlot, type SlotFormat } from '../formatPicker';
import { describeSlot, type SlotPicker } from '../hooks/useSlotPicker';
import { getHourStart } from '../pickerDays';
import { NoteLine } from './NoteLine';
import { OfferNotes } from './OfferNotes';

type AddTimeFormProps = { picker: SlotPicker; initialDate: LocalDate; onClose: () => void };

const TEXT = SHARE_TEXT.addTime;

/** The end of the searched hours of `date`, since earlier times are listed; never in the past. */
function getInitialStart({ days, search, format }: SlotPicker, date: LocalDate): number {
  const nextHour = Math.ceil(search.now / HOUR_MS) * HOUR_MS;
  const earliestStart = getHourStart(nextHour + HOUR_MS, format.timeZone);
  return Math.max(earliestStart, days.find((day) => day.date === date)?.range.end ?? 0);
}

function formatProblem({ status, conflicts }: SlotProblem, format: SlotFormat): string {
  if (status === 'past') return TEXT.past;
  return TEXT.taken(
    conflicts
      .map((item) => `${truncateName(item.title)} (${formatItemTime(item, format)})`)
      .join(', '),
  );
}

function AddTimeForm({ picker, initialDate, onClose }: AddTimeFormProps): ReactElement {
  const records = useRecords();
  const { search, selection, format, actions } = picker;
  const { timeZone, clockFormat, today } = format;
  const [start, setStart] = useState(() => getInitialStart(picker, initialDate));
  const date = toLocalDate(start, timeZone);
  const time = toWallTime(start, timeZone);
  const slot = describeSlot(records, createSlot(start, search.query.durationMin), search);
  const isDuplicate = selection.selectedSlots.some((selectedSlot) => selectedSlot.start === start);
  // The other slots are checked too, so that the replacement is not one of them.
  const problem = checkSelectedSlots(records, [...selection.selectedSlots, slot], search).find(
    (other) => other.slot.start === start,
  );
  const replacement = problem?.replacement;
  const recipientTime = formatRecipientTime(start, format);

  function addSlot(): void {
    onClose();
    actions.toggleSlot(slot);
  }

  return (
    <>
      <FieldRow>
        <DateField
          label={TEXT.day}
          value={date}
          today={today}
          minDate={today}
          onChange={(value) => setStart(toEpoch(value ?? date, time, timeZone))}
        />
        <TimeField
          label={TEXT.start}
          value={time}
          clockFormat={clockFormat}
          onChange={(value) => setStart(toEpoch(date, value ?? time, timeZone))}
        />
      </FieldRow>
      {problem ? (
        <Banner tone="error" text={formatProblem(problem, format)} />
      ) : (
        <Banner
          tone={isDuplicate ? 'info' : 'success'}
          text={isDuplicate ? TEXT.alreadyPicked : TEXT.free(formatTimeRange(slot, format))}
        />
      )}
      {recipientTime !== null && (
        <NoteLine
          icon={slot.isRecipientNight ? 'moon-waning-crescent' : 'earth'}
          text={[
            SHARE_TEXT.slot.recipientTime(recipientTime),
            slot.isRecipientNight && SHARE_TEXT.slot.recipientNight,
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      <OfferNotes slots={[slot]} format={format} />
      {replacement && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={TEXT.nearest(formatShortSlot(replacement, format))}
          onPress={() => setStart(replacement.start)}
        />
      )}
      <Button
        label={TEXT.confirm}
        disabled={problem !== undefined || isDuplicate}
        onPress={addSlot}
      />
    </>
  );
}

export function AddTimeSheet({
  visible,
  ...formProps
}: AddTimeFormProps & { visible: boolean }): ReactElement {
  return (
    <Sheet visible={visible} onClose={formProps.onClose} title={TEXT.title}>
      <AddTimeForm {...formProps} />
    </Sheet>
  );
}

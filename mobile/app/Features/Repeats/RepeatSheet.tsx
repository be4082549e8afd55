import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { DateField } from '@Components/Fields/DateField';
import { FieldFrame } from '@Components/Fields/FieldFrame';
import type { PickerVisibility } from '@Components/Fields/types';
import { WeekdayPicker } from '@Components/Fields/WeekdayPicker';
import { Sheet } from '@Components/Sheet';
import { REPEAT_TEXT as TEXT } from '@Constants/Text/repeats';
import {
  type BoundedRepeat,
  formatDate,
  getSeriesLastDate,
  getWeekday,
  type LocalDate,
  type Repeat,
  type Weekday,
} from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

type RepeatSheetProps = PickerVisibility & {
  value: BoundedRepeat | null;
  firstDate: LocalDate;
  onSelect: (repeat: BoundedRepeat | null) => void;
};

type Preset = Exclude<keyof typeof TEXT.presets, 'never'>;

const PRESETS: Record<Preset, Omit<Repeat, 'weekdays'>> = {
  day: { frequency: 'DAILY', interval: 1 },
  workDay: { frequency: 'WEEKLY', interval: 1 },
  week: { frequency: 'WEEKLY', interval: 1 },
  twoWeeks: { frequency: 'WEEKLY', interval: 2 },
  month: { frequency: 'MONTHLY', interval: 1 },
  year: { frequency: 'YEARLY', interval: 1 },
};

const PRESET_NAMES = Object.keys(PRESETS) as Preset[];
const MAX_END_SUGGESTION_COUNT = 2;

/** Undefined for a rule from elsewhere, such as every three weeks. */
function findPreset(repeat: Repeat, workDays: readonly Weekday[]): Preset | undefined {
  const isWorkWeek = workDays.length > 1 && repeat.weekdays.join() === workDays.join();
  return PRESET_NAMES.find(
    (name) =>
      PRESETS[name].frequency === repeat.frequency &&
      PRESETS[name].interval === repeat.interval &&
      (name !== 'workDay' || isWorkWeek),
  );
}

export function RepeatSheet({
  visible,
  onClose,
  value,
  firstDate,
  onSelect,
}: RepeatSheetProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const [draft, setDraft] = useSheetDraft(visible, value);
  const preset = draft && findPreset(draft, user.workDays);
  const hasNoDays = draft?.frequency === 'WEEKLY' && draft.weekdays.length === 0;
  // The classes of a timetable end together, so the ends of other series are one tap away.
  const suggestedEnds = [
    ...new Set([...useRecordTable('eventSeries').values()].map(getSeriesLastDate)),
  ]
    .flatMap((date) => (date && date > firstDate ? date : []))
    .sort()
    .slice(0, MAX_END_SUGGESTION_COUNT);

  function getPresetWeekdays(name: Preset): Weekday[] {
    if (name === 'workDay') return [...user.workDays];
    if (PRESETS[name].frequency !== 'WEEKLY') return [];
    return draft?.weekdays.length && preset !== 'workDay'
      ? draft.weekdays
      : [getWeekday(firstDate)];
  }

  function selectPreset(name: Preset): void {
    const lastDate = draft?.lastDate ?? null;
    setDraft({ ...PRESETS[name], weekdays: getPresetWeekdays(name), lastDate });
  }

  function confirmDraft(): void {
    onClose();
    onSelect(draft);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={TEXT.label}
      footer={<Button label={TEXT.done} disabled={hasNoDays} onPress={confirmDraft} />}
    >
      <ChipRow>
        <Chip label={TEXT.presets.never} selected={!draft} onPress={() => setDraft(null)} />
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={TEXT.presets[name]}
            selected={name === preset}
            onPress={() => selectPreset(name)}
          />
        ))}
      </ChipRow>
      {draft?.frequency === 'WEEKLY' && (
        <FieldFrame label={TEXT.days} error={hasNoDays ? TEXT.noDays : undefined}>
          <WeekdayPicker
            label={TEXT.days}
            value={draft.weekdays}
            onChange={(weekdays) => setDraft({ ...draft, weekdays })}
          />
        </FieldFrame>
      )}
      {draft && (
        <DateField
          clearable
          label={TEXT.end}
          placeholder={TEXT.noEnd}
          today={today}
          minDate={firstDate}
          value={draft.lastDate}
          onChange={(lastDate) => setDraft({ ...draft, lastDate })}
        />
      )}
      {draft && suggestedEnds.length > 0 && (
        <ChipRow>
          {suggestedEnds.map((lastDate) => (
            <Chip
              key={lastDate}
              label={TEXT.until(formatDate(lastDate, user))}
              selected={lastDate === draft.lastDate}
              onPress={() => setDraft({ ...draft, lastDate })}
            />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}

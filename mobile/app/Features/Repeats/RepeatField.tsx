import { PickerField } from '@Components/Fields/PickerField';
import { REPEAT_TEXT as TEXT } from '@Constants/Text/repeats';
import {
  type BoundedRepeat,
  formatBoundedRepeat,
  formatRecurrenceRule,
  formatRepeat,
  parseBoundedRepeat,
  setRuleLastDate,
  toLocalStart,
} from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { RepeatSheet } from './RepeatSheet';

type RepeatFieldProps = {
  /** An RFC 5545 rule. */
  value: string | null;
  /** The date or instant from which the rule counts. */
  start: string;
  /** The zone of the rule's dates; defaults to the account's. */
  timeZone?: string;
  hint?: string;
  error?: string;
  onChange: (rule: string | null) => void;
};

export function RepeatField({
  value,
  start,
  timeZone,
  onChange,
  ...fieldProps
}: RepeatFieldProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const ruleTimeZone = timeZone ?? user.timeZone;
  const { firstDate } = toLocalStart(start, ruleTimeZone);
  const repeat = value ? parseBoundedRepeat(value, start, ruleTimeZone) : null;

  /** A change of the end alone keeps the parts of a rule that the sheet cannot show. */
  function selectRepeat(next: BoundedRepeat | null): void {
    if (!next) return onChange(null);
    if (!value || !repeat || formatRepeat(next) !== formatRepeat(repeat)) {
      return onChange(formatRecurrenceRule(next, firstDate, next.lastDate ?? undefined));
    }
    if (next.lastDate !== repeat.lastDate) onChange(setRuleLastDate(value, next.lastDate));
  }

  return (
    <PickerField
      {...fieldProps}
      hasChevron
      icon="repeat"
      label={TEXT.label}
      placeholder={TEXT.presets.never}
      text={repeat && formatBoundedRepeat(repeat, today, user)}
      renderSheet={(visibility) => (
        <RepeatSheet {...visibility} value={repeat} firstDate={firstDate} onSelect={selectRepeat} />
      )}
    />
  );
}

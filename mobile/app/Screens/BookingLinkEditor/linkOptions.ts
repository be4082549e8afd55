import type { Option } from '@Components/OptionSheet';
import { LINK_EDITOR_TEXT as TEXT } from '@Constants/Text/bookingLinks';
import { DAY_MIN, formatDuration } from '@daylark/core';

function formatMinutes(minutes: number): string {
  if (minutes === 0) return TEXT.none;
  if (minutes % DAY_MIN === 0) return TEXT.formatDays(minutes / DAY_MIN);
  return minutes % 60 === 0 ? TEXT.formatHours(minutes / 60) : formatDuration(minutes);
}

const FIELD_CHOICES = {
  windowDays: { presets: [1, 3, 7, 14, 21, 30, 45, 60], formatValue: TEXT.formatWindow },
  minNoticeMin: {
    presets: [0, 30, 60, 120, 240, 720, DAY_MIN, 2 * DAY_MIN, 7 * DAY_MIN],
    formatValue: formatMinutes,
  },
  maxBookingsPerDay: { presets: [1, 2, 3, 4, 6, 8, 12, 16, 32], formatValue: String },
  bufferMin: { presets: [0, 5, 10, 15, 20, 30, 45, 60], formatValue: formatMinutes },
};

/** The presets of `fieldName`, plus `currentValue`, which the API may have set to any number. */
export function listLinkOptions(
  fieldName: keyof typeof FIELD_CHOICES,
  currentValue: number | null,
): Option<number>[] {
  const { presets, formatValue } = FIELD_CHOICES[fieldName];
  return [...new Set(presets.concat(currentValue ?? []))]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatValue(value) }));
}

import { AREA_TEXT } from '@Constants/Text/areas';
import { AREA_COLORS, normalizeSearchText } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';

import type { AreaFields } from './useCreateArea';

const [BLUE, VIOLET, GREEN, PINK, FALLBACK_COLOR] = AREA_COLORS;

const SUGGESTIONS = [
  { icon: 'work', color: BLUE },
  { icon: 'school', color: VIOLET },
  { icon: 'health', color: GREEN },
  { icon: 'people', color: PINK },
] as const;

/** The common areas whose names the user does not have yet. */
export function useSuggestedAreas(): AreaFields[] {
  const areas = [...useRecordTable('area').values()];
  const usedNames = new Set(areas.map(({ name }) => normalizeSearchText(name)));
  const usedColors = new Set(areas.map(({ color }) => color));

  return SUGGESTIONS.map(({ icon, color }) => ({
    name: AREA_TEXT.iconNames[icon],
    icon,
    color: usedColors.has(color) ? FALLBACK_COLOR : color,
  })).filter(({ name }) => !usedNames.has(normalizeSearchText(name)));
}

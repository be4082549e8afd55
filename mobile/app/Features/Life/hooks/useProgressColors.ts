import type { GoalProgress } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { addAlpha } from '@Utils/color';

export const PROGRESS_FIELDS = ['doneMin', 'scheduledMin', 'remainingMin'] as const;

/** The fills that the progress bar, its legend and the weekly chart share. */
export function useProgressColors(color: string): Record<keyof GoalProgress, string> {
  const { colors, getAccent } = useTheme();
  const accent = getAccent(color);
  return {
    doneMin: accent,
    scheduledMin: addAlpha(accent, 0.45),
    remainingMin: addAlpha(colors.text, 0.15),
  };
}

import {
  countDaysBetween,
  createCustomRange,
  DAY_WINDOWS,
  type DayWindow,
  GOAL_DEFAULTS,
  type Handover,
  INPUT_LIMITS,
  type TimeSpec,
  truncateText,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { TEXT } from '../text.ts';
import type { Resolution } from './resolution.ts';

function clampValue(value: number, { min, max }: { min: number; max: number }): number {
  return Math.min(max, Math.max(min, Math.round(value)));
}

function listWindows({ dayPart }: TimeSpec): DayWindow[] {
  return DAY_WINDOWS.filter((window) => window === (dayPart === 'night' ? 'evening' : dayPart));
}

function createShareHandover({ title, when, count }: Interpretation): Handover {
  const { date, lastDate, durationMin } = when;
  const query = {
    windows: listWindows(when),
    recipientName: truncateText(title, INPUT_LIMITS.personNameLength) || undefined,
    preselectionCount: count ? Math.min(count, INPUT_LIMITS.slotsPerMessage) : undefined,
    ...(date && { range: createCustomRange(date, countDaysBetween(date, lastDate ?? date) + 1) }),
    ...(durationMin && { durationMin: clampValue(durationMin, INPUT_LIMITS.slotDurationMin) }),
  };
  return { screen: 'share', query };
}

/** With a `count` the length is that of one session, and without one it is the weekly total. */
function createGoalHandover({ title, when, count }: Interpretation): Handover {
  const { durationMin = count ? GOAL_DEFAULTS.sessionMin : GOAL_DEFAULTS.weeklyTargetMin } = when;
  const sessionMin = clampValue(
    count ? durationMin : Math.min(durationMin, GOAL_DEFAULTS.sessionMin),
    INPUT_LIMITS.sessionMin,
  );
  const weeklyTargetMin = clampValue(durationMin * (count ?? 1), INPUT_LIMITS.weeklyTargetMin);
  return {
    screen: 'goal',
    fields: { title, sessionMin, weeklyTargetMin, windows: listWindows(when) },
  };
}

function createHandover(interpretation: Interpretation): Handover | undefined {
  const { topic } = interpretation;
  if (topic === 'share') return createShareHandover(interpretation);
  if (topic === 'goal') return createGoalHandover(interpretation);
  return topic === 'replan' ? { screen: 'replan' } : undefined;
}

/** Undefined unless another screen serves the request. It reads no records. */
export function resolveHandover(interpretation: Interpretation): Resolution | undefined {
  const handover = createHandover(interpretation);
  if (!handover) return undefined;
  const answer = TEXT.handovers[handover.screen];
  return { actionType: 'query', payload: { answer, items: [], handover } };
}

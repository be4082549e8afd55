import { Banner } from '@Components/Banner';
import { SHARE_TEXT } from '@Constants/Text/share';
import { formatDuration, getUsualHours } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { formatWindows } from '../formatPicker';
import type { SlotPicker } from '../hooks/useSlotPicker';
import { getOffsetDifferenceMin, suggestRecipientWindow } from '../recipientHours';
import { NoteLine } from './NoteLine';

const TEXT = SHARE_TEXT.notices;

function formatDifference(city: string, differenceMin: number): string {
  if (differenceMin === 0) return TEXT.sameClock(city);
  const formatText = differenceMin > 0 ? TEXT.ahead : TEXT.behind;
  return formatText(city, formatDuration(Math.abs(differenceMin)));
}

export function ZoneNotice({ picker }: { picker: SlotPicker }): ReactElement | null {
  const user = useUser();
  const { days, search, recipientCity, canPreselect, actions } = picker;
  const { windows, recipientTimeZone } = search.query;
  if (recipientTimeZone === null || recipientCity === null || days.length === 0) return null;

  const differenceMin = getOffsetDifferenceMin(days, user.timeZone, recipientTimeZone);
  const text =
    differenceMin === null ? TEXT.clocksChange : formatDifference(recipientCity, differenceMin);
  // Without a preselection, NoFitCard makes the suggestions.
  const suggestedWindow =
    canPreselect &&
    windows.length === 0 &&
    suggestRecipientWindow(
      getUsualHours(user),
      differenceMin ??
        getOffsetDifferenceMin(days.slice(-1), user.timeZone, recipientTimeZone) ??
        0,
    );
  if (!suggestedWindow) return <NoteLine icon="earth" text={text} />;

  return (
    <Banner
      tone="info"
      icon="earth"
      text={TEXT.betterHours(text, formatWindows([suggestedWindow]).toLowerCase())}
      actionLabel={SHARE_TEXT.noFit.changeTo(formatWindows([suggestedWindow]).toLowerCase())}
      onAction={() => actions.updateQuery({ windows: [suggestedWindow] })}
    />
  );
}

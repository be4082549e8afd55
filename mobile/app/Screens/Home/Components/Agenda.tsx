import { Banner } from '@Components/Banner';
import { HOME_TEXT } from '@Constants/Text/home';
import {
  type DateFormatOptions,
  formatDuration,
  formatRelativeDate,
  getDayInterval,
  MINUTE_MS,
  toLocalDate,
} from '@daylark/core';
import { useHiddenBusyText } from '@Features/Calendars/hooks/useHiddenBusyText';
import { EventDetailsSheet } from '@Features/Events/EventDetailsSheet';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAgenda } from '../hooks/useAgenda';
import { AgendaItemCard } from './AgendaItemCard';
import { CurrentItemCard } from './CurrentItemCard';
import { RestOfToday } from './RestOfToday';

const TEXT = HOME_TEXT.agenda;

function formatCountdown(start: number, now: number, options: DateFormatOptions): string {
  const { timeZone } = options;
  const date = toLocalDate(start, timeZone);
  const today = toLocalDate(now, timeZone);
  return date === today
    ? TEXT.startsIn(formatDuration(Math.ceil((start - now) / MINUTE_MS)))
    : formatRelativeDate(date, today, options);
}

export function Agenda(): ReactElement {
  const now = useNow();
  const user = useUser();
  const { timeZone } = user;
  const { currentItem, nextItem } = useAgenda();
  const hiddenBusyText = useHiddenBusyText(getDayInterval(toLocalDate(now, timeZone), timeZone));
  const [openEventId, setOpenEventId] = useState<string | null>(null);

  return (
    <>
      {currentItem && (
        <View role="region" aria-label={TEXT.now}>
          <CurrentItemCard item={currentItem} onOpen={setOpenEventId} />
        </View>
      )}
      {!currentItem && nextItem && (
        <View role="region" aria-label={TEXT.upNext}>
          <AgendaItemCard
            item={nextItem}
            countdown={formatCountdown(nextItem.start, now, user)}
            dashed={nextItem.block !== null}
            onOpen={setOpenEventId}
          />
        </View>
      )}
      <RestOfToday omittedId={(currentItem ?? nextItem)?.id} onOpen={setOpenEventId} />
      {hiddenBusyText && <Banner tone="info" icon="eye-off-outline" text={hiddenBusyText} />}
      <EventDetailsSheet eventId={openEventId} onClose={() => setOpenEventId(null)} />
    </>
  );
}

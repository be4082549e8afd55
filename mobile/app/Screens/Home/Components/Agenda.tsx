import { Banner } from '@Components/Banner';
import { IconButton } from '@Components/IconButton';
import { ItemCard } from '@Components/ItemCard';
import { SectionHeader } from '@Components/SectionHeader';
import { HOME_TEXT } from '@Constants/Text/home';
import { AWAY_TEXT } from '@Constants/Text/week';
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
import { useAllDayItems } from '@Features/Events/useAllDayItems';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useAgenda } from '../hooks/useAgenda';
import { styles } from '../styles';
import { AgendaItemCard } from './AgendaItemCard';
import { CurrentItemCard } from './CurrentItemCard';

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
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const user = useUser();
  const { timeZone } = user;
  const { currentItem, nextItem } = useAgenda();
  const hiddenBusyText = useHiddenBusyText(getDayInterval(toLocalDate(now, timeZone), timeZone));
  const allDayItems = useAllDayItems(toLocalDate(now, timeZone)).filter(
    ({ id }) => id !== currentItem?.id,
  );
  const [openEventId, setOpenEventId] = useState<string | null>(null);

  return (
    <>
      {allDayItems.map(({ id, title, busy }) => (
        <ItemCard
          key={id}
          color="accentViolet"
          icon={busy ? 'beach' : 'calendar-star'}
          title={title}
          caption={busy ? AWAY_TEXT.away : AWAY_TEXT.allDay}
          onPress={() => setOpenEventId(id)}
        />
      ))}
      {currentItem && (
        <View role="region" aria-label={TEXT.now} style={styles.section}>
          <SectionHeader title={TEXT.now} />
          <CurrentItemCard item={currentItem} onOpen={setOpenEventId} />
        </View>
      )}
      <View role="region" aria-label={TEXT.upNext} style={styles.section}>
        <SectionHeader title={TEXT.upNext} />
        {nextItem ? (
          <AgendaItemCard
            item={nextItem}
            countdown={formatCountdown(nextItem.start, now, user)}
            dashed={nextItem.block !== null}
            onOpen={setOpenEventId}
          />
        ) : (
          <ItemCard
            color="accentBlue"
            icon="calendar-check"
            title={TEXT.emptyTitle}
            caption={TEXT.emptyText}
            right={
              <IconButton
                icon="plus"
                label={TEXT.addEvent}
                onPress={() => navigation.navigate('EventEditor')}
              />
            }
          />
        )}
        {hiddenBusyText && <Banner tone="info" icon="eye-off-outline" text={hiddenBusyText} />}
      </View>
      <EventDetailsSheet eventId={openEventId} onClose={() => setOpenEventId(null)} />
    </>
  );
}

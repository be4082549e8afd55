import { ItemCard } from '@Components/ItemCard';
import { EventDetailsSheet } from '@Components/Schedule/EventDetailsSheet';
import { formatSlot } from '@Components/Scheduling/formatSlot';
import { SyncMarker } from '@Components/Sync/SyncMarker';
import type { ScheduleItem } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

export function BookedEventCard({ item }: { item: ScheduleItem }): ReactElement {
  const user = useUser();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ItemCard
        color={item.color}
        icon="calendar-blank"
        title={item.title}
        subtitle={formatSlot(item, today, user)}
        caption={item.event?.location ?? undefined}
        right={<SyncMarker recordId={item.id} />}
        onPress={() => setIsOpen(true)}
      />
      <EventDetailsSheet eventId={isOpen ? item.id : null} onClose={() => setIsOpen(false)} />
    </>
  );
}

import { ItemCard } from '@Components/ItemCard';
import type { ScheduleItem } from '@daylark/core';
import { EventDetailsSheet } from '@Features/Events/EventDetailsSheet';
import { formatSlot } from '@Features/Planning/formatSlot';
import { SyncMarker } from '@Features/Sync/SyncMarker';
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

import { Icon } from '@Components/Icon';
import { ItemCard } from '@Components/ItemCard';
import { Toggle } from '@Components/Toggle';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { type Block, formatTimeRange, toInterval } from '@daylark/core';
import { getBlockAppearance } from '@Features/Planning/getBlockAppearance';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { formatBlockCaption } from '../formatBlockCaption';

type BlockCardProps = {
  block: Block;
  isStale: boolean;
  onToggle: (blockId: string, isIncluded: boolean) => void;
  onOpen: (eventId: string) => void;
};

export function BlockCard({ block, isStale, onToggle, onOpen }: BlockCardProps): ReactElement {
  const records = useRecords();
  const user = useUser();
  const today = useToday();
  const { title, icon, color } = getBlockAppearance(records, block);
  const { id, status, eventId } = block;
  const statusColor = status === 'dismissed' || status === 'missed' ? 'outline' : color;

  function renderAccessory(): ReactElement {
    if (status === 'completed') return <Icon name="check-circle" size={24} color="success" />;
    if (status === 'missed') return <Icon name="clock-alert-outline" size={24} color="warning" />;
    if (status === 'approved') return <SyncMarker recordId={id} />;
    return (
      <Toggle
        label={PLAN_TEXT.block.include(title)}
        value={status === 'proposed'}
        onChange={(isIncluded) => onToggle(id, isIncluded)}
      />
    );
  }

  return (
    <ItemCard
      dashed
      color={isStale ? 'warning' : statusColor}
      icon={icon}
      title={title}
      subtitle={formatTimeRange(toInterval(block), user)}
      caption={isStale ? PLAN_TEXT.block.stale : formatBlockCaption(records, block, today)}
      right={renderAccessory()}
      onPress={eventId ? () => onOpen(eventId) : undefined}
    />
  );
}

import { Icon } from '@Components/Icon';
import { ItemCard } from '@Components/ItemCard';
import { SyncMarker } from '@Components/Sync/SyncMarker';
import { Toggle } from '@Components/Toggle';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { type Block, formatTimeRange, toInterval } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { formatBlockCaption } from '../formatBlockCaption';
import { getBlockAppearance } from '../getBlockAppearance';

type BlockCardProps = {
  block: Block;
  onToggle: (blockId: string, isIncluded: boolean) => void;
  onOpen: (eventId: string) => void;
};

export function BlockCard({ block, onToggle, onOpen }: BlockCardProps): ReactElement {
  const records = useRecords();
  const user = useUser();
  const today = useToday();
  const { title, icon, color } = getBlockAppearance(records, block);
  const { id, status, eventId } = block;

  function renderAccessory(): ReactElement {
    if (status === 'completed') return <Icon name="check-circle" size={24} color="success" />;
    if (status === 'approved' || status === 'missed') return <SyncMarker recordId={id} />;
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
      color={status === 'dismissed' ? 'outline' : color}
      icon={icon}
      title={title}
      subtitle={formatTimeRange(toInterval(block), user)}
      caption={formatBlockCaption(records, block, today)}
      right={renderAccessory()}
      onPress={eventId ? () => onOpen(eventId) : undefined}
    />
  );
}

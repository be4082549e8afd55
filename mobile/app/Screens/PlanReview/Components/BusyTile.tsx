import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { formatTimeRange, type RecordSet, toPlannedBlock } from '@daylark/core';
import { formatItemTime } from '@Features/Events/formatScheduleItem';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useNow } from '@Hooks/useNow';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import type { TimelineEntry } from '../buildTimeline';
import { formatBlockCaption } from '../formatBlockCaption';
import { styles } from '../styles';
import { TileText } from './TileText';

type BusyTileProps = {
  entry: Extract<TimelineEntry, { title: string }>;
  records: RecordSet;
  onOpen: (eventId: string) => void;
};

/** An event, a booked block, a hold or the break. */
export function BusyTile({ entry, records, onOpen }: BusyTileProps): ReactElement {
  const user = useUser();
  const now = useNow();
  const { colors, getAccent } = useTheme();
  const { title, item } = entry;
  const block = item?.block;
  const eventId = item?.event?.id;
  const time = item ? formatItemTime(item, user) : formatTimeRange(entry, user);

  function listLines(): string[] {
    if (block?.status === 'approved')
      return formatBlockCaption(records, toPlannedBlock(block), now);
    if (block?.status === 'completed' || block?.status === 'missed')
      return [`${time} · ${PLAN_TEXT.block[block.status]}`];
    return [time];
  }

  return (
    <Card
      color={block && block.status !== 'missed' ? item.color : undefined}
      style={[
        styles.tile,
        styles.busyTile,
        { borderLeftColor: item ? getAccent(item.color) : colors.outline },
      ]}
    >
      <TileText
        title={title}
        lines={listLines()}
        isMuted={!item}
        onPress={eventId ? () => onOpen(eventId) : undefined}
      />
      {block?.status === 'completed' && <Icon name="check-circle" size={24} color="success" />}
      {block?.status === 'missed' && <Icon name="clock-alert-outline" size={24} color="warning" />}
      {block?.status === 'approved' && <SyncMarker recordId={block.id} />}
    </Card>
  );
}

import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { ItemCard } from '@Components/ItemCard';
import { Sheet } from '@Components/Sheet';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import {
  type BlockMove,
  type Edit,
  proposeBlockMoves,
  toInstantRange,
  toInterval,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import { type ReactElement, useState } from 'react';

import { formatSlot } from './formatSlot';
import { getBlockAppearance } from './getBlockAppearance';
import { useMisplacedBlocks } from './useMisplacedBlocks';

const TEXT = SCHEDULING_TEXT.misplaced;

function toEdit({ block, slot }: BlockMove): Edit {
  return slot && block.eventId
    ? { type: 'updateEvent', id: block.eventId, fields: toInstantRange(slot) }
    : { type: 'updateBlock', id: block.id, fields: { status: 'dismissed' } };
}

/** Offers new times for the blocks of `useMisplacedBlocks`, and renders nothing without any. */
export function MisplacedBlocksBanner(): ReactElement {
  const records = useRecords();
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const submitEdit = useSubmitEdit();
  const { blocks, keepBlocks } = useMisplacedBlocks();
  const [isOpen, setIsOpen] = useState(false);
  const moves = isOpen ? proposeBlockMoves(records, { blocks, now }) : [];
  const removedCount = moves.filter((move) => toEdit(move).type === 'updateBlock').length;

  function applyMoves(): void {
    if (!submitEdit(moves.map(toEdit))) return;
    setIsOpen(false);
    showNotice({ text: TEXT.applied });
  }

  function keepTimes(): void {
    setIsOpen(false);
    keepBlocks();
  }

  return (
    <>
      {blocks.length > 0 && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          text={TEXT.banner(blocks.length)}
          actionLabel={TEXT.review}
          onAction={() => setIsOpen(true)}
        />
      )}
      <Sheet
        visible={moves.length > 0}
        title={TEXT.title}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button
              label={TEXT.apply(moves.length - removedCount, removedCount)}
              onPress={applyMoves}
            />
            <Button variant="secondary" label={TEXT.keep} onPress={keepTimes} />
          </>
        }
      >
        <AppText color="textMuted">{TEXT.cause}</AppText>
        {moves.map(({ block, slot }) => (
          <ItemCard
            key={block.id}
            dashed
            {...getBlockAppearance(records, block)}
            subtitle={slot && block.eventId ? formatSlot(slot, today, user) : TEXT.noSlot}
            caption={TEXT.previousTime(formatSlot(toInterval(block), today, user))}
          />
        ))}
      </Sheet>
    </>
  );
}

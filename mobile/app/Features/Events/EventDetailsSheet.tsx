import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import { SPACING } from '@Constants/Theme';
import type { Block } from '@daylark/core';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventDetails } from './EventDetails';
import { getReadOnlyText } from './getReadOnlyText';
import { useDeleteItem } from './useDeleteItem';
import { useScheduleItem } from './useScheduleItem';
import { useCompleteBlock, useSetBlockStatus } from './useSetBlockStatus';

type EventDetailsSheetProps = {
  /** A ScheduleItem's id; null closes the sheet. */
  eventId: string | null;
  onClose: () => void;
};

export function EventDetailsSheet({ eventId, onClose }: EventDetailsSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const calendars = useRecordTable('calendar');
  const completeBlock = useCompleteBlock();
  const setBlockStatus = useSetBlockStatus();
  const deleteItem = useDeleteItem();
  const item = useScheduleItem(eventId);
  const { block, event } = item ?? {};
  const booking = useEventBooking(event?.id);
  const calendar = event ? calendars.get(event.calendarId) : undefined;
  const isWritable = getReadOnlyText(event, calendars) === null;
  const isDone = block?.status === 'completed';

  function openEditor(): void {
    onClose();
    navigation.navigate('EventEditor', { eventId: event?.id });
  }

  function openSubject(): void {
    onClose();
    if (block?.taskId) navigation.navigate('TaskEditor', { taskId: block.taskId });
    else if (block?.goalId) navigation.navigate('Goal', { goalId: block.goalId }, { pop: true });
  }

  function toggleDone(currentBlock: Block): void {
    if (isDone) setBlockStatus(currentBlock, 'approved');
    else if (completeBlock(currentBlock)) onClose();
  }

  const footer = item && (block || isWritable) && (
    <View style={styles.footer}>
      {isWritable && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={TEXT.delete}
          onPress={() => void deleteItem(item, booking, onClose)}
          style={styles.halfButton}
        />
      )}
      {isWritable && event && (
        <Button
          variant={block ? 'secondary' : 'primary'}
          icon="pencil-outline"
          label={TEXT.edit}
          onPress={openEditor}
          style={styles.halfButton}
        />
      )}
      {block && (
        <Button
          variant={isDone ? 'secondary' : 'primary'}
          icon={isDone ? 'undo' : 'check'}
          label={isDone ? TEXT.markNotDone : TEXT.markDone}
          onPress={() => toggleDone(block)}
          style={styles.fullButton}
        />
      )}
    </View>
  );

  return (
    <Sheet
      visible={item !== undefined}
      onClose={onClose}
      title={block ? TEXT.blockTitle : TEXT.eventTitle}
      footer={footer}
    >
      {item && <EventDetails item={item} calendar={calendar} onOpenSubject={openSubject} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  halfButton: { flexGrow: 1, flexBasis: '40%' },
  fullButton: { width: '100%' },
});

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { FieldRow } from '@Components/Editor/FieldRow';
import { SelectField } from '@Components/Fields/SelectField';
import type { Option } from '@Components/OptionSheet';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { BOARD_TEXT } from '@Constants/Text/boards';
import { IMPORT_TEXT } from '@Constants/Text/imports';
import { SPACING } from '@Constants/Theme';
import {
  DEFAULT_IMPORT_ESTIMATES,
  formatDuration,
  getDefaultBoard,
  getDefaultCalendar,
  getImportBoard,
  IMPORT_ITEM_TYPES,
  type ImportConfirmation,
  type ImportItem,
  type ReviewItem,
  toConfirmedItem,
} from '@daylark/core';
import { CalendarField } from '@Features/Calendars/CalendarField';
import { BoardField } from '@Features/Life/BoardField';
import { BoardFormSheet } from '@Features/Life/BoardFormSheet';
import { formatCounts } from '@Features/Life/formatLife';
import { usePreference } from '@Hooks/usePreference';
import { useRecords } from '@Hooks/useRecords';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const TEXT = IMPORT_TEXT.confirmation;
const ESTIMATE_OPTIONS: Option<number | null>[] = [
  ...[15, 30, 45, 60, 90, 120, 180, 240].map((value) => ({ value, label: formatDuration(value) })),
  { value: null, label: TEXT.noEstimate },
];

type ConfirmationSheetProps = {
  visible: boolean;
  /** The selected items. */
  items: ReviewItem[];
  sourceItems: ImportItem[];
  isSaving: boolean;
  onConfirm: (confirmation: ImportConfirmation) => void;
  onClose: () => void;
};

export function ConfirmationSheet({
  visible,
  items,
  sourceItems,
  isSaving,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const records = useRecords();
  const [estimates, setEstimates] = usePreference('importEstimates', DEFAULT_IMPORT_ESTIMATES);
  const [boardId, setBoardId] = useState(() => getImportBoard(records, sourceItems).id);
  const [calendarId, setCalendarId] = useState('');
  const [isCreatingBoard, setIsCreatingBoard] = useState(false);
  const board = records.board.get(boardId) ?? getDefaultBoard(records);
  const calendar = records.calendar.get(calendarId) ?? getDefaultCalendar(records);
  const newItems = items.filter(({ group }) => group !== 'moved');
  const eventCount = newItems.filter(({ eventMin }) => eventMin !== null).length;

  function submitConfirmation(): void {
    onConfirm({
      boardId: board.id,
      calendarId: calendar.id,
      estimates,
      items: items.map(toConfirmedItem),
    });
  }

  return (
    <>
      <Sheet
        visible={visible}
        title={TEXT.title}
        onClose={onClose}
        footer={
          <Button
            label={TEXT.formatAdd(
              formatCounts({ task: newItems.length, event: eventCount }),
              items.length - newItems.length,
            )}
            loading={isSaving}
            onPress={submitConfirmation}
          />
        }
      >
        <BoardField value={board.id} onChange={setBoardId} />
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={BOARD_TEXT.newTitle}
          onPress={() => setIsCreatingBoard(true)}
          style={styles.newBoard}
        />
        {eventCount > 0 && (
          <CalendarField isFixed={false} value={calendar.id} onChange={setCalendarId} />
        )}
        <View>
          <SectionHeader title={TEXT.estimatesTitle} />
          <AppText variant="caption" color="textMuted">
            {TEXT.estimatesHint}
          </AppText>
        </View>
        <FieldRow>
          {IMPORT_ITEM_TYPES.map((type) => {
            const itemCount = newItems.filter((item) => item.type === type).length;
            return (
              itemCount > 0 && (
                <SelectField
                  key={type}
                  label={TEXT.formatType(type, itemCount)}
                  options={ESTIMATE_OPTIONS}
                  value={estimates[type]}
                  onChange={(estimateMin) => setEstimates({ ...estimates, [type]: estimateMin })}
                />
              )
            );
          })}
        </FieldRow>
      </Sheet>
      <BoardFormSheet
        canChooseArea
        visible={isCreatingBoard}
        areaId={board.areaId}
        onCreated={setBoardId}
        onClose={() => setIsCreatingBoard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  newBoard: { alignSelf: 'flex-start', margin: -SPACING.sm },
});

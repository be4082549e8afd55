import { Banner } from '@Components/Banner';
import { SHARE_TEXT } from '@Constants/Text/share';
import { SPACING } from '@Constants/Theme';
import {
  addDays,
  createCustomRange,
  getBoundingInterval,
  listAwayQuestions,
  WEEK_DAY_COUNT,
} from '@daylark/core';
import { AwayPrompt } from '@Features/Events/AwayPrompt';
import { useRecords } from '@Hooks/useRecords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SlotPicker } from '../hooks/useSlotPicker';
import { NoFitCard } from './NoFitCard';
import { ZoneNotice } from './ZoneNotice';

const TEXT = SHARE_TEXT.notices;

export function PickerNotices({ picker }: { picker: SlotPicker }): ReactElement | null {
  const { days, pickedSlots, canPreselect, isReservedForTasks, recipientCity, actions } = picker;
  const outsideCount = days.reduce(
    (count, day) => count - day.selectedSlots.length - day.selectedRanges.length,
    pickedSlots.length,
  );
  const records = useRecords();
  const range = getBoundingInterval(days.map((day) => day.range));
  const [awayQuestion] = days.length > 0 ? listAwayQuestions(records, range) : [];
  const hasPreselection = canPreselect && !isReservedForTasks;
  if (!awayQuestion && hasPreselection && outsideCount === 0 && recipientCity === null) return null;
  const dayAfter = addDays(days.at(-1)?.date ?? picker.format.today, 1);

  return (
    <View style={styles.notices}>
      {awayQuestion && <AwayPrompt event={awayQuestion.event} />}
      <ZoneNotice picker={picker} />
      {outsideCount > 0 && (
        <Banner
          tone="info"
          icon="pin-outline"
          text={TEXT.outsideSlots(outsideCount)}
          actionLabel={TEXT.startOver}
          onAction={actions.preselectSlots}
        />
      )}
      {isReservedForTasks && (
        <Banner
          tone="warning"
          text={TEXT.reservedForTasks}
          actionLabel={TEXT.laterDays}
          onAction={() =>
            actions.updateQuery({ range: createCustomRange(dayAfter, WEEK_DAY_COUNT) })
          }
        />
      )}
      {!canPreselect && <NoFitCard picker={picker} />}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACING.sm, paddingBottom: SPACING.md } });

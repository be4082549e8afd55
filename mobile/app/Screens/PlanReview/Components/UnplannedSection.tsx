import { Button } from '@Components/Button';
import { SectionHeader } from '@Components/SectionHeader';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { FindTimeSheet } from '@Features/Planning/FindTimeSheet';
import { ScheduleTaskSheet } from '@Features/Planning/ScheduleTaskSheet';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { PlanSubject } from '../buildPlanView';
import type { PlanReview } from '../hooks/usePlanReview';
import { styles } from '../styles';
import { UnplannedCard } from './UnplannedCard';

const TEXT = PLAN_TEXT.unplanned;
const PAGE_SIZE = 5;

export function UnplannedSection({ review }: { review: PlanReview }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // The subject stays set after closing, so the sheet keeps its content while it animates out.
  const [sheetSubject, setSheetSubject] = useState<PlanSubject | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetProps = { visible: isSheetVisible, onClose: () => setIsSheetVisible(false) };
  const entries = review.unplannedEntries;

  function openSheet(subject: PlanSubject): void {
    setSheetSubject(subject);
    setIsSheetVisible(true);
  }

  function openEditor({ type, record }: PlanSubject): void {
    if (type === 'task') navigation.navigate('TaskEditor', { taskId: record.id });
    else navigation.navigate('GoalEditor', { goalId: record.id });
  }

  return (
    <>
      {entries.length > 0 && (
        <View role="region" aria-label={TEXT.title} style={styles.section}>
          <SectionHeader title={TEXT.title} />
          {entries.slice(0, visibleCount).map((entry) => (
            <UnplannedCard
              key={entry.record.id}
              entry={entry}
              onEstimate={(estimateMin) => review.setTaskEstimate(entry.record.id, estimateMin)}
              onAddToPlan={review.regeneratePlan}
              onSchedule={() => openSheet(entry)}
              onEdit={() => openEditor(entry)}
            />
          ))}
          {entries.length > visibleCount && (
            <Button
              variant="text"
              label={TEXT.showMore}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </View>
      )}
      {sheetSubject?.type === 'task' && (
        <ScheduleTaskSheet task={sheetSubject.record} {...sheetProps} />
      )}
      {sheetSubject?.type === 'goal' && (
        <FindTimeSheet goal={sheetSubject.record} {...sheetProps} />
      )}
    </>
  );
}

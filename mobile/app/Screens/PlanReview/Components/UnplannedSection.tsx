import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { SectionHeader } from '@Components/SectionHeader';
import { Touchable } from '@Components/Touchable';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { FindTimeSheet } from '@Features/Planning/FindTimeSheet';
import { ScheduleTaskSheet } from '@Features/Planning/ScheduleTaskSheet';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { PlanSubject, UnplannedEntry } from '../buildPlanView';
import type { PlanReview } from '../hooks/usePlanReview';
import { styles } from '../styles';
import { UnplannedCard } from './UnplannedCard';

const TEXT = PLAN_TEXT.unplanned;
const PAGE_SIZE = 5;

type EntryListProps = {
  entries: UnplannedEntry[];
  review: PlanReview;
  onSchedule: (subject: PlanSubject) => void;
};

function EntryList({ entries, review, onSchedule }: EntryListProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {entries.slice(0, visibleCount).map((entry) => (
        <UnplannedCard
          key={entry.record.id}
          entry={entry}
          review={review}
          onSchedule={() => onSchedule(entry)}
        />
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={TEXT.showMore}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

export function UnplannedSection({ review }: { review: PlanReview }): ReactElement {
  const [isBacklogOpen, setIsBacklogOpen] = useState(review.timeline.length === 0);
  // The subject stays set after closing, so the sheet keeps its content while it animates out.
  const [sheetSubject, setSheetSubject] = useState<PlanSubject | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetProps = { visible: isSheetVisible, onClose: () => setIsSheetVisible(false) };
  const { namedEntries, backlogEntries } = review;
  const unestimatedCount = backlogEntries.filter(({ cause }) => cause === 'noEstimate').length;

  function openSheet(subject: PlanSubject): void {
    setSheetSubject(subject);
    setIsSheetVisible(true);
  }

  return (
    <>
      {namedEntries.length > 0 && (
        <View role="region" aria-label={TEXT.title} style={styles.section}>
          <SectionHeader title={TEXT.title} />
          <EntryList entries={namedEntries} review={review} onSchedule={openSheet} />
        </View>
      )}
      {backlogEntries.length > 0 && (
        <View style={styles.section}>
          <Touchable aria-expanded={isBacklogOpen} onPress={() => setIsBacklogOpen(!isBacklogOpen)}>
            <Card style={styles.backlogHeader}>
              <AppText variant="bodyStrong" style={styles.backlogTitle}>
                {TEXT.backlog(backlogEntries.length)}
                {unestimatedCount > 0 && (
                  <AppText variant="caption" color="textMuted">
                    {` · ${TEXT.needsEstimate(unestimatedCount)}`}
                  </AppText>
                )}
              </AppText>
              <Icon name={isBacklogOpen ? 'chevron-up' : 'chevron-down'} />
            </Card>
          </Touchable>
          {isBacklogOpen && (
            <EntryList entries={backlogEntries} review={review} onSchedule={openSheet} />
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

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { HOME_TEXT } from '@Constants/Text/home';
import {
  getWorkDate,
  type Interval,
  listRemainingItems,
  listUsableGaps,
  type ScheduleItem,
} from '@daylark/core';
import { useStoredPlan } from '@Features/Planning/useStoredPlan';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useFreeTime } from '../hooks/useFreeTime';
import { styles } from '../styles';
import { GapRow, ItemRow } from './DayRow';

const TEXT = HOME_TEXT.agenda;

type RestOfTodayProps = {
  /** The item that has its own card above the list. */
  omittedId: string | undefined;
  onOpen: (eventId: string) => void;
};

export function RestOfToday({ omittedId, onOpen }: RestOfTodayProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const records = useRecords();
  const now = useNow();
  const date = getWorkDate(now, useUser());
  const { freeIntervals, period } = useFreeTime(date);
  const storedPlan = useStoredPlan(date);
  const items = useMemo(() => listRemainingItems(records, now), [records, now]);
  const entries: (ScheduleItem | Interval)[] = [
    ...items.filter(({ id }) => id !== omittedId),
    ...listUsableGaps(freeIntervals),
  ].sort((first, second) => first.start - second.start);
  const isAfterHours = now >= period.end;
  if (isAfterHours && entries.length === 0) return null;

  const isApproved = storedPlan.acceptedBlocks.length > 0;
  const canReplan = !isAfterHours && (isApproved || items.some(({ block }) => block));

  return (
    <View role="region" aria-label={TEXT.restOfToday}>
      <SectionHeader
        title={TEXT.restOfToday}
        right={
          canReplan && (
            <Button
              variant="text"
              size="small"
              icon="refresh"
              label={TEXT.replan}
              onPress={() => navigation.navigate('PlanReview', { date, isReplan: true })}
              style={styles.sectionAction}
            />
          )
        }
      />
      <View role="list" style={styles.list}>
        {entries.map((entry) =>
          'id' in entry ? (
            <ItemRow key={entry.id} item={entry} onOpen={onOpen} />
          ) : (
            <GapRow key={entry.end} gap={entry} />
          ),
        )}
      </View>
      {entries.length === 0 && <AppText color="textMuted">{TEXT.nothingElse}</AppText>}
      {isApproved && storedPlan.proposedBlocks.length === 0 && (
        <ListRow
          title={HOME_TEXT.plan.today.draft}
          subtitle={HOME_TEXT.plan.approvedSummary(storedPlan.progress)}
          onPress={() => navigation.navigate('PlanReview', { date })}
        />
      )}
    </View>
  );
}

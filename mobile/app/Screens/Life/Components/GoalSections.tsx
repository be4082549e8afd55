import { EmptyState } from '@Components/EmptyState';
import { SectionHeader } from '@Components/SectionHeader';
import { LIFE_TEXT as TEXT } from '@Constants/Text/life';
import { SPACING } from '@Constants/Theme';
import type { Goal, GoalSummary } from '@daylark/core';
import { GoalCard } from '@Features/Life/GoalCard';
import { FindTimeSheet } from '@Features/Planning/FindTimeSheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type GoalSectionsProps = { summaries: GoalSummary[]; onAddGoal: () => void };

/** Finished goals are omitted; they stay in their board's Done column. */
export function GoalSections({ summaries, onAddGoal }: GoalSectionsProps): ReactElement {
  const [findTimeGoal, setFindTimeGoal] = useState<Goal | null>(null);
  const goalsNeedingTime = summaries.filter(({ state }) => state === 'needsTime');
  const otherGoals = summaries.filter(({ state }) => state !== 'needsTime' && state !== 'done');

  function renderGoal(summary: GoalSummary): ReactElement {
    return <GoalCard key={summary.goal.id} summary={summary} onFindTime={setFindTimeGoal} />;
  }

  return (
    <>
      <View role="group" aria-label={TEXT.goalsNeedingTime} style={styles.section}>
        <SectionHeader title={TEXT.goalsNeedingTime} />
        {goalsNeedingTime.map(renderGoal)}
        {summaries.length === 0 && (
          <EmptyState
            compact
            title={TEXT.noGoalsTitle}
            text={TEXT.noGoalsText}
            actionLabel={TEXT.addGoal}
            onAction={onAddGoal}
          />
        )}
        {summaries.length > 0 && goalsNeedingTime.length === 0 && (
          <EmptyState
            compact
            pose="celebrating"
            title={TEXT.allCoveredTitle}
            text={TEXT.allCoveredText}
          />
        )}
      </View>
      {otherGoals.length > 0 && (
        <View role="group" aria-label={TEXT.otherGoals}>
          <SectionHeader title={TEXT.otherGoals} />
          {otherGoals.map(renderGoal)}
        </View>
      )}
      <FindTimeSheet
        goal={findTimeGoal}
        visible={findTimeGoal !== null}
        onClose={() => setFindTimeGoal(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });

import { EmptyState } from '@Components/EmptyState';
import { AREA_TEXT } from '@Constants/Text/areas';
import { LIFE_TEXT } from '@Constants/Text/life';
import type { Goal, GoalSummary } from '@daylark/core';
import { GoalCard } from '@Features/Life/GoalCard';
import { FindTimeSheet } from '@Features/Planning/FindTimeSheet';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';

import { AreaSection } from './AreaSection';

type AreaGoalsProps = { summaries: GoalSummary[]; defaultBoardId: string };

export function AreaGoals({ summaries, defaultBoardId }: AreaGoalsProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const [findTimeGoal, setFindTimeGoal] = useState<Goal | null>(null);

  function addGoal(): void {
    navigation.navigate('GoalEditor', { initialFields: { boardId: defaultBoardId } });
  }

  return (
    <AreaSection title={AREA_TEXT.goals} addLabel={LIFE_TEXT.addGoal} onAdd={addGoal}>
      {summaries.map((summary) => (
        <GoalCard key={summary.goal.id} summary={summary} onFindTime={setFindTimeGoal} />
      ))}
      {summaries.length === 0 && (
        <EmptyState compact title={LIFE_TEXT.noGoalsTitle} text={LIFE_TEXT.noGoalsText} />
      )}
      <FindTimeSheet
        goal={findTimeGoal}
        visible={findTimeGoal !== null}
        onClose={() => setFindTimeGoal(null)}
      />
    </AreaSection>
  );
}

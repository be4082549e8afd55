import { Banner } from '@Components/Banner';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { getBlockSubject } from '@daylark/core';
import { TaskRiskCard } from '@Features/Planning/TaskRiskCard';
import { useTaskRisks } from '@Features/Planning/useTaskRisks';
import { useRecords } from '@Hooks/useRecords';
import type { ReactElement } from 'react';

import type { PlanReview } from '../hooks/usePlanReview';

/** The summary counts all risks, and "Not planned" has the cards of the unplanned ones. */
const MAX_RISK_COUNT = 3;

/** A risk that the draft causes has its remedy in the draft, so only the others offer "Make room". */
export function PlanRisks({ review }: { review: PlanReview }): ReactElement | null {
  const records = useRecords();
  const storedRisks = useTaskRisks();
  if (!storedRisks || !review.risks) return null;
  const unplannedIds = new Set(review.namedEntries.map(({ record }) => record.id));
  const risks = review.risks.filter(
    ({ taskId }) =>
      !unplannedIds.has(taskId) || !storedRisks.some((risk) => risk.taskId === taskId),
  );
  return (
    <>
      {risks.slice(0, MAX_RISK_COUNT).map(({ taskId }) => {
        const storedRisk = storedRisks.find((risk) => risk.taskId === taskId);
        const { title } = getBlockSubject(records, { taskId });
        return storedRisk ? (
          <TaskRiskCard key={taskId} risk={storedRisk} />
        ) : (
          <Banner key={taskId} tone="warning" text={PLAN_TEXT.causesRisk(title)} />
        );
      })}
    </>
  );
}

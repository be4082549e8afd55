import { Banner } from '@Components/Banner';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { getBlockSubject, type TaskRisk } from '@daylark/core';
import { TaskRiskCard } from '@Features/Planning/TaskRiskCard';
import { useTaskRisks } from '@Features/Planning/useTaskRisks';
import { useRecords } from '@Hooks/useRecords';
import type { ReactElement } from 'react';

/** The summary counts all risks, and "Not planned" names the unplanned ones. */
const MAX_RISK_COUNT = 3;

/** A risk that the draft causes has its remedy in the draft, so only the others offer "Make room". */
export function PlanRisks({ risks }: { risks: readonly TaskRisk[] }): ReactElement | null {
  const records = useRecords();
  const storedRisks = useTaskRisks();
  if (!storedRisks) return null;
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

import { isPlanStale } from '../../planning/index.ts';
import { getUser } from '../../records/index.ts';
import { type DailyPlan, DomainError, planApprovalSchema } from '../../schemas/index.ts';
import type { LocalDate } from '../../time/index.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { approveShownBlocks, type ShownBlock, toShownBlock } from '../rules/approval.ts';

function createStaleError(id: string): DomainError {
  return new DomainError('plan_stale', `The draft of plan ${id} is out of date.`);
}

/** A phone that drafts offline chooses `id`, and the server may have its own plan for `date`. */
function getOrCreatePlan(context: EditContext, id: string, date?: LocalDate): DailyPlan {
  if (!date || context.findRecord('dailyPlan', id)) return context.getRecord('dailyPlan', id);
  const [storedPlan] = context.listByField('dailyPlan', 'date', [date]);
  if (storedPlan) return storedPlan;
  context.insertRecord('dailyPlan', {
    id,
    userId: getUser(context.initialRecords).id,
    date,
    status: 'draft',
    revision: 0,
    generatedAt: context.nowInstant,
    announcedAt: null,
  });
  return context.getRecord('dailyPlan', id);
}

/** What an approval without `blocks` refers to. */
function listStoredProposals(
  context: EditContext,
  plan: DailyPlan,
  revision = plan.revision,
): ShownBlock[] {
  if (plan.status === 'approved') return [];
  if (plan.status === 'expired' || revision !== plan.revision) throw createStaleError(plan.id);
  return context
    .listByField('block', 'planId', [plan.id])
    .filter(({ status }) => status === 'proposed')
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
    .map(toShownBlock);
}

/** It is all or none while the user waits for the answer, since they can review a fresh draft. */
const approvePlan = defineEdit({
  entity: 'dailyPlan',
  method: 'POST',
  path: '/v1/plans/:id/approve',
  schema: planApprovalSchema,
  applyRule(context, id, { revision, date, blocks, allowsPartial = context.isDelayed }) {
    const plan = getOrCreatePlan(context, id, blocks && date);
    context.resultId = plan.id;
    if (!blocks && plan.status === 'approved') return;
    const checkOptions = { planId: plan.id, now: context.now };
    if (!blocks && !allowsPartial && isPlanStale(context.initialRecords, checkOptions)) {
      throw createStaleError(plan.id);
    }
    approveShownBlocks(context, plan.id, blocks ?? listStoredProposals(context, plan, revision));
    if (!allowsPartial && context.omittedBlocks.length > 0) throw createStaleError(plan.id);
    context.updateRecord('dailyPlan', plan.id, { status: 'approved' });
  },
});

export const planEdits = { approvePlan };

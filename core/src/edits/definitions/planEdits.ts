import { isPlanStale } from '../../planning/index.ts';
import { DomainError, planApprovalSchema } from '../../schemas/index.ts';
import { defineEdit } from '../defineEdit.ts';
import { approveBlock, findSubject } from '../rules/blocks.ts';

const approvePlan = defineEdit({
  entity: 'dailyPlan',
  method: 'POST',
  path: '/v1/plans/:id/approve',
  schema: planApprovalSchema,
  applyRule(context, id, { revision }) {
    const plan = context.getRecord('dailyPlan', id);
    if (plan.status === 'approved') return;
    if (
      plan.status === 'expired' ||
      (revision !== undefined && revision !== plan.revision) ||
      isPlanStale(context.initialRecords, { planId: id, now: context.now })
    ) {
      throw new DomainError('plan_stale', `The draft of plan ${id} is out of date.`);
    }

    for (const block of context.listByField('block', 'planId', [id])) {
      if (block.status === 'proposed') {
        approveBlock(context, block);
      } else if (block.status === 'dismissed' && findSubject(context, block)?.status === 'done') {
        // Reopening its task or goal would otherwise restore a block that was never approved.
        context.deleteRecord('block', block.id);
      }
    }
    context.updateRecord('dailyPlan', id, { status: 'approved' });
  },
});

export const planEdits = { approvePlan };

import { getUser } from '../../records/index.ts';
import {
  type Block,
  blockScheduleSchema,
  blockUpdateSchema,
  DomainError,
} from '../../schemas/index.ts';
import { type LocalDate, toLocalDate } from '../../time/index.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { areSlotsFree, assertSlotsFree } from '../rules/availability.ts';
import {
  approveBlock,
  findPlanIdAt,
  isTaskFullyScheduled,
  listSubjectBlocks,
  omitBlock,
} from '../rules/blocks.ts';
import { setBlockStatus } from '../rules/blockStatus.ts';
import { unscheduleTask } from '../rules/tasks.ts';

/** Deletes the proposals that `block` would double: that day's, or all if its task is covered. */
function deleteSupersededProposals(context: EditContext, block: Block): void {
  const { timeZone } = getUser(context.initialRecords);
  const getDate = ({ start }: Block): LocalDate => toLocalDate(Date.parse(start), timeZone);
  const subjectBlocks = block.taskId
    ? listSubjectBlocks(context, 'taskId', block.taskId)
    : context.listByField('block', 'goalId', block.goalId ? [block.goalId] : []);
  const isCovered = block.taskId !== null && isTaskFullyScheduled(context, block.taskId);
  for (const proposal of subjectBlocks.filter(({ status }) => status === 'proposed')) {
    if (isCovered || getDate(proposal) === getDate(block))
      context.deleteRecord('block', proposal.id);
  }
}

/**
 * A goal's new sessions join its others. A task's new blocks replace its upcoming ones, unless
 * `keepsExisting` is set. A delayed edit keeps the blocks that are still free, and is refused only
 * if none is.
 */
const scheduleBlocks = defineEdit({
  entity: 'block',
  method: 'POST',
  path: '/v1/blocks',
  schema: blockScheduleSchema,
  applyRule(context, id, { taskId = null, goalId = null, blocks: slots, keepsExisting }) {
    if (slots[0]?.id !== id) {
      throw new DomainError('invalid_input', 'id: This must equal blocks[0].id.', 'id');
    }
    if (taskId) context.getRecord('task', taskId, 'taskId');
    if (goalId) context.getRecord('goal', goalId, 'goalId');
    // Checked first, so that a repeated edit is not reported as a conflict with its own blocks.
    for (const slot of slots) context.assertIdUnused('block', slot.id);
    const replacedBlocks = taskId && !keepsExisting ? unscheduleTask(context, taskId) : [];
    const wasPlanned = replacedBlocks.some(({ planId }) => planId !== null);
    // A dismissed block that stayed in its plan would mean that the user left the task out.
    for (const block of replacedBlocks) context.updateRecord('block', block.id, { planId: null });
    const freeSlots = context.isDelayed
      ? slots.filter((slot) => areSlotsFree(context, [slot]))
      : [];
    const keptSlots = freeSlots.length > 0 ? freeSlots : slots;
    assertSlotsFree(context, keptSlots, 'blocks');
    context.resultId = keptSlots[0]?.id;

    const owner = { userId: getUser(context.initialRecords).id, taskId, goalId };
    for (const slot of slots) {
      const planId = wasPlanned ? findPlanIdAt(context, slot.start, null) : null;
      const block: Block = { ...slot, ...owner, eventId: null, planId, status: 'approved' };
      if (!keptSlots.includes(slot)) {
        omitBlock(context, block, 'slotTaken');
        continue;
      }
      context.insertRecord('block', block);
      approveBlock(context, block);
      deleteSupersededProposals(context, block);
    }
  },
});

const updateBlock = defineEdit({
  entity: 'block',
  method: 'PATCH',
  path: '/v1/blocks/:id',
  schema: blockUpdateSchema,
  applyRule(context, id, { status }) {
    setBlockStatus(context, context.getRecord('block', id), status);
  },
});

export const blockEdits = { scheduleBlocks, updateBlock };

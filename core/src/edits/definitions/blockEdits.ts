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
import { approveBlock, listSubjectBlocks, omitBlock } from '../rules/blocks.ts';
import { setBlockStatus } from '../rules/blockStatus.ts';
import { unscheduleTask } from '../rules/tasks.ts';

/** Deletes the proposals that `block` would double: its task's, or its goal's on the same day. */
function deleteSupersededProposals(context: EditContext, block: Block): void {
  const { timeZone } = getUser(context.initialRecords);
  const getDate = ({ start }: Block): LocalDate => toLocalDate(Date.parse(start), timeZone);
  const subjectBlocks = block.taskId
    ? listSubjectBlocks(context, 'taskId', block.taskId)
    : context.listByField('block', 'goalId', block.goalId ? [block.goalId] : []);
  for (const proposal of subjectBlocks.filter(({ status }) => status === 'proposed')) {
    if (block.taskId || getDate(proposal) === getDate(block))
      context.deleteRecord('block', proposal.id);
  }
}

/**
 * A goal's new sessions join its others. A task's new blocks replace its upcoming ones. A delayed
 * edit keeps the blocks that are still free, and is refused only if none is.
 */
const scheduleBlocks = defineEdit({
  entity: 'block',
  method: 'POST',
  path: '/v1/blocks',
  schema: blockScheduleSchema,
  applyRule(context, id, { taskId = null, goalId = null, blocks: slots }) {
    if (slots[0]?.id !== id) {
      throw new DomainError('invalid_input', 'id: This must equal blocks[0].id.', 'id');
    }
    if (taskId) context.getRecord('task', taskId, 'taskId');
    if (goalId) context.getRecord('goal', goalId, 'goalId');
    // Checked first, so that a repeated edit is not reported as a conflict with its own blocks.
    for (const slot of slots) context.assertIdUnused('block', slot.id);
    if (taskId) unscheduleTask(context, taskId);
    const freeSlots = context.isDelayed
      ? slots.filter((slot) => areSlotsFree(context, [slot]))
      : [];
    const keptSlots = freeSlots.length > 0 ? freeSlots : slots;
    assertSlotsFree(context, keptSlots, 'blocks');
    context.resultId = keptSlots[0]?.id;

    const owner = { userId: getUser(context.initialRecords).id, taskId, goalId };
    for (const slot of slots) {
      const block: Block = { ...slot, ...owner, eventId: null, planId: null, status: 'approved' };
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

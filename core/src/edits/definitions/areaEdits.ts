import { getUser } from '../../records/index.ts';
import {
  areaDeletionSchema,
  areaSchema,
  type Board,
  DomainError,
  isWithinLimit,
  TIER_LIMITS,
} from '../../schemas/index.ts';
import { compareByOrder, getNextAreaColor, getNextOrder } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { deleteBoards } from '../rules/cascades.ts';
import { moveBoard } from './boardEdits.ts';

function moveBoards(context: EditContext, boards: Board[], areaId: string): void {
  context.getRecord('area', areaId, 'moveToAreaId');
  for (const board of boards.sort(compareByOrder)) moveBoard(context, board, areaId);
}

const createArea = defineEdit({
  entity: 'area',
  method: 'POST',
  path: '/v1/areas',
  schema: areaSchema,
  applyRule(context, id, fields) {
    const { id: userId, tier } = getUser(context.initialRecords);
    const areas = context.listRecords('area');
    context.assertIdUnused('area', id);
    if (!isWithinLimit(tier, 'areas', areas.length)) {
      const message = `The ${tier} tier allows ${TIER_LIMITS[tier].areas} areas.`;
      throw new DomainError('pro_required', message);
    }
    context.insertRecord('area', {
      id,
      userId,
      color: getNextAreaColor(context.initialRecords),
      icon: 'personal',
      order: getNextOrder(areas),
      ...fields,
    });
  },
});

const updateArea = defineEdit({
  entity: 'area',
  method: 'PATCH',
  path: '/v1/areas/:id',
  schema: areaSchema.partial(),
  applyRule(context, id, fields) {
    context.updateRecord('area', id, fields);
  },
});

const deleteArea = defineEdit({
  entity: 'area',
  method: 'DELETE',
  path: '/v1/areas/:id',
  schema: areaDeletionSchema,
  applyRule(context, id, { moveToAreaId }) {
    context.getRecord('area', id);
    if (moveToAreaId === id) {
      throw new DomainError('invalid_input', 'moveToAreaId: Choose another area.', 'moveToAreaId');
    }
    const boards = context.listByField('board', 'areaId', [id]);
    if (moveToAreaId) moveBoards(context, boards, moveToAreaId);
    else deleteBoards(context, boards);
    context.deleteRecord('area', id);
  },
});

export const areaEdits = { createArea, updateArea, deleteArea };

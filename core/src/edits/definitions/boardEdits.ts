import { boardSchema, emptySchema } from '../../schemas/index.ts';
import { getDefaultBoard, getNextOrder } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { deleteBoards } from '../rules/cascades.ts';

/** Throws `not_found` when the user has no area with `areaId`. */
export function getNextBoardOrder(context: EditContext, areaId: string): number {
  const area = context.getRecord('area', areaId, 'areaId');
  return getNextOrder(context.listByField('board', 'areaId', [area.id]));
}

const createBoard = defineEdit({
  entity: 'board',
  method: 'POST',
  path: '/v1/boards',
  schema: boardSchema,
  applyRule(context, id, fields) {
    const areaId = fields.areaId ?? getDefaultBoard(context.initialRecords).areaId;
    const order = getNextBoardOrder(context, areaId);
    context.insertRecord('board', { id, areaId, order, ...fields });
  },
});

const updateBoard = defineEdit({
  entity: 'board',
  method: 'PATCH',
  path: '/v1/boards/:id',
  schema: boardSchema.partial(),
  applyRule(context, id, fields) {
    const board = context.getRecord('board', id);
    const { areaId = board.areaId } = fields;
    const order = areaId === board.areaId ? board.order : getNextBoardOrder(context, areaId);
    context.updateRecord('board', id, { order, ...fields });
  },
});

const deleteBoard = defineEdit({
  entity: 'board',
  method: 'DELETE',
  path: '/v1/boards/:id',
  schema: emptySchema,
  applyRule(context, id) {
    deleteBoards(context, [context.getRecord('board', id)]);
  },
});

export const boardEdits = { createBoard, updateBoard, deleteBoard };

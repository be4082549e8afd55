import { type Board, boardSchema, emptySchema, INPUT_LIMITS } from '../../schemas/index.ts';
import { truncateText } from '../../text/index.ts';
import { getDefaultBoard, getNextOrder } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { deleteBoards } from '../rules/cascades.ts';

/** Reserved in each half of a combined name, for the brackets and a number. */
const NAME_SUFFIX_LENGTH = 4;

/** Throws `not_found` when the user has no area with `areaId`. */
function getNextBoardOrder(context: EditContext, areaId: string): number {
  const area = context.getRecord('area', areaId, 'areaId');
  return getNextOrder(context.listByField('board', 'areaId', [area.id]));
}

/** Appends `board` to another area. If its name is taken there, it gains its former area's. */
export function moveBoard(context: EditContext, board: Board, areaId: string): void {
  const order = getNextBoardOrder(context, areaId);
  const takenNames = context
    .listByField('board', 'areaId', [areaId])
    .map((other) => other.name.toLowerCase());
  const partLength = Math.floor(INPUT_LIMITS.nameLength / 2) - NAME_SUFFIX_LENGTH;
  const [boardName, areaName] = [board, context.getRecord('area', board.areaId)].map((record) =>
    truncateText(record.name, partLength),
  );
  let { name } = board;
  for (let attempt = 1; takenNames.includes(name.toLowerCase()); attempt += 1) {
    name = `${boardName} (${areaName})${attempt > 1 ? ` ${attempt}` : ''}`;
  }
  context.updateRecord('board', board.id, { areaId, order, name });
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
    const { name = board.name, order } = fields;
    if (areaId === board.areaId) context.updateRecord('board', id, fields);
    else moveBoard(context, { ...board, name }, areaId);
    if (order !== undefined) context.updateRecord('board', id, { order });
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

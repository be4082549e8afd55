import { emptySchema, taskSchema } from '../../schemas/index.ts';
import { defineEdit } from '../defineEdit.ts';
import { listSubjectBlocks, renameFutureEvents, syncTaskStatus } from '../rules/blocks.ts';
import { deleteTasks } from '../rules/cascades.ts';
import { assertParentsExist, insertTask, setTaskStatus } from '../rules/tasks.ts';

const createTask = defineEdit({
  entity: 'task',
  method: 'POST',
  path: '/v1/tasks',
  schema: taskSchema,
  applyRule: insertTask,
});

const updateTask = defineEdit({
  entity: 'task',
  method: 'PATCH',
  path: '/v1/tasks/:id',
  schema: taskSchema.partial(),
  applyRule(context, id, { status, ...fields }) {
    const previousTitle = context.getRecord('task', id).title;
    assertParentsExist(context, fields);
    const task = context.updateRecord('task', id, fields);
    if (task.title !== previousTitle) {
      renameFutureEvents(context, listSubjectBlocks(context, 'taskId', id), task.title);
    }
    if (status) setTaskStatus(context, task, status);
    if (fields.estimateMin !== undefined) syncTaskStatus(context, id);
  },
});

const deleteTask = defineEdit({
  entity: 'task',
  method: 'DELETE',
  path: '/v1/tasks/:id',
  schema: emptySchema,
  applyRule(context, id) {
    deleteTasks(context, [context.getRecord('task', id)]);
  },
});

export const taskEdits = { createTask, updateTask, deleteTask };

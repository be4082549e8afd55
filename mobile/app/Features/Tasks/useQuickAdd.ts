import { QUICK_ADD_TEXT } from '@Constants/Text/quickAdd';
import {
  DEFAULT_TASK_ESTIMATE_MIN,
  readTaskInput,
  type Span,
  splitTaskLines,
  type Task,
  type TaskReading,
  taskSchema,
  type UserTime,
  warmTaskReader,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useUser } from '@Hooks/useUser';
import { createId } from '@Utils/createId';
import { scheduleReaderWarmUp } from '@Utils/scheduleReaderWarmUp';
import { useState } from 'react';
import { ValidationError } from 'yup';

export type QuickTaskFields = Pick<Task, 'title' | 'due' | 'estimateMin' | 'recurrence'>;
export type QuickTaskChoices = Omit<QuickTaskFields, 'title' | 'recurrence'>;
export type ReadField = Exclude<keyof QuickTaskFields, 'title'>;

export type QuickTask = {
  /** What the line says. */
  reading: TaskReading;
  /** What is saved: the reading, completed by the choices. */
  fields: QuickTaskFields;
  /** Returns the words of `field` to the title. */
  removeField: (field: ReadField) => void;
};

export type QuickAdd = {
  text: string;
  highlights: Span[];
  /** One for each line. */
  tasks: QuickTask[];
  isList: boolean;
  /** The values of a line that gives none. */
  choices: QuickTaskChoices;
  error: string | undefined;
  setText: (text: string) => void;
  updateChoices: (choices: Partial<QuickTaskChoices>) => void;
  /** Call when the field gets focus. */
  warmReader: () => void;
  reset: () => void;
  /** Returns the ids of the new tasks, or null when nothing was saved. */
  saveTasks: (boardId?: string) => string[] | null;
};

type Draft = {
  text: string;
  removalKeys: string[];
  choices: Partial<QuickTaskChoices>;
  error?: string;
};

const MAX_LINE_COUNT = 50;
const EMPTY_DRAFT: Draft = { text: '', removalKeys: [], choices: {} };
const READ_FIELDS: ReadField[] = ['due', 'estimateMin', 'recurrence'];

/** A removal applies to the words that were read, so other words are read again. */
function getRemovalKey(
  line: string,
  lineIndex: number,
  { spans }: TaskReading,
  field: ReadField,
): string {
  const words = spans
    .filter((span) => span.field === field)
    .map(({ start, end }) => line.slice(start, end));
  return [lineIndex, field, ...words].join(' ');
}

function readLine(
  line: string,
  lineIndex: number,
  removalKeys: string[],
  userTime: UserTime,
): TaskReading {
  const reading = readTaskInput(line, userTime);
  const removedFields = READ_FIELDS.filter((field) =>
    removalKeys.includes(getRemovalKey(line, lineIndex, reading, field)),
  );
  return removedFields.length > 0 ? readTaskInput(line, userTime, removedFields) : reading;
}

/** The spans of every line as offsets into `text`. */
function listHighlights(text: string, lines: string[], tasks: QuickTask[]): Span[] {
  let searchStart = 0;
  return lines.flatMap((line, index) => {
    const offset = text.indexOf(line, searchStart);
    searchStart = offset + line.length;
    return (
      tasks[index]?.reading.spans.map(({ start, end }) => ({
        start: start + offset,
        end: end + offset,
      })) ?? []
    );
  });
}

function findError(fieldsList: QuickTaskFields[]): string | undefined {
  for (const [index, fields] of fieldsList.entries()) {
    try {
      taskSchema.validateSync(fields);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return fieldsList.length > 1
        ? QUICK_ADD_TEXT.taskError(index + 1, error.message)
        : error.message;
    }
  }
  return undefined;
}

export function useQuickAdd(defaultDue: Task['due']): QuickAdd {
  const { timeZone, dateOrder } = useUser();
  const userTime = { now: useNow(), timeZone, dateOrder };
  const submitEdit = useSubmitEdit();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { text, removalKeys } = draft;
  const choices = { due: defaultDue, estimateMin: DEFAULT_TASK_ESTIMATE_MIN, ...draft.choices };
  const allLines = splitTaskLines(text);
  const limitError =
    allLines.length > MAX_LINE_COUNT ? QUICK_ADD_TEXT.tooManyLines(MAX_LINE_COUNT) : undefined;
  const lines = limitError ? [] : allLines;

  const tasks = lines.map((line, index): QuickTask => {
    const reading = readLine(line, index, removalKeys, userTime);
    return {
      reading,
      fields: {
        title: reading.title,
        due: reading.due ?? choices.due,
        estimateMin: reading.estimateMin ?? choices.estimateMin,
        recurrence: reading.recurrence,
      },
      removeField: (field) =>
        setDraft({
          ...draft,
          removalKeys: [...removalKeys, getRemovalKey(line, index, reading, field)],
        }),
    };
  });

  function saveTasks(boardId?: string): string[] | null {
    const fieldsList = tasks.map(({ fields }) => fields);
    const error =
      limitError ??
      findError(tasks.length > 0 ? fieldsList : [{ ...choices, title: '', recurrence: null }]);
    if (error) {
      setDraft({ ...draft, error });
      return null;
    }
    const edits = fieldsList.map((fields) => ({
      type: 'createTask' as const,
      id: createId(),
      fields: { ...fields, ...(boardId && { boardId }) },
    }));
    if (!submitEdit(edits)) return null;
    setDraft(EMPTY_DRAFT);
    return edits.map(({ id }) => id);
  }

  return {
    text,
    highlights: listHighlights(text, lines, tasks),
    tasks,
    isList: allLines.length > 1,
    choices,
    error: limitError ?? draft.error,
    setText: (nextText) =>
      setDraft({
        text: nextText,
        choices: draft.choices,
        removalKeys: nextText ? removalKeys : [],
      }),
    updateChoices: (changes) => setDraft({ ...draft, choices: { ...draft.choices, ...changes } }),
    warmReader: () => scheduleReaderWarmUp(warmTaskReader, userTime),
    reset: () => setDraft(EMPTY_DRAFT),
    saveTasks,
  };
}

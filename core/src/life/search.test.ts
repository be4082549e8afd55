import { expect, test } from 'vitest';

import { buildGoal, buildRecords, buildTask } from '../../test/builders.ts';
import { searchItems } from './search.ts';

test.each([
  ['Update résumé', 'RESUME'],
  ['Cafe visit', 'café'],
  ['Cafe\u0301 visit', 'café'],
  ['Hauptstraße', 'STRASSE'],
  ['Train to Łódź', 'lodz'],
  ['Call Søren', 'soren'],
  ['İstanbul', 'istanbul'],
  ['Οδός', 'ΟΔΟΣ'],
  ['Mum’s present', "mum's"],
  ['買い物リスト', 'リスト'],
  ['Learn C++ (part 2)', 'c++ (part'],
  ['Send the budget draft', '  draft   send '],
])('the title %j matches the query %j', (title, query) => {
  const records = buildRecords({
    task: [buildTask({ title }), buildTask()],
    goal: [buildGoal({ title })],
  });
  expect(searchItems(records, query)).toMatchObject({ goals: [{ title }], tasks: [{ title }] });
});

test.each(['', '   ', '.*', 'report zebra'])('the query %j matches nothing', (query) => {
  const records = buildRecords({ task: [buildTask({ title: 'Write report' })] });
  expect(searchItems(records, query)).toEqual({ goals: [], tasks: [] });
});

test('open tasks precede done ones, and title matches precede notes matches', () => {
  const task = [
    buildTask({ title: 'Old budget', status: 'done' }),
    buildTask({ title: 'Budget draft' }),
    buildTask({ title: 'Call Priya', notes: 'About the budget' }),
  ];
  const { tasks } = searchItems(buildRecords({ task }), 'budget');
  expect(tasks.map(({ title }) => title)).toEqual(['Budget draft', 'Call Priya', 'Old budget']);
});

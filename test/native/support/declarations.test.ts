import { expect, it } from 'vitest';

import {
  listSwiftErrorLines,
  parseSwiftDeclarations,
  parseTypeScriptDeclarations,
} from './declarations.ts';

const EXPECTED_DECLARATIONS = {
  Entry: ['items: [Item]', 'note: String?', 'start: Double', 'title: String?'],
  State: ['busy', 'free'],
};

it.each([
  ['a missing token', 'func run() {\n  print(1 }'],
  ['an unexpected token', 'let count = 1\nlet = = 2'],
])('reports the line of %s in Swift', (_description, source) => {
  expect(listSwiftErrorLines(source)).toContain(2);
});

it('reads the members of Swift structs and enums', () => {
  const source = `
    struct Entry: Codable {
      let start: Double
      let title: String?
      let note: String?
      let items: [Item]
    }
    enum State: String { case free, busy }`;
  expect(parseSwiftDeclarations(source)).toEqual(EXPECTED_DECLARATIONS);
});

it('reads the members of TypeScript aliases in Swift notation', () => {
  const source = `
    type Entry = { start: number; title: string | null; note?: string; items: Item[] };
    type State = 'free' | 'busy';`;
  expect(parseTypeScriptDeclarations(source)).toEqual(EXPECTED_DECLARATIONS);
});

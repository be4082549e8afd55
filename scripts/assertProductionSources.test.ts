import { expect, test } from 'vitest';

import { assertProductionSources } from './assertProductionSources.ts';

test('accepts the app, core and a package that has its own dev directory', () => {
  const sources = ['/mobile/index.tsx', '/core/src/index.ts', '/node_modules/expo/dev/log.js'];
  expect(() => assertProductionSources(sources)).not.toThrow();
});

test('names each file from dev/', () => {
  const sources = ['/mobile/index.tsx', '/dev/index.tsx', '/dev/app/fakePush.ts'];
  expect(() => assertProductionSources(sources)).toThrow('/dev/index.tsx, /dev/app/fakePush.ts');
});

test('rejects paths in an unknown format', () => {
  expect(() => assertProductionSources(['index.tsx', '../dev/index.tsx'])).toThrow(
    'sources do not include /mobile/index.tsx',
  );
});

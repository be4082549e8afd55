import { describe, expect, it } from 'vitest';

import { WIDGET_SNAPSHOT_VERSION } from '../../core/src/widgets/widgetSnapshot.ts';
import { DARK_COLORS, LIGHT_COLORS } from '../../mobile/app/Constants/Theme.ts';
import {
  listSwiftErrorLines,
  parseSwiftDeclarations,
  parseTypeScriptDeclarations,
} from './support/declarations.ts';
import { listCaptures, listNativeFiles, readSource } from './support/sourceFiles.ts';

const MODULE_DIRECTORY = 'mobile/modules/widgets';
const SWIFT_DIRECTORY = `${MODULE_DIRECTORY}/ios`;
const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/app/daylark/widgets`;

const listMemberNames = (members: string[]) => members.map((member) => member.split(':')[0]);

describe('Swift files', () => {
  it.each(listNativeFiles('.swift'))('%s has no syntax error', (path) => {
    expect(listSwiftErrorLines(readSource(path))).toEqual([]);
  });

  it('give the module and the widget the same contract', () => {
    expect(readSource('mobile/targets/widget/ExtensionContract.swift')).toBe(
      readSource(`${SWIFT_DIRECTORY}/ExtensionContract.swift`),
    );
  });

  it('use the colours of the app’s theme', () => {
    const source = readSource('mobile/targets/_shared/Theme.swift');
    const colors = [...source.matchAll(/(\w+) = WidgetColor\(light: "(.+)", dark: "(.+)"\)/g)];
    expect(colors).not.toHaveLength(0);
    for (const [, token, light, dark] of colors) {
      expect([light, dark], token).toEqual([LIGHT_COLORS[token], DARK_COLORS[token]]);
    }
  });
});

describe('the timeline payload', () => {
  const payloadTypes = parseTypeScriptDeclarations(
    readSource('core/src/widgets/widgetSnapshot.ts'),
  );
  const kotlinSource = readSource(`${KOTLIN_DIRECTORY}/WidgetSnapshot.kt`);

  it('has the same fields, field types and states in Swift and TypeScript', () => {
    const swiftSource = readSource('mobile/targets/_shared/WidgetSnapshot.swift');
    expect(payloadTypes.WidgetEntry).toContain('currentItem: WidgetItem?');
    expect(parseSwiftDeclarations(swiftSource)).toEqual(payloadTypes);
  });

  it.each([
    ['WidgetSnapshot', 'snapshot'],
    ['WidgetEntry', 'entry'],
    ['WidgetItem', 'item'],
    ['WidgetColor', 'color'],
  ])('has every %s field that Kotlin reads', (typeName, variableName) => {
    const keys = listCaptures(
      kotlinSource,
      new RegExp(`\\b${variableName}\\.\\w+\\("(\\w+)"`, 'g'),
    );
    expect(keys).not.toHaveLength(0);
    expect(listMemberNames(payloadTypes[typeName])).toEqual(expect.arrayContaining(keys));
  });

  it('has the version that Swift and Kotlin support', () => {
    expect(readSource('mobile/targets/_shared/SnapshotAccessors.swift')).toContain(
      `supportedVersion: Double = ${WIDGET_SNAPSHOT_VERSION}\n`,
    );
    expect(kotlinSource).toContain(`SUPPORTED_VERSION = ${WIDGET_SNAPSHOT_VERSION}\n`);
  });

  it('has exactly the WatchAction fields that the watch sends', () => {
    const source = readSource('mobile/targets/watch/PhoneSession.swift');
    expect(listCaptures(source, /"(\w+)": action\./g).sort()).toEqual(
      listMemberNames(payloadTypes.WatchAction),
    );
  });
});

it('reads a shortcut from the intent that expo-quick-actions builds', () => {
  const librarySource = readSource(
    'node_modules/expo-quick-actions/android/src/main/java/expo/modules.quickactions/ExpoQuickActionsModule.kt',
  );
  const constants = listCaptures(
    readSource(`${KOTLIN_DIRECTORY}/ShortcutsModule.kt`),
    /const val \w+ = (".+")/g,
  );
  expect(constants).toHaveLength(2);
  for (const constant of constants) expect(librarySource).toContain(constant);
});

describe('the Expo modules', () => {
  const moduleTypes = parseTypeScriptDeclarations(readSource(`${MODULE_DIRECTORY}/src/types.ts`));

  it.each([
    ['SnapshotStoreModule', 'kt', KOTLIN_DIRECTORY],
    ['SnapshotStoreModule', 'swift', SWIFT_DIRECTORY],
    ['ShortcutsModule', 'kt', KOTLIN_DIRECTORY],
    ['ShortcutsModule', 'swift', SWIFT_DIRECTORY],
    ['LiveActivityModule', 'swift', SWIFT_DIRECTORY],
    ['WatchActionsModule', 'swift', SWIFT_DIRECTORY],
  ])('%s.%s has the name and functions that TypeScript uses', (typeName, extension, directory) => {
    const source = readSource(`${directory}/${typeName}.${extension}`);
    const [moduleName] = listCaptures(source, /\bName\("(\w+)"\)/g);
    const expectedNames = listMemberNames(moduleTypes[typeName]);

    expect(readSource(`${MODULE_DIRECTORY}/index.ts`)).toContain(`<${typeName}>('${moduleName}')`);
    expect(listCaptures(source, /AsyncFunction[^(]*\("(\w+)"/g).sort()).toEqual(expectedNames);
  });
});

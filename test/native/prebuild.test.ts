import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { REPOSITORY_DIRECTORY, runExpo } from '../../dev/scripts/expoCli.ts';
import { listCaptures } from './support/sourceFiles.ts';

const PREBUILD_INPUTS = [
  'app.json',
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];
const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');
const KOTLIN_DIRECTORY = 'modules/widgets/android/src/main/java/app/daylark/widgets';
const FONT_FILES = ['FamiljenGrotesk_500Medium.ttf', 'FamiljenGrotesk_600SemiBold.ttf'];

let temporaryDirectory: string;

const getProjectPath = (path = '') => join(temporaryDirectory, 'mobile', path);
const readProjectFile = (path: string) => readFileSync(getProjectPath(path), 'utf8');
const readPlist = (path: string) => readProjectFile(path).replace(/>\s+</g, '><');
const listMissingFiles = (paths: string[]) =>
  paths.filter((path) => !existsSync(getProjectPath(path)));

async function runAutolinking(command: string, platform: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'],
    { cwd: getProjectPath() },
  );
  return JSON.parse(stdout);
}

/** The permissions of the app and its autolinked libraries, less those that the app removes. */
async function listAndroidPermissions() {
  const { modules } = await runAutolinking('resolve', 'android');
  const { dependencies } = await runAutolinking('react-native-config', 'android');
  const sourceDirectories = [
    getProjectPath('android/app'),
    ...modules.flatMap((module) => module.projects ?? []).map((project) => project.sourceDir),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android.sourceDir),
  ];
  const elements = sourceDirectories
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => listCaptures(readFileSync(path, 'utf8'), /<uses-permission\b([^>]+)>/g));

  const getName = (element: string) =>
    listCaptures(element, /android:name="(?:android\.permission\.)?([^"]+)"/g)[0];
  const removedNames = elements.filter((element) => element.includes('node="remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(join(tmpdir(), 'daylark-prebuild-'));
  await symlink(
    join(REPOSITORY_DIRECTORY, 'node_modules'),
    join(temporaryDirectory, 'node_modules'),
  );
  for (const path of PREBUILD_INPUTS) {
    await cp(join(REPOSITORY_DIRECTORY, 'mobile', path), getProjectPath(path), { recursive: true });
  }
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://daylark.example.com');
  await runExpo(getProjectPath(), ['prebuild', '--no-install', '--platform', 'all']);
});

afterAll(() => rm(temporaryDirectory, { recursive: true }));

describe('the iOS project', () => {
  it('embeds the widget extension and the watch app', () => {
    const project = readProjectFile('ios/Daylark.xcodeproj/project.pbxproj');
    expect(new Set(listCaptures(project, /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g))).toEqual(
      new Set(['app.daylark', 'app.daylark.watch', 'app.daylark.widget']),
    );
    expect(project).toContain('DaylarkWidget.appex in Embed Foundation Extensions');
    expect(project).toContain('DaylarkWatch.app in Embed Watch Content');
    expect(project).toContain('WKCompanionAppBundleIdentifier = app.daylark;');
  });

  it.each(['Daylark/Daylark.entitlements', '.targets/DaylarkWidget/generated.entitlements'])(
    'signs with the App Group that Swift opens, in %s',
    (path) => {
      expect(readProjectFile('ios/Daylark.xcodeproj/project.pbxproj')).toContain(
        `CODE_SIGN_ENTITLEMENTS = ${path};`,
      );
      expect(readPlist(`ios/${path}`)).toContain(
        'application-groups</key><array><string>group.app.daylark</string></array>',
      );
      expect(readProjectFile('targets/widget/ExtensionContract.swift')).toContain(
        'appGroup = "group.app.daylark"',
      );
    },
  );

  it('registers the deep-link scheme and live activities', () => {
    const plist = readPlist('ios/Daylark/Info.plist');
    expect(plist).toContain('<key>CFBundleURLSchemes</key><array><string>daylark</string>');
    expect(plist).toContain('<key>NSSupportsLiveActivities</key><true/>');
  });

  it('adopts the scene life cycle, without which iOS 27 stops the app at launch', () => {
    const plist = readPlist('ios/Daylark/Info.plist');
    expect(plist).toContain('<key>UIApplicationSceneManifest</key>');
    expect(plist).toContain('<string>EXExpoAppSceneDelegate</string>');
    expect(readProjectFile('ios/Daylark/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  it('permits the background task, and no background audio', () => {
    const plist = readPlist('ios/Daylark/Info.plist');
    const [modes] = listCaptures(plist, /UIBackgroundModes<\/key><array>(.+?)<\/array>/g);
    expect(modes).toContain('<string>processing</string>');
    expect(modes).not.toContain('audio');
    expect(plist).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  });

  it('associates the app with the API’s host', () => {
    expect(readPlist('ios/Daylark/Daylark.entitlements')).toContain(
      'associated-domains</key><array><string>applinks:daylark.example.com</string><string>webcredentials:daylark.example.com</string></array>',
    );
  });

  it('declares only the permissions that the app uses, each with its own text', () => {
    const matches = readPlist('ios/Daylark/Info.plist').matchAll(
      /<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g,
    );
    expect(Object.fromEntries([...matches].map(([, name, text]) => [name, text]))).toEqual({
      Calendars: expect.stringMatching(/^Daylark reads your calendars/),
      CalendarsFullAccess: expect.stringMatching(/^Daylark reads your calendars/),
      Camera: expect.stringMatching(/^Daylark uses the camera/),
      Microphone: expect.stringMatching(/^Daylark listens only/),
      PhotoLibrary: expect.stringMatching(/^Daylark reads the photos/),
    });
  });

  it.each(['widget', 'watch'])('bundles the fonts and the mascot in the %s target', (target) => {
    const plist = readPlist(`targets/${target}/Info.plist`);
    const paths = [
      ...FONT_FILES.map((name) => `Fonts/${name}`),
      'Assets.xcassets/lark.imageset/Contents.json',
    ];
    expect(listCaptures(plist, /<string>(\w+\.ttf)</g)).toEqual(FONT_FILES);
    expect(listMissingFiles(paths.map((path) => `targets/${target}/${path}`))).toEqual([]);
  });

  it('autolinks the local module', async () => {
    const { modules } = await runAutolinking('resolve', 'apple');
    expect(modules.find((module) => module.packageName === 'widgets')).toMatchObject({
      pods: [{ podName: 'DaylarkWidgets' }],
      modules: [
        { class: 'SnapshotStoreModule' },
        { class: 'LiveActivityModule' },
        { class: 'WatchActionsModule' },
        { class: 'ShortcutsModule' },
      ],
      appDelegateSubscribers: ['WidgetsAppDelegateSubscriber'],
    });
  });
});

describe('the Android project', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('registers the deep-link scheme', () => {
    expect(readManifest()).toContain('<data android:scheme="daylark"/>');
  });

  it('verifies the sign-in link on the API’s host', () => {
    const [filter] = listCaptures(
      readManifest(),
      /<intent-filter android:autoVerify="true"(.+?)<\/intent-filter>/gs,
    );
    expect(filter).toContain(
      '<data android:scheme="https" android:host="daylark.example.com" android:path="/sign-in"/>',
    );
  });

  it('registers the widget provider that the timeline alarm updates', () => {
    expect(readManifest()).toContain('<receiver android:name=".widget.Today"');
    expect(readProjectFile(`${KOTLIN_DIRECTORY}/TimelineScheduler.kt`)).toContain(
      'WIDGET_PROVIDER = ".widget.Today"',
    );
  });

  it('bundles the fonts and icons that are looked up by name', () => {
    const paths = [
      ...FONT_FILES.map((name) => `assets/fonts/${name}`),
      'res/drawable-xhdpi/notification_icon.png',
      ...['share', 'task', 'plan'].map((name) => `res/mipmap-anydpi-v26/shortcut_${name}.xml`),
    ];
    expect(listMissingFiles(paths.map((path) => `android/app/src/main/${path}`))).toEqual([]);
  });

  it('requests only the permissions that the app and its libraries use', async () => {
    expect(await listAndroidPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
      // expo-image-picker requires it to open the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('autolinks the local module', async () => {
    const { modules } = await runAutolinking('resolve', 'android');
    expect(modules.find((module) => module.packageName === 'widgets')).toMatchObject({
      projects: [
        {
          modules: [
            { classifier: 'app.daylark.widgets.SnapshotStoreModule' },
            { classifier: 'app.daylark.widgets.ShortcutsModule' },
          ],
        },
      ],
    });
  });
});

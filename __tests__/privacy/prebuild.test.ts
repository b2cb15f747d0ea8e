import { execSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import lock from '../../package-lock.json';
import { version } from '../../package.json';

const INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins', 'src/theme'];
const ANDROID = 'android/app/src';
const IOS = 'ios/EssayNotebook';

let project;
const read = (path) => readFileSync(join(project, path), 'utf8');
const plist = (path) => read(path).replace(/>\s+</g, '><');
const all = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const permissions = (xml) => all(xml, /<uses-permission[^>]*android:name="([^"]+)"/g);

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of INPUTS) cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  // Both templates start at 1, which would hide a number that is not passed on.
  const raised = read('app.config.ts').replace(/BUILD_NUMBER = /, '$&70');
  writeFileSync(join(project, 'app.config.ts'), raised);
  // The second run edits the first one's output, and must add nothing twice.
  for (const flags of ['', '--no-clean']) {
    execSync(`npm run expo -- prebuild --no-install ${flags}`, {
      cwd: project,
      stdio: 'pipe',
      env: { ...process.env, APPLE_TEAM_ID: 'TEAM123456' },
    });
  }
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

function expectOnceBefore(source, line, later) {
  const [before, ...after] = source.split(line);
  expect(after).toEqual([expect.stringContaining(later)]);
  expect(before).not.toContain(later);
}

describe('Android', () => {
  test('a release may only vibrate, whatever the libraries ask for', () => {
    const fromLibraries = Object.keys(lock.packages)
      .flatMap((folder) => ['android', 'ReactAndroid'].map((name) => join(folder, name, 'src')))
      .flatMap((src) => ['main', 'release'].map((set) => join(src, set, 'AndroidManifest.xml')))
      .filter((path) => path.startsWith('node_modules') && existsSync(path))
      .flatMap((path) => permissions(readFileSync(path, 'utf8')));
    expect(fromLibraries).toContain('android.permission.INTERNET');

    const asked = new Set([
      ...permissions(read(`${ANDROID}/main/AndroidManifest.xml`)),
      ...fromLibraries,
    ]);
    const overlay = read(`${ANDROID}/release/AndroidManifest.xml`);
    const removed = all(overlay, /android:name="([^"]+)" tools:node="remove"/g);
    expect([...asked].filter((name) => !removed.includes(name))).toEqual([
      'android.permission.VIBRATE',
    ]);
  });

  test('a debug build can still reach Metro', () => {
    expect(read(`${ANDROID}/main/AndroidManifest.xml`)).toContain('permission.INTERNET"/>');
  });

  test('no version backs up to a cloud, and 9 and later may transfer to a new device', () => {
    const manifest = read(`${ANDROID}/main/AndroidManifest.xml`);
    expect(manifest).toContain('android:allowBackup="true"');
    const [older] = all(manifest, /android:fullBackupContent="@xml\/(\w+)"/g);
    const [newer] = all(manifest, /android:dataExtractionRules="@xml\/(\w+)"/g);
    const rules = (path) => read(`${ANDROID}/main/res/${path}.xml`);
    const excluded = (xml) => all(xml, /<exclude domain="(\w+)" path="\." \/>/g);
    const everything = expect.arrayContaining([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);

    expect(excluded(rules(`xml/${older}`))).toEqual(everything);

    const included = all(rules(`xml-v28/${older}`), /<include (.*)\/>/g);
    expect(included).toContainEqual(expect.stringContaining('domain="file"'));
    for (const rule of included) expect(rule).toContain('requireFlags="deviceToDeviceTransfer"');

    const [cloud] = all(rules(`xml/${newer}`), /<cloud-backup>(.*)<\/cloud-backup>/gs);
    expect(excluded(cloud)).toEqual(everything);
    expect(rules(`xml/${newer}`)).not.toContain('<device-transfer');
  });

  test('updates are off, and only our own scheme opens the app', () => {
    const manifest = read(`${ANDROID}/main/AndroidManifest.xml`);
    expect(manifest).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    expect(all(manifest.split('<application')[1], /android:scheme="([^"]+)"/g)).toEqual([
      'essaynotebook',
    ]);
  });

  test('pointer events are on before React Native loads', () => {
    const kotlin = read(`${ANDROID}/main/java/app/essaynotebook/MainApplication.kt`);
    expectOnceBefore(kotlin, 'ReactFeatureFlags.dispatchPointerEvents = true', 'loadReactNative(');
  });
});

describe('iOS', () => {
  /** The scene starts React Native with this, so whatever comes before it runs first. */
  const FACTORY = 'reactNativeFactory = factory';

  test('the app has one scene, whose delegate starts React Native', () => {
    const info = plist(`${IOS}/Info.plist`);
    expect(info).toContain('<key>UIApplicationSceneManifest</key>');
    expect(info).toContain('<key>UIApplicationSupportsMultipleScenes</key><false/>');
    const [name] = all(info, /<key>UISceneDelegateClassName<\/key><string>(\w+)</g);
    const scene = read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    expect(scene).toContain(`@objc(${name})`);
    expect(scene).toMatch(/provider\.reactNativeFactory[^]*factory\.startReactNative\(/);

    const swift = read(`${IOS}/AppDelegate.swift`);
    expect(swift).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(swift).not.toMatch(/startReactNative\(|UIWindow\(/);
  });

  test('each of our plugins runs at launch, before the scene connects', () => {
    const swift = read(`${IOS}/AppDelegate.swift`);
    const [launch] = swift.split('didFinishLaunchingWithOptions')[1].split(FACTORY);
    expect(all(launch, /@generated begin (\S+)/g).sort()).toEqual([
      'no-cloud-backup',
      'pen-beside-palm',
      'pointer-events',
    ]);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    const manifest = plist(`${IOS}/PrivacyInfo.xcprivacy`);
    expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(manifest).toContain('<key>NSPrivacyTrackingDomains</key><array/>');
    expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });

  test('the library is excluded from backup before the app can write to it', () => {
    const swift = read(`${IOS}/AppDelegate.swift`);
    expect(swift).toContain('URL.documentsDirectory.appendingPathComponent("library")');
    expectOnceBefore(swift, 'isExcludedFromBackup = true', FACTORY);
  });

  test('updates are off, and neither iCloud nor the Files app is given the writing', () => {
    expect(plist(`${IOS}/Supporting/Expo.plist`)).toContain('<key>EXUpdatesEnabled</key><false/>');
    expect(read(`${IOS}/EssayNotebook.entitlements`)).not.toContain('<key>');
    expect(plist(`${IOS}/Info.plist`)).not.toMatch(/UIFileSharingEnabled<\/key><true|exp\+/);
  });

  test('a release drops every networking key and asks for no permission', () => {
    const keys = all(read(`${IOS}/Info.plist`), /<key>(\w+(UsageDescription|Security|Services))</g);
    const dropped = all(read(`${IOS}.xcodeproj/project.pbxproj`), /for key in ([\w ]+); do/g);
    expect(dropped).toEqual([keys.sort().join(' ')]);
  });

  test('pointer events are on before React Native starts', () => {
    const swift = read(`${IOS}/AppDelegate.swift`);
    expect(swift).toMatch(/^import React$/m);
    expectOnceBefore(swift, 'RCTSetDispatchW3CPointerEvents(true)', FACTORY);
  });

  test('the recognizers hear pen and palm together, under names that their libraries still use', () => {
    const swift = read(`${IOS}/AppDelegate.swift`);
    expectOnceBefore(swift, 'requiresExclusiveTouchType = false', FACTORY);
    const manual = read(
      'node_modules/react-native-gesture-handler/apple/Handlers/RNManualHandler.m',
    );
    expect(manual).toMatch(
      /@implementation RNManualRecognizer[^]*touchesEnded:[^]*touchesCancelled:/,
    );
    for (const name of ['RCTSurfacePointerHandler', 'RCTSurfaceTouchHandler']) {
      expect(swift).toContain(`"${name}"`);
      expect(read(`node_modules/react-native/React/Fabric/${name}.mm`)).toContain(
        `@implementation ${name}`,
      );
    }
  });
});

describe('a store build', () => {
  const gradle = () => read('android/app/build.gradle');
  const xcode = () => read(`${IOS}.xcodeproj/project.pbxproj`);

  test('has the package’s version, and one build number on both platforms', () => {
    const [number] = all(read('app.config.ts'), /BUILD_NUMBER = (\d+)/g);
    const info = plist(`${IOS}/Info.plist`);
    expect(info).toContain(`<key>CFBundleShortVersionString</key><string>${version}<`);
    expect(info).toContain(`<key>CFBundleVersion</key><string>${number}<`);
    expect(all(gradle(), /version(?:Code|Name) (.+)/g)).toEqual([number, `"${version}"`]);
  });

  test('declares that it has no encryption of its own', () => {
    expect(plist(`${IOS}/Info.plist`)).toContain(
      '<key>ITSAppUsesNonExemptEncryption</key><false/>',
    );
  });

  test('is signed by the team and the key that the docs say how to name', () => {
    expect(xcode()).toMatch(/DEVELOPMENT_TEAM = "?TEAM123456/);
    expect(all(gradle(), /signingConfig signingConfigs\.(\w+)/g)).toEqual([
      'debug',
      'debug',
      'upload',
    ]);
    const properties = (text) => new Set(all(text, /(ESSAY_UPLOAD_\w+)/g));
    expect(properties(gradle())).toEqual(properties(readFileSync('docs/releasing.md', 'utf8')));
  });

  test('Gradle generates the book and fonts before React Native’s task bundles them', () => {
    expectOnceBefore(gradle(), "commandLine npm, 'run', 'generate'", 'task.dependsOn generate');
    const [dependents] = all(gradle(), /task\.name ==~ \/(.+)\//g);
    const tasks = read(
      'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/TaskConfiguration.kt',
    );
    const [bundling] = all(tasks, /register\("(.+)", BundleHermesCTask/g);
    expect(bundling.replace('${targetName}', 'Release')).toMatch(new RegExp(`^(${dependents})$`));
  });

  test('Xcode does too, with the Node that it was told of, and stops if that fails', () => {
    const [phases] = all(xcode(), /buildPhases = \(([^;]+)\);/g);
    expectOnceBefore(phases, 'Generate the book and fonts', 'Bundle React Native code');
    const [script] = all(xcode(), /shellScript = (".*npm run generate.*");/g);
    writeFileSync(join(project, 'ios/.xcode.env.local'), `export NODE_BINARY="${project}/node"`);
    const runWithNpm = (body) => {
      writeFileSync(join(project, 'npm'), `#!/bin/sh\n${body}`, { mode: 0o755 });
      const env = { PROJECT_DIR: join(project, 'ios'), PATH: '/usr/bin:/bin' };
      return execSync(JSON.parse(script), { env, encoding: 'utf8' });
    };
    expect(runWithNpm('echo "$* in $(pwd -P)"')).toBe(`run generate in ${realpathSync(project)}\n`);
    expect(() => runWithNpm('exit 1')).toThrow();
  });
});

test.each([
  ['React/Base/RCTConstants.h', 'RCT_EXTERN void RCTSetDispatchW3CPointerEvents(BOOL'],
  [
    'ReactAndroid/src/main/java/com/facebook/react/config/ReactFeatureFlags.kt',
    'public var dispatchPointerEvents',
  ],
])('React Native still has its pointer flag in %s', (path, declaration) => {
  expect(read(`node_modules/react-native/${path}`)).toContain(declaration);
});

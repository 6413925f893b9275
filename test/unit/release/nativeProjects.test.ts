import { XML } from 'expo/config-plugins';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import appConfig from '../../../app.json';
import lockfile from '../../../package-lock.json';
import { version } from '../../../package.json';
import dataFolder from '../../../platform/dataFolder.json';
import { prebuildInto, ROOT } from './prebuild';

let project;

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'sprigline-'));
  prebuildInto(project);
});
afterAll(() => rmSync(project, { recursive: true }));

test('every picture that the config names exists', () => {
  const pictures = JSON.stringify(appConfig).match(/[^"]+\.png/g);
  expect(pictures.filter((file) => !existsSync(path.join(ROOT, file)))).toEqual([]);
});

describe('Android', () => {
  const readXml = (file) =>
    XML.parseXMLAsync(readFileSync(path.resolve(project, 'android/app/src', file), 'utf8'));
  const readResource = (reference) => readXml(`main/res/${reference.slice(1)}.xml`);
  const readApplication = async () => (await readXml('main/AndroidManifest.xml')).manifest.application[0];

  const libraryManifests = Object.keys(lockfile.packages)
    .map((folder) => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);

  /** Merged in Gradle's order, where the later manifest wins. Maven libraries are out of reach here. */
  async function permissionsOf(buildType) {
    const names = new Set();
    for (const file of [
      ...libraryManifests,
      'main/AndroidManifest.xml',
      `${buildType}/AndroidManifest.xml`,
    ]) {
      const { manifest } = await readXml(file);
      for (const { $ } of manifest['uses-permission'] ?? []) {
        if ($['tools:node'] === 'remove') names.delete($['android:name']);
        else names.add($['android:name']);
      }
    }
    return [...names].sort();
  }

  test('the release asks only for what reminders and haptics need', async () => {
    expect(libraryManifests).toContainEqual(expect.stringContaining('expo-file-system'));
    expect(await permissionsOf('release')).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    ['release', 'android.permission.ACCESS_NETWORK_STATE'],
    ['main', 'android.permission.WAKE_LOCK'],
    ['main', 'android.permission.READ_APP_BADGE'],
    ['main', 'com.google.android.c2dm.permission.RECEIVE'],
    ['main', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ])('the %s manifest removes %s, which a Maven library adds', async (sourceSet, name) => {
    const { manifest } = await readXml(`${sourceSet}/AndroidManifest.xml`);
    expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });

  test('a debug build can still reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain('android.permission.INTERNET');
  });

  test('cloud backup and device transfer are off', async () => {
    const { $ } = await readApplication();
    expect($['android:allowBackup']).toBe('false');

    const { 'data-extraction-rules': rules } = await readResource($['android:dataExtractionRules']);
    const { 'full-backup-content': olderRules } = await readResource($['android:fullBackupContent']);
    for (const { include, exclude } of [rules['cloud-backup'][0], rules['device-transfer'][0], olderRules]) {
      expect(include).toBeUndefined();
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        expect(exclude).toContainEqual({ $: { domain, path: '.' } });
      }
    }
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('%s is off', async (name) => {
    const application = await readApplication();
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': name, 'android:value': 'false' },
    });
  });
});

// Expo generates no iOS project on Windows.
(process.platform === 'win32' ? describe.skip : describe)('iOS', () => {
  const read = (file) => readFileSync(path.join(project, 'ios/Sprigline', file), 'utf8');
  const readPlist = (file) => read(file).replace(/>\s+</g, '><');

  test('Info.plist has the name and version, and follows the system theme', () => {
    const info = readPlist('Info.plist');
    expect(info).toContain('<key>CFBundleDisplayName</key><string>Sprigline</string>');
    expect(info).toContain(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
    expect(info).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });

  test('Info.plist asks for no access, runs nothing in the background and shares no folder', () => {
    expect(read('Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes|UIFileSharingEnabled/);
  });

  test('there is no entitlement, for push or anything else', () => {
    expect(readPlist('Sprigline.entitlements')).toContain('<plist version="1.0"><dict/></plist>');
  });

  test('updates are off', () => {
    expect(readPlist('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
  });

  test('the app starts in a scene, as the iOS 27 SDK demands', () => {
    expect(readPlist('Info.plist')).toMatch(
      /<key>UIApplicationSceneManifest<\/key>.*<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</,
    );
    expect(read('AppDelegate.swift')).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(read('AppDelegate.swift')).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('each launch excludes the data folder from backup before a scene connects', () => {
    const [launch] = /didFinishLaunchingWithOptions.*?\breturn\b/s.exec(read('AppDelegate.swift'));
    expect(launch).toContain('.documentDirectory');
    expect(launch).toContain(`appendingPathComponent("${dataFolder.name}"`);
    expect(launch).toMatch(/createDirectory.*isExcludedFromBackup = true.*setResourceValues/s);
  });
});

// Checks the Android and iOS projects that `expo prebuild` really generates from the app's config.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

const ROOT = join(__dirname, '..');
const IOS_APP = 'MedicalExpenseClaim';

let project;

function run(cwd, bin, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', bin), ...args], {
    cwd,
    env,
    stdio: 'pipe',
  });
}

const readXml = (path) => XML.parseXMLAsync(readFileSync(path, 'utf8'));
const androidXml = (path) => readXml(join(project, 'android/app/src', path));
const iosText = (path) => readFileSync(join(project, 'ios', IOS_APP, path), 'utf8');
const infoPlist = () => plist.parse(iosText('Info.plist'));

function libraryManifests() {
  const linked = (command) =>
    JSON.parse(run(ROOT, 'autolinking', command, '--platform', 'android', '--json'));
  return [
    ...linked('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** What Gradle's manifest merger would leave. It also reads Maven's libraries, which are not at hand here. */
async function mergedPermissions(buildType, libraries) {
  const own = ['main', buildType].map((set) => join(project, `android/app/src/${set}/AndroidManifest.xml`));
  const manifests = await Promise.all([...own.filter(existsSync), ...libraries].map(readXml));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const nameOf = (entry) => entry['android:name'].replace('android.permission.', '');
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);
  return [...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  run(project, 'cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  let libraries;

  beforeAll(() => {
    libraries = libraryManifests();
  });

  test('a release build has no INTERNET, and no permission without a use', async () => {
    expect(await mergedPermissions('release', libraries)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
    ]);
  });

  test('a development build can still reach Metro', async () => {
    expect(await mergedPermissions('debug', libraries)).toContain('INTERNET');
  });

  test('nothing goes into a cloud backup or onto a new phone', async () => {
    const { manifest } = await androidXml('main/AndroidManifest.xml');
    const application = manifest.application[0].$;
    expect(application['android:allowBackup']).toBe('false');

    const rules = await androidXml(`main/res/${application['android:dataExtractionRules'].slice(1)}.xml`);
    for (const route of ['cloud-backup', 'device-transfer']) {
      const [{ include, exclude }] = rules['data-extraction-rules'][route];
      expect(include).toBeUndefined();
      for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
        expect(exclude).toContainEqual({ $: { domain, path: '.' } });
      }
    }
  });

  test('no version is supported on which the crop picker needs the storage permission', () => {
    expect(readFileSync(join(project, 'android/gradle.properties'), 'utf8')).toContain('minSdkVersion=30');
  });

  test('the app has its Korean name', async () => {
    const { resources } = await androidXml('main/res/values-b+ko/strings.xml');
    expect(resources.string).toEqual([{ $: { name: 'app_name' }, _: '"의료비 청구"' }]);
  });
});

describe('iOS', () => {
  test('there is no entitlement, so no push and no iCloud', () => {
    expect(plist.parse(iosText(`${IOS_APP}.entitlements`))).toEqual({});
  });

  test.each(['googleapis.com', 'google.com'])('%s is pinned to a key that no server has', (domain) => {
    const { NSAllowsArbitraryLoads, NSPinnedDomains } = infoPlist().NSAppTransportSecurity;
    expect(NSAllowsArbitraryLoads).toBe(false);
    expect(NSPinnedDomains[domain]).toEqual({
      NSIncludesSubdomains: true,
      NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': `${'A'.repeat(43)}=` }],
    });
  });

  test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace', 'UIBackgroundModes'])(
    '%s is off',
    (key) => {
      expect(infoPlist()[key]).toBeFalsy();
    },
  );

  test('the name and every permission text are in both languages', () => {
    // The development launcher takes its own text out of release builds.
    const permissions = Object.keys(infoPlist()).filter((key) =>
      /^NS(?!LocalNetwork).+UsageDescription$/.test(key),
    );
    expect(permissions.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of ['CFBundleDisplayName', ...permissions]) {
      expect(iosText('Supporting/ko.lproj/InfoPlist.strings')).toMatch(new RegExp(`${key}"? = "[가-힣]`));
      expect(iosText('Supporting/en.lproj/InfoPlist.strings')).toMatch(new RegExp(`${key}"? = "[A-Z]`));
    }
  });
});

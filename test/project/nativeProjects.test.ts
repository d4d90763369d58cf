import { AndroidConfig } from 'expo/config-plugins';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import lockfile from '../../package-lock.json';

// Generated in a copy, so that a developer's own android/ and ios/ are left alone.
const project = mkdtempSync(join(tmpdir(), 'pitch-prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const manifestAt = async (path: string) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const manifest = (variant: string) => manifestAt(join(project, `android/app/src/${variant}/AndroidManifest.xml`));

function libraryManifests() {
  const folders = Object.keys(lockfile.packages).filter(Boolean);
  const paths = folders.map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'));
  return Promise.all(paths.filter((path) => existsSync(path)).map(manifestAt));
}

beforeAll(() => {
  for (const path of ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins', 'src/content']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  const command = `node "${require.resolve('expo/bin/cli')}" prebuild --no-install`;
  execSync(command, { cwd: project, stdio: 'pipe', env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' } });
});

afterAll(() => rmSync(project, { recursive: true }));

describe('check 12: the generated release configuration is offline and private', () => {
  // Libraries that Gradle downloads are not here to read, and can add more.
  test("Android's own and npm packages' manifests ask for the microphone, audio settings and vibration", async () => {
    const libraries = await libraryManifests();
    expect(libraries.length).toBeGreaterThan(10);
    const manifests = [await manifest('main'), await manifest('release'), ...libraries];
    const declared = manifests.flatMap((one) => one['uses-permission'] ?? []);
    const names = (list: typeof declared) => list.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    const removed = names(declared.filter(({ $ }) => $['tools:node'] === 'remove'));
    const kept = names(declared).filter((name) => !removed.includes(name));
    expect(new Set(kept)).toEqual(new Set(['MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE']));
    expect(removed).toEqual(expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE']));
  });

  test('Android has no cloud backup and no service', async () => {
    const [application] = (await manifest('main')).application!;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.service ?? []).toEqual([]);
  });

  test("iOS has no background audio, keeps storage out of backups, and gives the gate's reason", () => {
    const plist = read('ios/VoicePitchAnalyzer/Info.plist');
    expect(plist).not.toContain('UIBackgroundModes');
    expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    expect(plist).toMatch(
      /NSMicrophoneUsageDescription<\/key>\s*<string>Pitch is analyzed on the phone; nothing is recorded</,
    );
  });
});

test('iOS has the scene life cycle, without which a build with the iOS 27 SDK stops at launch', () => {
  expect(read('ios/VoicePitchAnalyzer/Info.plist')).toMatch(
    /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
  const appDelegate = read('ios/VoicePitchAnalyzer/AppDelegate.swift');
  expect(appDelegate).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  // The scene delegate makes the window and starts React Native.
  expect(appDelegate).not.toContain('startReactNative');
});

test('debug builds keep the network, which they need to reach Metro', async () => {
  expect((await manifest('main'))['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.INTERNET' },
  });
});

test("a release is signed with the owner's key, after the template has chosen the debug key", () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle.indexOf("findProperty('pitchKeystore')")).toBeGreaterThan(gradle.lastIndexOf('signingConfigs.debug'));
});

import { AndroidConfig } from 'expo/config-plugins';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Generated in a copy, so that a developer's own android/ and ios/ are left alone.
const project = mkdtempSync(join(tmpdir(), 'pitch-prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const manifest = async (variant: string) =>
  (
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(project, `android/app/src/${variant}/AndroidManifest.xml`),
    )
  ).manifest;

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
  test('Android asks for the microphone and vibration, and nothing else', async () => {
    const declared = [
      ...(await manifest('main'))['uses-permission']!,
      ...(await manifest('release'))['uses-permission']!,
    ];
    const names = (list: typeof declared) => list.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    const removed = names(declared.filter(({ $ }) => $['tools:node'] === 'remove'));
    expect(
      names(declared)
        .filter((name) => !removed.includes(name))
        .sort(),
    ).toEqual(['MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE']);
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

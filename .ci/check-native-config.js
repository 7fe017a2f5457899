// Generates ios/ and android/ in a temporary folder, and checks what they ask
// of the phone. From the project's root: node .ci/check-native-config.js
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { test } = require('node:test');

const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const { packages } = require('../package-lock.json');

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets',
  'plugins',
  'src/i18n/locales',
];
const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'es', 'fr', 'de'];

// Gradle fetches Media3 1.9.0, so its manifests cannot be read from here.
const MEDIA3_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'WAKE_LOCK'];
const USED_PERMISSIONS = [
  // Playing with the screen off.
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'WAKE_LOCK',
  // Recording a take.
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
];

const project = prebuild();
const info = plist.parse(readIosFile('Info.plist'));

function prebuild() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hundredfold-'));
  process.on('exit', () => fs.rmSync(folder, { recursive: true }));

  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(input, path.join(folder, input), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve('node_modules'),
    path.join(folder, 'node_modules'),
  );

  const expo = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return folder;
}

function readIosFile(name) {
  return fs.readFileSync(path.join(project, 'ios/Hundredfold', name), 'utf8');
}

function appManifest(sourceSet) {
  return path.join(project, `android/app/src/${sourceSet}/AndroidManifest.xml`);
}

async function readManifest(file) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
}

async function readApplication() {
  return (await readManifest(appManifest('main'))).application[0];
}

/** Merges as Gradle does: the libraries, then the app, then the build type. */
async function mergedPermissions(buildType) {
  const libraries = Object.keys(packages)
    .map(folder => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(file => fs.existsSync(file));
  const names = new Set(MEDIA3_PERMISSIONS);

  for (const file of [
    ...libraries,
    appManifest('main'),
    appManifest(buildType),
  ]) {
    for (const { $ } of (await readManifest(file))['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') names.delete(name);
      else names.add(name);
    }
  }
  return names;
}

test('iOS starts in a scene, which iOS 27 requires', () => {
  const manifest = info.UIApplicationSceneManifest;
  assert.ok(manifest, 'Info.plist has no scene manifest');
  const scenes =
    manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

  assert.deepEqual(
    scenes.map(scene => scene.UISceneDelegateClassName),
    ['EXExpoAppSceneDelegate'],
  );
  // A second window would start a second player.
  assert.equal(manifest.UIApplicationSupportsMultipleScenes, false);
});

test('iOS leaves starting React Native to the scene', () => {
  const appDelegate = readIosFile('AppDelegate.swift');

  assert.match(
    appDelegate,
    /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
  );
  assert.doesNotMatch(appDelegate, /startReactNative|UIWindow\(/);
});

test('iOS lets each screen set the status bar', () => {
  assert.equal(info.UIViewControllerBasedStatusBarAppearance, true);
});

test('iOS plays audio in the background, and does nothing else there', () => {
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
});

test('iOS asks only for the microphone', () => {
  const reasons = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  assert.deepEqual(reasons.sort(), [
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    // Never shown. The App Store wants it for code that expo-sensors links.
    'NSMotionUsageDescription',
  ]);
  // The development client strips its own reason from release builds.
  assert.match(info.NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
});

test('iOS gives the reason for the microphone in each language', () => {
  const reasons = LANGUAGES.map(language => {
    const strings = readIosFile(
      `Supporting/${language}.lproj/InfoPlist.strings`,
    );
    return strings.match(/NSMicrophoneUsageDescription"? = "(.+)";/)[1];
  });

  assert.equal(new Set(reasons).size, LANGUAGES.length);
  assert.equal(info.NSMicrophoneUsageDescription, reasons[0]);
});

test('an iPhone starts upright, and an iPad turns and splits freely', () => {
  assert.deepEqual(info.UISupportedInterfaceOrientations, [
    'UIInterfaceOrientationPortrait',
  ]);
  assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
  assert.equal(info.UIRequiresFullScreen, false);
});

test('iOS follows the light or dark setting', () => {
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
});

test('iOS backs up neither documents nor preferences', () => {
  const [atLaunch] = readIosFile('AppDelegate.swift').match(
    /didFinishLaunchingWithOptions.*?return /s,
  );

  assert.match(atLaunch, /isExcludedFromBackup = true/);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
});

test('an Android release has only the permissions that it uses', async () => {
  assert.deepEqual(
    await mergedPermissions('release'),
    new Set(USED_PERMISSIONS),
  );
});

test('an Android debug build can still reach Metro', async () => {
  assert.ok((await mergedPermissions('debug')).has('INTERNET'));
});

test('Android has one service, which plays the film', async () => {
  const { service } = await readApplication();

  assert.equal(service.length, 1);
  assert.match(service[0].$['android:name'], /ExpoVideoPlaybackService$/);
  assert.equal(service[0].$['android:foregroundServiceType'], 'mediaPlayback');
});

test('Android turns and splits without restarting the app', async () => {
  const { activity } = await readApplication();
  const handled = activity[0].$['android:configChanges'].split('|');

  for (const change of [
    'orientation',
    'screenSize',
    'screenLayout',
    'smallestScreenSize',
  ]) {
    assert.ok(handled.includes(change), change);
  }
});

test('Android backs up nothing', async () => {
  assert.equal((await readApplication()).$['android:allowBackup'], 'false');
});

for (const platform of ['apple', 'android']) {
  test(`the ${platform} build compiles the patched expo-video`, () => {
    const autolinking = require.resolve('expo/bin/autolinking');
    const output = execFileSync(process.execPath, [
      autolinking,
      'resolve',
      '--json',
      `--platform=${platform}`,
    ]);

    assert.deepEqual(JSON.parse(output).configuration?.buildFromSource, [
      'expo-video',
    ]);
  });
}

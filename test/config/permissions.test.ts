import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { introspect, linkedAndroidFolders } from './project';

const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'Android grants precise location only together with this',
  ACCESS_FINE_LOCATION: 'GPS, altimeter, map and true north',
  CAMERA: 'Magnifier, mirror, inspection camera, text reader, protractor and light meter',
  HIGH_SAMPLING_RATE_SENSORS: 'Without it, expo-sensors reads at 5 Hz',
  POST_NOTIFICATIONS: 'A timer that ends in the background',
  RECEIVE_BOOT_COMPLETED: 'Timers outlast a restart of the phone',
  RECORD_AUDIO: 'Sound meter',
  SCHEDULE_EXACT_ALARM: 'Timers ring on time on Android 12',
  USE_EXACT_ALARM: 'Timers ring on time from Android 13',
  VIBRATE: 'Haptics',
  WAKE_LOCK: 'The player inside expo-audio holds one while it sounds',
};

const IOS_PERMISSIONS = {
  NSCameraUsageDescription: 'magnifier',
  NSLocationWhenInUseUsageDescription: 'GPS',
  NSMicrophoneUsageDescription: 'sound meter',
  NSMotionUsageDescription: 'altimeter',
  NSPhotoLibraryUsageDescription: 'text reader',
};

/**
 * A Maven library's manifest arrives only in a real build. So each group is listed with the permissions that
 * must be blocked for it, and a new group fails until someone has looked its manifest up.
 */
const MAVEN_GROUPS = {
  'com.android.installreferrer': ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  'com.facebook.device.yearclass': [],
  'com.facebook.fresco': [],
  'com.facebook.react': [],
  'com.github.bumptech.glide': [],
  'com.google.android.gms': [],
  'com.google.android.material': [],
  'com.google.code.gson': [],
  'com.google.firebase': ['INTERNET', 'ACCESS_NETWORK_STATE', 'com.google.android.c2dm.permission.RECEIVE'],
  'com.google.mlkit': ['INTERNET', 'ACCESS_NETWORK_STATE'],
  'com.squareup.okhttp3': [],
  'com.squareup.okio': [],
  'com.squareup.zstd': [],
  'com.vanniktech': [],
  'commons-codec': [],
  'commons-io': [],
  'io.github.lukmccall.pika': [],
  'me.leolin': ['READ_APP_BADGE', 'com.sec.android.provider.badge.permission.WRITE'],
  'org.brotli': [],
};

const { android, ios } = introspect();
const { manifest } = android.manifest;
const libraries = linkedAndroidFolders();

const nameOf = ({ $ }) => $['android:name'].replace(/^android\.permission\./, '');
const blocked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
const libraryFiles = (file) => libraries.map((folder) => path.join(folder, file)).filter(existsSync);

describe('Android', () => {
  test('the app and its libraries ask for exactly the permissions that have a reason', async () => {
    const fromLibraries = await Promise.all(
      libraryFiles('src/main/AndroidManifest.xml').map(AndroidConfig.Manifest.readAndroidManifestAsync),
    );
    const asked = [android.manifest, ...fromLibraries]
      .flatMap((file) =>
        ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => file.manifest[tag] ?? []),
      )
      .map(nameOf)
      .filter((name) => !blocked.includes(name));
    expect([...new Set(asked)].sort()).toEqual(Object.keys(ANDROID_PERMISSIONS));
  });

  test('every Maven library is known, and what it would add is blocked', () => {
    const groups = ['build.gradle', 'build.gradle.kts']
      .flatMap(libraryFiles)
      .flatMap((file) => [
        ...readFileSync(file, 'utf8').matchAll(/^\s*(?:api|implementation)\W+([\w.-]+):/gm),
      ])
      .map(([, group]) => group)
      .filter((group) => !/^(androidx|org\.jetbrains)\./.test(group));
    expect([...new Set(groups)].sort()).toEqual(Object.keys(MAVEN_GROUPS));
    expect(blocked).toEqual(expect.arrayContaining(Object.values(MAVEN_GROUPS).flat()));
  });

  test('nothing is backed up or transferred, and no service runs in the background', () => {
    const [{ $, service }] = manifest.application;
    expect($).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(service.filter((each) => each.$['tools:node'] !== 'remove')).toEqual([]);
  });

  test('a beep cannot put a call on the loudspeaker, as expo-audio tries to when its mode is set', () => {
    expect(blocked).toContain('MODIFY_AUDIO_SETTINGS');
  });

  test("Google's libraries have no backend to queue usage metrics for", () => {
    expect(manifest.application[0].service).toContainEqual({
      $: { 'android:name': expect.stringMatching(/\.TransportBackendDiscovery$/), 'tools:node': 'remove' },
    });
  });

  test('large screens stay in portrait too, as the sensors do not turn with them', () => {
    const [{ activity, property }] = manifest.application;
    expect(activity[0].$['android:screenOrientation']).toBe('portrait');
    expect(property).toEqual([
      {
        $: {
          'android:name': expect.stringMatching(/_ALLOW_RESTRICTED_RESIZABILITY$/),
          'android:value': 'true',
        },
      },
    ]);
  });

  test('the database has room for the largest notebook, and barcode scanning is left out', () => {
    const properties = Object.fromEntries(android.gradleProperties.map(({ key, value }) => [key, value]));
    expect(properties.AsyncStorage_db_size_in_MB * 2 ** 20).toBeGreaterThan(20_000 * 50_000 * 3);
    expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });
});

describe('iOS', () => {
  test('each permission has a sentence that names its tool', () => {
    const sentences = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(sentences.sort()).toEqual(
      Object.entries(IOS_PERMISSIONS).map(([key, tool]) => [key, expect.stringContaining(tool)]),
    );
  });

  test('there is no entitlement or background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});

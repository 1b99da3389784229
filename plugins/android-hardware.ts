import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const OPTIONAL_FEATURES = ['camera', 'camera.autofocus', 'microphone', 'location', 'location.gps'];
const SCHEDULE_EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';
/** A ceiling, not an allocation. The default of 6 would end the notebook early. */
const DATABASE_MEGABYTES = 4096;

/** A permission implies that its hardware is required, which would hide the app from phones without it. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return mod;
  });

/** USE_EXACT_ALARM starts with Android 13, and app.json cannot limit a permission to the versions before. */
const withExactAlarmsOnAndroid12: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.removePermissions(mod.modResults, [SCHEDULE_EXACT_ALARM]);
    const limited = { 'android:name': SCHEDULE_EXACT_ALARM, 'android:maxSdkVersion': '32' };
    mod.modResults.manifest['uses-permission']?.push({ $: limited });
    return mod;
  });

/** Android 16 ignores "portrait" on tablets and open foldables, but calibrations hold for only one way up. */
const withPortraitOnLargeScreens: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults), {
      property: [{ $: { 'android:name': name, 'android:value': 'true' } }],
    });
    return mod;
  });

const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MEGABYTES),
    );
    return mod;
  });

const withAndroidHardware: ConfigPlugin = (config) =>
  withPlugins(config, [
    withOptionalHardware,
    withExactAlarmsOnAndroid12,
    withPortraitOnLargeScreens,
    withRoomForRecords,
  ]);

export default withAndroidHardware;

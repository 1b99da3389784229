import { withEntitlementsPlist, withInfoPlist, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications always adds it. Plugins run last to first, so ours must be listed before it. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Expo's "portrait" includes upside down, which would turn the screen but not the sensors' axes. */
const withUprightOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UISupportedInterfaceOrientations = ['UIInterfaceOrientationPortrait'];
    return mod;
  });

const withIos: ConfigPlugin = (config) => withPlugins(config, [withoutPush, withUprightOnly]);

export default withIos;

import { execFileSync } from 'node:child_process';
import path from 'node:path';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const run = (command, ...args) =>
  execFileSync(path.resolve('node_modules/.bin', command), args, { env, encoding: 'utf8', stdio: 'pipe' });

const ask = (...command) => JSON.parse(run(...command, '--json'));

/** The native files as the config plugins leave them. */
export const introspect = () => ask('expo', 'config', '--type', 'introspect')._internal.modResults;

export const linkedExpoModules = (platform) => ask('expo-modules-autolinking', 'resolve', '-p', platform);

/** The folder of every library that an Android build links. */
export function linkedAndroidFolders() {
  const expo = linkedExpoModules('android').modules.flatMap(({ projects }) => projects);
  const { dependencies } = ask('expo-modules-autolinking', 'react-native-config', '-p', 'android');
  const others = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expo, ...others].map(({ sourceDir }) => sourceDir);
}

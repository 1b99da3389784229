import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Manifest } = AndroidConfig;

const RULES = 'data_extraction_rules';
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

type Element = { $: { 'android:name': string; 'tools:node'?: string } };

/** The elements, with an instruction to the manifest merger about the named one. */
const marking = <Kind extends Element>(
  elements: Kind[] | undefined,
  name: string,
  node: 'remove' | 'replace',
): Kind[] => [
  ...(elements ?? []).filter(({ $ }) => $['android:name'] !== name),
  { $: { 'android:name': name, 'tools:node': node } } as Kind,
];

const withPrivateApplication: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const app = Manifest.getMainApplicationOrThrow(mod.modResults);
    // From Android 12, allowBackup covers only the cloud, and not a transfer to another phone.
    app.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    // It would have Play services download a barcode scanner.
    app['meta-data'] = marking(app['meta-data'], 'com.google.mlkit.vision.DEPENDENCIES', 'remove');
    // Without it, Google's libraries find nowhere to queue their usage metrics.
    const metrics = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
    app.service = marking(app.service, metrics, 'remove');
    return mod;
  });

async function letReachMetro(manifestPath: string): Promise<void> {
  const document = await Manifest.readAndroidManifestAsync(manifestPath);
  const { manifest } = document;
  manifest['uses-permission'] = marking(
    manifest['uses-permission'],
    'android.permission.INTERNET',
    'replace',
  );
  await Manifest.writeAndroidManifestAsync(manifestPath, document);
}

const withSourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const sources = path.join(platformProjectRoot, 'app/src');
      await cp(
        path.join(projectRoot, `plugins/${RULES}.xml`),
        path.join(sources, `main/res/xml/${RULES}.xml`),
      );
      for (const variant of DEBUG_VARIANTS)
        await letReachMetro(path.join(sources, variant, 'AndroidManifest.xml'));
      return mod;
    },
  ]);

const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [withPrivateApplication, withSourceFiles]);

export default withAndroidPrivacy;

import { readdirSync, readFileSync } from 'node:fs';

import { linkedExpoModules } from './project';

const patchedIn = (folder) =>
  readdirSync('patches')
    .filter((file) => readFileSync(`patches/${file}`, 'utf8').includes(`/${folder}/`))
    .map((file) => file.split('+')[0]);

describe.each([
  { platform: 'android', folder: 'android', recogniser: /mlkit/, otherRecogniser: /text-extractor/ },
  { platform: 'apple', folder: 'ios', recogniser: /text-extractor/, otherRecogniser: /mlkit/ },
])('$platform', ({ platform, folder, recogniser, otherRecogniser }) => {
  const { modules, configuration } = linkedExpoModules(platform);
  const names = modules.map(({ packageName }) => packageName);

  test('links our module, and only its own text recogniser', () => {
    expect(names).toContain('pocket-hardware');
    expect(names).toContainEqual(expect.stringMatching(recogniser));
    expect(names).not.toContainEqual(expect.stringMatching(otherRecogniser));
  });

  test('builds each patched package from source, since a prebuilt one would ignore its patch', () => {
    expect(configuration.buildFromSource).toEqual(patchedIn(folder));
  });
});

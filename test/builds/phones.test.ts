import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { run } from '../config/project';

const scratch = mkdtempSync(path.join(tmpdir(), 'pocketwright-'));
const read = (...file) => readFileSync(path.join(scratch, ...file), 'utf8');

afterAll(() => rmSync(scratch, { recursive: true }));

test('prebuild makes both projects, and only debug builds reach the network', () => {
  // In a copy, so that a developer's own android/ and ios/ are left alone.
  for (const part of ['app.json', 'package.json', 'assets', 'plugins', 'modules'])
    cpSync(part, path.join(scratch, part), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'));
  run('expo', 'prebuild', scratch, '--no-install');

  const internetIn = (variant) =>
    read('android/app/src', variant, 'AndroidManifest.xml').match(/INTERNET" tools:node="(\w+)"/)[1];
  expect(['main', 'debug', 'debugOptimized'].map(internetIn)).toEqual(['remove', 'replace', 'replace']);
  expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).toContain('<device-transfer>');
  expect(read('ios/Pocketwright/Pocketwright.entitlements')).not.toContain('aps-environment');
});

test.each(['android', 'ios'])(
  'the %s bundle holds the real device, and no stand-in or unused font',
  (platform) => {
    const output = `dist/${platform}`;
    // The Hermes compiler does not run on every machine.
    run('expo', 'export', '--platform', platform, '--source-maps', '--no-bytecode', '--output-dir', output);
    const map = readdirSync(output, { recursive: true }).find((file) => file.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(path.join(output, map), 'utf8'));
    expect(sources).toEqual(expect.arrayContaining(['/device/index.ts', '/tools/compass/index.ts']));
    expect(
      sources.filter((file) => /^\/(dev|test)\/|\.test\.|tesseract|material-symbols/.test(file)),
    ).toEqual([]);
  },
);

// Measures the app's maths against outside data: npm run accuracy -- DIR
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Check } from './reference';

async function measure(folder: string) {
  const checks = readdirSync(__dirname).filter((file) => file.endsWith('.check.ts'));
  for (const file of checks) {
    const check: Check = (await import(pathToFileURL(path.join(__dirname, file)).href)).default;
    try {
      for (const { name, measured, limit, unit, remark } of check(folder)) {
        const passed = measured <= limit;
        if (!passed) process.exitCode = 1;
        const figure = `${Number(measured.toPrecision(3))} ${unit} (at most ${limit})`;
        console.log(`${passed ? 'ok  ' : 'FAIL'} ${name}: ${figure}${remark ? `; ${remark}` : ''}`);
      }
    } catch (error) {
      process.exitCode = 1;
      console.log(`FAIL ${file}: ${error}`);
    }
  }
}

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Name the folder of reference data: npm run accuracy -- DIR');
measure(path.resolve(folder));

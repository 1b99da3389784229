import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

/** One measured figure, which passes if it is no more than its limit. */
export type Figure = { name: string; measured: number; limit: number; unit: string; remark?: string };

/** The default export of each `*.check.ts` file. */
export type Check = (folder: string) => Figure[];

export function readRows(folder: string, file: string): Record<string, string>[] {
  const text = readFileSync(path.join(folder, file), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

export const rms = (errors: number[]): number =>
  Math.sqrt(errors.reduce((sum, error) => sum + error * error, 0) / errors.length);

export const worst = (errors: number[]): number => Math.max(...errors.map(Math.abs));

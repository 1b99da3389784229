import { parse } from 'papaparse';

const COLUMNS = ['t', 'ax', 'ay', 'az', 'gx', 'gy', 'gz', 'mx', 'my', 'mz'] as const;

/** Seconds, then the accelerometer in g, the gyroscope in rad/s and the magnetometer in µT. */
export type RecordedRow = Record<(typeof COLUMNS)[number], number>;

/** Throws a message for the person who chose the file. Columns that it does not need are ignored. */
export function parseRecording(csv: string): RecordedRow[] {
  const { data, meta } = parse<RecordedRow>(csv, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
  });
  const lacking = COLUMNS.filter((name) => !meta.fields?.includes(name));
  if (lacking.length > 0) throw new Error(`Its first line lacks these columns: ${lacking.join(', ')}.`);
  if (data.length === 0) throw new Error('It has no samples.');
  data.forEach((row, index) => {
    const bad = COLUMNS.find((name) => !Number.isFinite(row[name]));
    if (bad) throw new Error(`Sample ${index + 1} has no number for ${bad}.`);
    if (index > 0 && row.t < data[index - 1].t)
      throw new Error(`Time runs backwards at sample ${index + 1}.`);
  });
  return data.map((row) => ({ ...row, t: row.t - data[0].t }));
}

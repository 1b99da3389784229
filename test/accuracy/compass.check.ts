import { wrap180 } from '../../lib/angles';
import { wholeBearing } from '../../lib/bearing';
import { add, magnitude, subtract, ZERO_VECTOR } from '../../lib/vector';
import { watchSweep } from '../../tools/compass/calibration/sweep';
import { earthFieldAt } from '../../tools/compass/declination';
import { trackHeading } from '../../tools/compass/heading/tracker';
import { type Check, type Figure, readRows, rms, worst } from './reference';

type Row = Record<string, string>;

const STATED_BIAS = { x: 58.34, y: -73.62, z: 412.31 };
const GYRO_BIASES = ['x', 'y', 'z'].map((axis) => ({ ...ZERO_VECTOR, [axis]: 0.1 }));

const sampleOf = (row: Row, sensor: string) => ({
  x: Number(row[`${sensor}x`]),
  y: Number(row[`${sensor}y`]),
  z: Number(row[`${sensor}z`]),
  t: Number(row.t),
});

function compass(gyroBias = ZERO_VECTOR) {
  const tracker = trackHeading();
  return (row: Row) => {
    tracker.take('accelerometer', sampleOf(row, 'a'));
    tracker.take('gyroscope', { ...add(sampleOf(row, 'g'), gyroBias), t: Number(row.t) });
    tracker.take('magnetometer', sampleOf(row, 'm'));
    return wholeBearing(tracker.read().heading);
  };
}

/** From 3 s in, wherever there is a truth and the top edge is within 60° of level. */
const errorsOf = (rows: Row[], headingAt: (row: Row) => number = compass()) =>
  rows.flatMap((row) => {
    const error = wrap180(headingAt(row) - Number(row.heading_deg));
    const counts =
      row.heading_deg && Number(row.t) - Number(rows[0].t) >= 3 && Math.abs(Number(row.top_elev_deg)) <= 60;
    return counts ? [error] : [];
  });

const HARDSHIPS: Record<string, (rows: Row[]) => number[]> = {
  'opened 5 to 25 s later': (rows) =>
    [5, 10, 15, 20, 25].flatMap((seconds) => errorsOf(rows.slice(seconds * 50))),
  'at 10 Hz': (rows) => errorsOf(rows.filter((_, index) => index % 5 === 0)),
  'with a gyroscope bias of 0.1 rad/s': (rows) =>
    GYRO_BIASES.flatMap((bias) => errorsOf(rows, compass(bias))),
};

function headings(folder: string): Figure[] {
  const files = readRows(folder, 'imu/index.csv').map(({ file }) => file);
  const [calm, disturbed] = [/^(texting|ar)-/, /^disturbed-/].map((kind) =>
    files.filter((file) => kind.test(file)).map((file) => readRows(folder, `imu/${file}`)),
  );
  const asRecorded = (name: string, recordings: Row[][], limit: number) => {
    const phones = rms(recordings.flatMap((rows) => errorsOf(rows, (row) => Number(row.os_heading_deg))));
    const measured = rms(recordings.flatMap((rows) => errorsOf(rows)));
    return { name, measured, limit, unit: '° RMS', remark: `the phones' own fusion ${phones.toFixed(1)}` };
  };
  return [
    asRecorded('Compass', calm, 5),
    asRecorded('Compass in a disturbed field', disturbed, 25),
    ...Object.entries(HARDSHIPS).map(([hardship, errors]) => ({
      name: `Compass ${hardship}`,
      measured: rms(calm.flatMap(errors)),
      limit: 6.5,
      unit: '° RMS',
      remark: `in a disturbed field ${rms(disturbed.flatMap(errors)).toFixed(1)}`,
    })),
  ];
}

function figureEight(folder: string): Figure {
  const watch = watchSweep();
  const misses = readRows(folder, 'imu/calibration-raw-nexus5.csv')
    .map((row) => watch(sampleOf(row, 'm'))?.outcome)
    .filter((outcome) => outcome?.kind === 'found')
    .map(({ corrections }) => magnitude(subtract(corrections.magneticBias, STATED_BIAS)));
  const remark = `${worst(misses).toFixed(2)} if saved at the worst moment`;
  return { name: 'Figure-8 bias', measured: misses.at(-1) ?? Infinity, limit: 1, unit: 'µT', remark };
}

function declinations(folder: string): Figure {
  const errors = readRows(folder, 'wmm2025.csv').map((row) => {
    const spot = { lat: Number(row.lat), lon: Number(row.lon), heightKm: Number(row.height_km) };
    return wrap180(earthFieldAt(spot, Number(row.year)).declination - Number(row.declination_deg));
  });
  const remark = `worst of ${errors.length} places`;
  return { name: 'Declination against WMM2025', measured: worst(errors), limit: 0.015, unit: '°', remark };
}

const check: Check = (folder) => [...headings(folder), figureEight(folder), declinations(folder)];

export default check;

import { logOf, toneBlocks } from '../sound';
import { type Check, readRows, worst } from './reference';

const DBFS = -20;

const check: Check = (folder) => {
  const bands = readRows(folder, 'weighting-iec61672.csv').filter(
    (row) => Number(row.nominal_hz) >= 20 && Number(row.nominal_hz) <= 8000,
  );
  return [44_100, 48_000].map((sampleRate) => {
    const errors = bands.map((row) => {
      const { average } = logOf(
        toneBlocks({ dbfs: DBFS, hz: Number(row.exact_hz), seconds: 4, sampleRate }),
        true,
      );
      return 10 * Math.log10(average) - DBFS - Number(row.a_db);
    });
    return {
      name: `A-weighting at ${sampleRate / 1000} kHz against IEC 61672`,
      measured: worst(errors),
      limit: 0.7,
      unit: 'dB',
      remark: `worst of ${errors.length} bands from 20 Hz to 8 kHz`,
    };
  });
};

export default check;

import { geoidHeightM } from '../../lib/geo/geoid';
import { type Check, readRows, rms, worst } from './reference';

const check: Check = (folder) => {
  const errors = readRows(folder, 'geoid-egm96.csv').map(
    (row) => geoidHeightM(Number(row.lat), Number(row.lon)) - Number(row.geoid_height_m),
  );
  const remark = `worst of ${errors.length} places ${worst(errors).toFixed(1)} m`;
  return [{ name: 'Sea level against EGM96', measured: rms(errors), limit: 2, unit: 'm RMS', remark }];
};

export default check;

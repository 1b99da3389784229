import { pressureAltitudeM } from '../../tools/altimeter/atmosphere';
import { type Check, readRows, worst } from './reference';

const check: Check = (folder) => {
  const errors = readRows(folder, 'atmosphere.csv').map(
    (row) => pressureAltitudeM(Number(row.pressure_pa) / 100) - Number(row.geopotential_m),
  );
  // The printed tables round to a metre, or to five digits of pressure.
  const remark = `worst of ${errors.length} heights`;
  return [{ name: 'Pressure altitude', measured: worst(errors), limit: 0.6, unit: 'm', remark }];
};

export default check;

import { wrap180 } from '../../lib/angles';
import { routeBetween } from '../../lib/geo/route';
import { type Check, readRows, worst } from './reference';

const check: Check = (folder) => {
  const distances = [];
  const bearings = [];
  for (const row of readRows(folder, 'geodesics.csv')) {
    const { distanceM, bearingDeg } = routeBetween(
      { lat: Number(row.lat1), lon: Number(row.lon1) },
      { lat: Number(row.lat2), lon: Number(row.lon2) },
    );
    distances.push(distanceM - Number(row.distance_m));
    if (row.initial_bearing_deg) bearings.push(wrap180(bearingDeg - Number(row.initial_bearing_deg)));
  }
  const worstOf = (errors: number[]) => ({
    measured: worst(errors),
    remark: `worst of ${errors.length} routes`,
  });
  return [
    { name: 'Distance to a point', limit: 0.001, unit: 'm', ...worstOf(distances) },
    { name: 'Bearing to a point', limit: 0.0001, unit: 'degrees', ...worstOf(bearings) },
  ];
};

export default check;

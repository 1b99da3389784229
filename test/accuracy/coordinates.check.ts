import { gridReferencesOf } from '../../lib/geo/grid';
import { formatDms, type Place } from '../../lib/geo/place';
import { type Check, readRows } from './reference';

type Row = Record<string, string>;

const isPolar = (row: Row) => row.utm_zone === '0';

const AGREES: Record<string, (place: Place, row: Row) => boolean> = {
  DMS: (place, row) => formatDms(place) === `${row.lat_dms} ${row.lon_dms}`,
  UTM: (place, row) => {
    const utm = gridReferencesOf(place)?.utm;
    if (!utm) return isPolar(row);
    const [zone, easting, northing] = utm.replace(' south', 'S').split(' ');
    const misses = [Number(easting) - Number(row.easting_m), Number(northing) - Number(row.northing_m)];
    return zone === row.utm_zone + row.hemisphere && misses.every((miss) => Math.abs(miss) <= 0.5);
  },
  MGRS: (place, row) =>
    gridReferencesOf(place)?.mgrs.replaceAll(' ', '') === (isPolar(row) ? undefined : row.mgrs),
};

const check: Check = (folder) => {
  const rows = readRows(folder, 'coordinates.csv');
  return Object.entries(AGREES).map(([name, agrees]) => {
    const wrong = rows.filter((row) => !agrees({ lat: Number(row.lat), lon: Number(row.lon) }, row));
    return {
      name: `${name} coordinates`,
      measured: wrong.length,
      limit: 0,
      unit: `wrong of ${rows.length}`,
      remark: wrong.map((row) => row.name).join(', '),
    };
  });
};

export default check;

import { gridReferencesOf } from './grid';
import { formatAccuracy, formatDistance, formatLength } from './lengths';
import { formatDms } from './place';
import { routeBetween } from './route';

test.each([
  [45.016666666666666, 0, '45°01′00.0″N 0°00′00.0″E'],
  [44.99999999999999, -179.999999, '45°00′00.0″N 180°00′00.0″W'],
  [-0.5, -0.1278, '0°30′00.0″S 0°07′40.1″W'],
])('prints %d, %d with no 60 seconds and no lost sign', (lat, lon, text) => {
  expect(formatDms({ lat, lon })).toBe(text);
});

test('puts the equator on a central meridian at the false origin', () => {
  expect(gridReferencesOf({ lat: 0, lon: 3 })).toEqual({ utm: '31N 500000 0', mgrs: '31N EA 00000 00000' });
});

test.each([84.1, 90, -80.1, -90])('has no grid reference at latitude %d', (lat) => {
  expect(gridReferencesOf({ lat, lon: 10 })).toBeNull();
});

test('goes the short way across 180°', () => {
  const route = routeBetween({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });
  expect(route).toEqual({ distanceM: expect.closeTo((6_378_137 * Math.PI) / 180), bearingDeg: 90 });
});

test.each([
  [999.4, 'metric', '999 m'],
  [999.6, 'metric', '1,00 km'],
  [30.48, 'imperial', '100 ft'],
  [1609.344 * 12, 'imperial', '12,0 mi'],
])('prints %d m in %s as %s', (metres, system, text) => {
  expect(formatDistance(metres, system, ',')).toBe(text);
});

test('tells unknown from zero, and never flatters the accuracy', () => {
  expect([formatLength(null, 'metric'), formatLength(-0.2, 'metric')]).toEqual(['Unknown', '0 m']);
  expect([formatAccuracy(null, 'metric'), formatAccuracy(50.2, 'metric')]).toEqual(['Unknown', '±51 m']);
  expect(formatAccuracy(3.1, 'imperial')).toBe('±4 m (13\u00a0ft)');
});

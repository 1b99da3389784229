import { Geodesic } from 'geographiclib-geodesic';

import { meridiansOf, parallelsOf, scaleBarOf } from './graticule';
import { dotsOf, pointAt } from './points';
import { fitted, onScreen, project, zoomed } from './view';

const FRAME = { width: 360, height: 500 };
const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test('draws neighbours across 180° side by side, about 2.1 km apart', () => {
  const spots = [project({ lat: 68.95933, lon: 179.993481 }), project({ lat: 68.954544, lon: -179.954919 })];
  const view = fitted(spots, FRAME);
  const [west, east] = spots.map((spot) => onScreen(spot, view, FRAME));
  const bar = scaleBarOf(view, 'metric', '.');
  expect(east.x - west.x).toBeGreaterThan(100);
  expect(bar.label).toBe('1 km');
  expect(apart(west, east) / bar.length).toBeCloseTo(2.1, 1);
  expect(
    meridiansOf(view, FRAME, '.')
      .map(({ label }) => label)
      .join(' '),
  ).toContain('179.98°E 180.00° 179.98°W');
});

test.each([0, 51.5, -78, 89.5])('the scale bar is within 1%% in every direction at latitude %d', (lat) => {
  const here = project({ lat, lon: 20 });
  for (const bearing of [0, 45, 90]) {
    const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, 20, bearing, 400);
    const there = project({ lat: lat2, lon: lon2 });
    const view = fitted([here, there], FRAME);
    const { length, label } = scaleBarOf(view, 'imperial', '.');
    const feet =
      (apart(onScreen(here, view, FRAME), onScreen(there, view, FRAME)) / length) * parseFloat(label);
    expect(Math.abs(feet * 0.3048 - 400)).toBeLessThan(4);
  }
});

test.each([0, 51.5, 90, -90])('has a few distinctly labelled lines at every zoom at latitude %d', (lat) => {
  for (let power = -24; power < 8; power++) {
    const view = zoomed(fitted([project({ lat, lon: 180 })], FRAME), 2 ** power);
    for (const lines of [meridiansOf(view, FRAME, '.'), parallelsOf(view, FRAME, '.')]) {
      expect(lines.length).toBeGreaterThan(0);
      expect(lines.length).toBeLessThan(10);
      expect(lines.filter(({ label }, index) => label === lines[index + 1]?.label)).toEqual([]);
    }
  }
});

test('a pinch leaves the ground between the fingers where it is', () => {
  const view = { x: 10, y: 60, scale: 1000 };
  const after = onScreen({ x: 10.1, y: 60.05 }, zoomed(view, 3, { x: 100, y: -50 }), FRAME);
  expect(after).toEqual({ x: expect.closeTo(280), y: expect.closeTo(200) });
});

test('draws a crowd as one dot without losing a loner, and a tap takes the nearest', () => {
  const loner = { x: 30, y: 0 };
  const dots = dotsOf([...Array(2000).fill({ x: 0, y: 0 }), loner], { x: 0, y: 0, scale: 1 }, FRAME);
  expect(dots).toHaveLength(2);
  expect(pointAt({ x: 200, y: 250 }, dots)).toBe(loner);
  expect(pointAt({ x: 200, y: 300 }, dots)).toBeNull();
});

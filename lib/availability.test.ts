import { CATALOGUE } from '@/constants/catalogue';
import { HARDWARE_NAMES } from '@/constants/hardware';

import { availabilityOf } from './availability';

function lostWithout(...missing) {
  const present = new Set(Object.keys(HARDWARE_NAMES).filter((name) => !missing.includes(name)));
  const lost = CATALOGUE.map((tool) => availabilityOf(tool, present)).filter(({ available }) => !available);
  return Object.fromEntries(lost.map(({ toolId, reason }) => [toolId, reason]));
}

it('disables only the tools that need the missing part', () => {
  const reason = 'This device has no magnetometer.';
  expect(lostWithout('magnetometer')).toEqual({ compass: reason, 'magnetic-meter': reason });
});

it('keeps a tool that has another source', () => {
  expect(lostWithout('light', 'barometer', 'gyroscope')).toEqual({});
  expect(lostWithout('light', 'camera')['light-meter']).toBe(
    'This device has no light sensor or rear camera.',
  );
});

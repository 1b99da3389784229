import fc from 'fast-check';

import { gridReferencesOf } from '@/lib/geo/grid';
import { formatDecimal, formatDms } from '@/lib/geo/place';
import { routeBetween } from '@/lib/geo/route';

import { readPlace } from './read-place';

test.each([
  '51.5074, -0.1278',
  ' (51.5074,−0.1278)\n',
  '51.5074\t-0.1278',
  '51,5074; -0,1278',
  '51,5074, -0,1278',
  '51.5074° N, 0.1278° W',
  '0.1278w 51.5074n',
  `51°30'26.6"N 0°07'40.1"W`,
  '51° 30’ 26.6” N, 0° 7’ 40.1” W',
  '51 30 26.6 N 0 7 40.1 W',
  'N 51° 30.444 W 000° 07.668',
  'Longitude: -0.1278, Latitude: 51.5074',
  '51.5074 North, 0.1278 West',
  `51 deg 30' 26.6" N, 0 deg 7' 40.1" W`,
  '51 degrees 30 minutes 26.6 seconds north, 0 degrees 7 minutes 40.1 seconds west',
  '51-30-26.6N 000-07-40.1W',
  '51.5074, -.1278',
  'lat=51.5074&lon=-0.1278',
  'Dropped pin\nhttps://maps.example/?q=loc:51.5074,-0.1278',
  'www.maps.example/maps/search/51.5074,+-0.1278?entry=x',
  'https://maps.example/?ll=50,1&q=51.5074,-0.1278',
  'https://maps.example/#map=15/51.5074/-0.1278',
  'geo:51.5074,-0.1278;u=10',
  'https://maps.example/maps/@51.5074,-0.1278,15z',
])('reads %j', (text) => {
  expect(readPlace(text)).toEqual({ lat: expect.closeTo(51.5074, 4), lon: expect.closeTo(-0.1278, 4) });
});

test.each([
  ['', /Enter a latitude/],
  ['51.5074', /one coordinate/],
  ['151.2, -33.8', /longitude first/],
  ['51, 181', /180°/],
  ['51°61′N 0°07′W', /under 60/],
  ['51.5N 0.1N', /one latitude/],
  ['-33.8S 151.2E', /not both/],
  ['51.5, -0.12, 35', /three numbers/],
  ['51.5074-0.1278', /dash/],
  ['Trafalgar Square', /not part of a position/],
  ['33S 500000 4000000', /could mean south/],
  ['https://maps.example/abc', /no coordinates/],
])('says what is wrong with %j', (text, why) => {
  expect(readPlace(text)).toMatch(why);
});

test('reads back every form that the GPS tool copies, to within its last digit', () => {
  const degrees = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((whole) => whole / 1e6);
  // The grid library refuses to read references within about 5 km of a polar cap.
  fc.assert(
    fc.property(fc.record({ lat: degrees(-79.95, 83.95), lon: degrees(-180, 180) }), (place) => {
      for (const text of [formatDecimal(place), formatDms(place), ...Object.values(gridReferencesOf(place))])
        expect(routeBetween(place, readPlace(text)).distanceM).toBeLessThan(2.3);
    }),
    { numRuns: 500 },
  );
});

import { savedLengths } from './saved-lengths';

const offered = (...entries) =>
  savedLengths(
    entries.map((entry) => ({ toolId: 'maths', value2: null, ...entry })),
    '.',
    50,
  ).map(({ text }) => text);

it('offers lengths, but no altitude or area', () => {
  expect(
    offered(
      { toolId: 'altimeter', value: 212, unit: 'm' },
      { value: 5, unit: 'm²' },
      { value: 5, unit: 'm' },
    ),
  ).toEqual(['5 m']);
});

it('writes feet and inches as on a tape, unless that would round them', () => {
  expect(
    offered(
      { value: 14.140625, unit: 'ft' },
      { value: 1.333333, unit: 'ft' },
      { value: 5, unit: 'ft' },
      { value: 25.875, unit: 'in' },
      { value: 2.44, unit: 'in' },
      { value: 0.00001, unit: 'in' },
    ),
  ).toEqual(['14 ft 1 11/16 in', '1 ft 4 in', '5 ft', '25 7/8 in', '2.44 in', '0.00001 in']);
});

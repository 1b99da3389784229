import { CATALOGUE } from '@/constants/catalogue';

import { searchTools } from './search';

const found = (query) => searchTools(query).map(({ id }) => id);

it.each([
  ['spirit level', ['bubble-level', 'surface-level']],
  [' Spirit-Level ', ['bubble-level', 'surface-level']],
  ['torch', ['flashlight']],
  ['flash light', ['flashlight']],
  ['dB', ['sound-meter']],
  ['paint', ['materials']],
  ['cups', ['converter']],
  ['métronome', ['metronome']],
  ['stop watch', ['stopwatch']],
  ['xylophone', []],
])('finds "%s"', (query, ids) => {
  expect(found(query)).toEqual(ids);
});

it('puts each tool first for its own name', () => {
  expect(CATALOGUE.map(({ name }) => found(name)[0])).toEqual(CATALOGUE.map(({ id }) => id));
});

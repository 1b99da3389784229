import { DIRECTORY, searchCalculators } from './directory';

const found = (query) => searchCalculators(query).map(({ id }) => id);

it.each([
  ['Paint calculator', ['paint']],
  ['tile', ['tiles']],
  ['percent', ['percentage']],
  ['per cent', ['percentage']],
  ['area of a circle', ['circle']],
  ['volume', ['box', 'cylinder']],
  ['miter', ['mitre']],
  ['p', []],
  ['5 ft to cm', []],
])('finds "%s"', (query, ids) => expect(found(query)).toEqual(ids));

it('finds each calculator by its own name', () => {
  expect(DIRECTORY.map(({ name }) => found(name))).toEqual(DIRECTORY.map(({ id }) => [id]));
});

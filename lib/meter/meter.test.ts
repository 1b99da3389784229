import { EMPTY_LOG, record, TRACE_SLOTS } from './log';
import { placeOn } from './scale';

const logOf = (...values: number[][]) =>
  values.reduce((log, [value, lasted]) => record(log, value, lasted), EMPTY_LOG);

test('the average weighs each value by how long it lasted', () =>
  expect(logOf([100, 3], [9000, 0], [500, 1])).toMatchObject({ minimum: 100, average: 200, maximum: 9000 }));

test('the trace keeps a brief peak, and moves with time rather than with samples', () =>
  expect(logOf([9, 0.1], [1, 0.1], [2, 0.6]).trace).toEqual([9, 2, 2, 2]));

test('after an hour, the log holds the last 30 seconds and the whole hour’s statistics', () => {
  let log = EMPTY_LOG;
  for (let tenth = 1; tenth <= 36_000; tenth++) log = record(log, tenth, 0.1);
  expect(log.trace).toHaveLength(TRACE_SLOTS);
  expect([log.trace[0], log.trace.at(-1), log.minimum]).toEqual([35_702, 36_000, 1]);
  expect(log.average).toBeCloseTo(18_000.5, 3);
});

test.each([
  [-5, 0],
  [0.5, 0.5],
  [Math.sqrt(1000), 2.5],
  [1e6, 3],
])('%d lies %d marks along a logarithmic scale', (value, place) =>
  expect(placeOn({ marks: [0, 1, 10, 100], isLogarithmic: true }, value)).toBeCloseTo(place),
);

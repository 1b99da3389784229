import fc from 'fast-check';

import { headlineOf } from './headline';
import { inReadingOrder } from './order';

/** Lines 20 high and 30 apart, with letters 10 wide. */
const block = (left, top, ...texts) =>
  texts.map((text, row) => ({
    text,
    frame: { left, right: left + 10 * text.length, top: top + 30 * row, bottom: top + 30 * row + 20 },
  }));

test.each([
  [
    'a rating plate row by row',
    [block(0, 0, 'GAS BOILER TYPE C13'), block(0, 50, 'Model', 'Serial'), block(120, 54, 'C30', '4471')],
    'GAS BOILER TYPE C13\nModel C30\nSerial 4471',
  ],
  [
    'wordy values beside their names',
    [block(0, 0, 'Supply', 'Gas'), block(120, 0, '230 V 50 Hz', 'G20 at 20 mbar')],
    'Supply 230 V 50 Hz\nGas G20 at 20 mbar',
  ],
  [
    'two columns under a heading one after the other',
    [
      block(100, 0, 'Bleeding a radiator'),
      block(0, 50, 'Turn off the heat', 'and let it cool.'),
      block(0, 150, 'Fit the key to', 'the valve on top.'),
      block(250, 50, 'Open it until the', 'air has all gone.'),
      block(250, 150, 'Close it and then', 'top up the boiler.'),
    ],
    'Bleeding a radiator\n\nTurn off the heat\nand let it cool.\n\nFit the key to\nthe valve on top.\n\n' +
      'Open it until the\nair has all gone.\n\nClose it and then\ntop up the boiler.',
  ],
  ['overlapping lines from the top', [block(0, 0, 'first'), block(10, 6, 'second')], 'first\nsecond'],
])('reads %s, in whatever order the blocks come', (_, blocks, expected) => {
  const shuffled = fc.shuffledSubarray(blocks, { minLength: blocks.length });
  fc.assert(fc.property(shuffled, (given) => void expect(inReadingOrder(given)).toBe(expected)));
});

test('lines without frames stay in the order given', () => {
  expect(inReadingOrder([['Serial', '4471'].map((text) => ({ text, frame: null }))])).toBe('Serial\n4471');
});

test('blank lines are no text', () => {
  expect([[], [[]], [block(0, 0, ' ')]].map(inReadingOrder)).toEqual(['', '', '']);
});

test('a headline is the first line, cut at 40 letters', () => {
  expect(headlineOf('Model C30\nSerial 4471')).toBe('Model C30');
  expect(headlineOf('é'.repeat(41))).toBe(`${'é'.repeat(40)}…`);
});

import fc from 'fast-check';

import { readMessage } from './morse';
import { morseOf, secondsOf } from './patterns';

const written = (text) =>
  readMessage(text)
    .letters.map(({ code, endsWord }) => (endsWord ? `${code} /` : code))
    .join(' ')
    .slice(0, -2);

test('every letter is where the Morse tree has it', () => {
  // Row by row from the root, with a dot to the left and a dash to the right.
  [...'__ETIANMSURWDKGOHVF_L_PJBXCYZQ'].forEach((letter, node) => {
    const path = node.toString(2).slice(1).replaceAll('0', '.').replaceAll('1', '-');
    if (letter !== '_') expect([letter, written(letter)]).toEqual([letter, path]);
  });
});

test('digits count up in dots, then in dashes', () => {
  for (let count = 1; count <= 5; count++) {
    expect(written(`${count}`)).toBe('.'.repeat(count).padEnd(5, '-'));
    expect(written(`${(count + 5) % 10}`)).toBe('-'.repeat(count).padEnd(5, '.'));
  }
});

test('each sign is the letters by which operators know it, run together', () => {
  const signs = `.AAA ,MIM :OS ?IMI 'WG -DU /DN (KN )KK "RR =BT +AR @AC !KW &AS ;KR _IQ $SX`.split(' ');
  for (const row of signs)
    expect(row[0] + written(row[0])).toBe(row[0] + written(row.slice(1)).replaceAll(' ', ''));
});

test('PARIS, the standard word, takes 50 units with the gap after it', () => {
  const { letters } = readMessage('PARIS');
  expect(secondsOf(morseOf(letters, true))).toBe(50 * 0.2);
  expect(secondsOf(morseOf(letters, false))).toBeCloseTo(43 * 0.2);
  expect(written('A B')).toBe('.- / -...');
});

test.each([
  ['  need\u00a0 help\n', 'NEED HELP'],
  ['Où est le café ?', 'OU EST LE CAFE ?'],
  ['cafe\u0301', 'CAFE'],
  ['Straße, Łódź, Ærø, İzmir', 'STRASSE, LODZ, AERO, IZMIR'],
  ['I’m “OK” – wait…', `I'M "OK" - WAIT...`],
  ['\u202a+44 7700\u202c', '+44 7700'],
])('%j is sent as %j', (typed, plain) => {
  const { letters, problem } = readMessage(typed);
  expect(problem).toBeNull();
  expect(letters.map(({ character, endsWord }) => character + (endsWord ? ' ' : '')).join('')).toBe(
    `${plain} `,
  );
});

test.each([
  ['£5 or £6, 10%', '“£” or “%”'],
  ['1½ miles', '“½”'],
  ['ok 👍🏽 🇬🇧', '“👍🏽” or “🇬🇧”'],
  ['Стой!', '“Стой”'],
])('%j is refused, naming %s', (typed, names) => {
  expect(readMessage(typed)).toEqual({ letters: [], problem: expect.stringContaining(`send ${names}.`) });
});

test('any text gives real codes or a problem', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (typed) => {
      const { letters, problem } = readMessage(typed);
      for (const { code } of letters) expect(code).toMatch(/^[.-]+$/);
      if (/[\p{L}\p{N}]/u.test(typed)) expect(letters.length > 0).toBe(problem === null);
    }),
  );
});

import type { DecimalMark } from '@/lib/device/system';

/** Where zero is among the Arabic, Persian, Devanagari, Bengali and Thai digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const LOOKALIKES: [characters: string, plain: string][] = [
  ['−‐‑‒–—﹣', '-'],
  ['‘’‛′ʹʼ´`', "'"],
  ['“”„‟″ʺ', '"'],
  ['⁄∕÷', '/'],
  ['º˚', '°'],
  ['µμ', 'u'],
  ['。', '.'],
  ['\u060c', ','],
  ['\u066c', ' '],
  ['\u066a', '%'],
  // Zero-width and text-direction marks, which come along with pasted text.
  ['\u200b\u200e\u200f\u061c\u202a\u202b\u202c\u2060\u2066\u2067\u2068\u2069\ufeff', ''],
];

/** Fractions, full-width forms and unit signs such as ℃. Powers are left out: 10² is not 102. */
const COMPOSED = /[¼-¾⅐-⅞\uff01-\uff5e\u2103\u2109\u2113\u212a\u212b\u3380-\u33df]/;

function plainCharacter(character: string): string {
  if (COMPOSED.test(character)) return character.normalize('NFKC').replace('⁄', '/');
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((each) => code >= each && code <= each + 9);
  if (zero) return String(code - zero);
  return LOOKALIKES.find(([characters]) => characters.includes(character))?.[1] ?? character;
}

/** The same text in the characters of a plain keyboard, with single spaces. */
export function plainCharacters(text: string, mark: DecimalMark = '.'): string {
  return (
    text
      // Spaces keep a fraction's digits apart from its neighbours': 2½ is not 21/2.
      .replace(
        /([-‐‑–]?)([¼-¾⅐-⅞])/g,
        (_, hyphen: string, fraction: string) => `${hyphen || ' '}${fraction} `,
      )
      // The Arabic decimal mark never groups thousands.
      .replace(/\u066b/g, mark)
      .replace(/[^ -_a-~]/g, plainCharacter)
      .replace(/''/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

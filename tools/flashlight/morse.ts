/** International Morse, with the signs that radio amateurs add for ! & ; _ and $. */
const CODES = new Map(
  `A.- B-... C-.-. D-.. E. F..-. G--. H.... I.. J.--- K-.- L.-.. M-- N-. O--- P.--. Q--.- R.-. S... T-
  U..- V...- W.-- X-..- Y-.-- Z--..
  1.---- 2..--- 3...-- 4....- 5..... 6-.... 7--... 8---.. 9----. 0-----
  ..-.-.- ,--..-- :---... ?..--.. '.----. --....- /-..-. (-.--. )-.--.- ".-..-. =-...- +.-.-. @.--.-.
  !-.-.-- &.-... ;-.-.-. _..--.- $...-..-`
    .split(/\s+/)
    .map((row) => [row.charAt(0), row.slice(1)]),
);

/** What keyboards put in place of plain characters, and the letters that are more than a letter and an accent. */
const PLAIN_FORMS = Object.entries({
  "'": '‘’‚`´′',
  '"': '“”„«»″',
  '-': '‐‑–—−',
  '...': '…',
  '?': '¿',
  '!': '¡',
  X: '×',
  AE: 'Æ',
  OE: 'Œ',
  SS: 'ẞ',
  TH: 'Þ',
  D: 'ĐÐ',
  H: 'Ħ',
  L: 'Ł',
  O: 'Ø',
});

const ACCENTS = /[\u0300-\u036f]/g;
const INVISIBLES = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060]|\ufe0f/g;

export type Letter = { character: string; code: string; endsWord: boolean };

/** A message with a problem has no letters, as leaving a character out could change what it says. */
export type Message = { letters: Letter[]; problem: string | null };

const plainFormOf = (text: string): string =>
  [...text.toUpperCase().normalize('NFD').replace(ACCENTS, '')]
    .map((character) => PLAIN_FORMS.find(([, forms]) => forms.includes(character))?.[0] ?? character)
    .join('');

const canSend = (typed: string): boolean => [...plainFormOf(typed)].every((plain) => CODES.has(plain));

const wordsOf = (text: string): string[] => text.match(/\S+/g) ?? [];

export function readMessage(typed: string): Message {
  const text = typed.normalize('NFC').replace(INVISIBLES, '');
  // Neighbours are named together, which keeps a flag or a word in another script whole.
  const unsendable = wordsOf([...text].map((character) => (canSend(character) ? ' ' : character)).join(''));
  if (unsendable.length > 0) {
    const names = [...new Set(unsendable)].map((name) => `“${name}”`).join(' or ');
    return { letters: [], problem: `Cannot send ${names}. Spell it out in A to Z.` };
  }
  const letters = wordsOf(plainFormOf(text)).flatMap((word) =>
    [...word].map((character, index) => ({
      character,
      code: CODES.get(character) ?? '',
      endsWord: index === word.length - 1,
    })),
  );
  return { letters, problem: null };
}

/** One way to cut a question into an amount and the unit that is asked for. */
export type Phrasing = { amount: string; target: string };

const OPENING = /^(please )?(convert|what is|what's|whats|how (much|long|far|tall|heavy|hot|big|fast) is) /i;
const CLOSING = /(,? please)? ?[?!]*$/i;
const HOW_MANY = /^how (many|much) /i;
const AMOUNT_TO_TARGET = / (?:to|in|into|as|(?:is|are|equals) how many)(?= )|(?:->|=>|→|=)(?: ?\?)?/gi;
const TARGET_TO_AMOUNT = / (?:(?:are|is) (?:there )?in|in|is|are|per|to|makes?|equals?)(?= )/gi;
/** The answer in feet, pounds or stones is shown in two parts as well, so asking for both parts asks for it. */
const TWO_PARTS = /^((ft|foot|feet) (in|inche?)|(lb|pound)s? (oz|ounce)|(st|stone)s? (lb|pound))s?$/i;

/** The last cut comes first: "in" is also a unit, as in "3 in in cm". */
function cuts(text: string, link: RegExp): [before: string, after: string][] {
  return Array.from(text.matchAll(link), ({ 0: found, index }): [string, string] => [
    text.slice(0, index).trim(),
    text.slice(index + found.length).trim(),
  ]).reverse();
}

const COUNTING = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const COUNTED = new RegExp(`\\b(${COUNTING.join('|')})\\b`, 'gi');

/** Dictation and recipes spell small numbers out. */
function inFigures(amount: string): string {
  return amount
    .replace(/^minus /i, '-')
    .replace(/^(a )?half /i, '1/2 ')
    .replace(/^(a )?quarter /i, '1/4 ')
    .replace(/^an? /i, '1 ')
    .replace(COUNTED, (word) => String(COUNTING.indexOf(word.toLowerCase())))
    .replace(/(\d) and a half /i, '$1 1/2 ')
    .replace(/^(\d+([.,]\d\d?)?) million /i, '$1e6 ');
}

function phrasing(amount: string, target: string): Phrasing {
  const words = target.split(/ and | ?[&/+] ?| /i);
  return {
    amount: inFigures(amount),
    target: TWO_PARTS.test(words.join(' ')) ? words[0] : target,
  };
}

/** Each way to read a text in plain characters as a request for a conversion. */
export function phrasingsOf(text: string): Phrasing[] {
  const question = text.replace(OPENING, '').replace(CLOSING, '');
  return HOW_MANY.test(question)
    ? cuts(question.replace(HOW_MANY, ''), TARGET_TO_AMOUNT).map(([target, amount]) =>
        phrasing(amount, target),
      )
    : cuts(question, AMOUNT_TO_TARGET).map(([amount, target]) => phrasing(amount, target));
}

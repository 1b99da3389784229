/** One way to cut a question into an amount and the unit that is asked for. */
export type Phrasing = { amount: string; target: string };

const OPENING = /^(please )?(convert|what is|what's|whats|how much is) /i;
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

function phrasing(amount: string, target: string): Phrasing {
  const words = target.split(/ and | ?[&/+] ?| /i);
  return {
    amount: amount.replace(/^(a )?half( an?)? /i, '1/2 ').replace(/^(an?|one) /i, '1 '),
    target: TWO_PARTS.test(words.join(' ')) ? words[0] : target,
  };
}

/** Each way to read a text in plain characters as a request for a conversion. */
export function phrasingsOf(text: string): Phrasing[] {
  const question = text.replace(OPENING, '').replace(/ ?[?!]+$/, '');
  return HOW_MANY.test(question)
    ? cuts(question.replace(HOW_MANY, ''), TARGET_TO_AMOUNT).map(([target, amount]) =>
        phrasing(amount, target),
      )
    : cuts(question, AMOUNT_TO_TARGET).map(([amount, target]) => phrasing(amount, target));
}

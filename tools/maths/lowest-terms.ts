type Pair = [number, number];

const commonFactor = (one: number, other: number): number =>
  other === 0 ? one : commonFactor(other, one % other);

/** The fraction that a positive float stands for, by continued fractions: 0.333… is 1/3. */
function fractionOf(value: number): Pair {
  let [top, bottom, lastTop, lastBottom] = [Math.floor(value), 1, 1, 0];
  let rest = value % 1;
  while (
    rest > 0 &&
    Number.isSafeInteger(bottom) &&
    Math.abs(top / bottom - value) > 2 * Number.EPSILON * value
  ) {
    const term = Math.floor(1 / rest);
    [top, bottom, lastTop, lastBottom] = [term * top + lastTop, term * bottom + lastBottom, top, bottom];
    rest = 1 / rest - term;
  }
  return [top, bottom];
}

/** The smallest whole numbers in the same ratio, or null if they are too long to work out exactly. */
export function lowestTerms(one: number, other: number): Pair | null {
  const [[oneTop, oneBottom], [otherTop, otherBottom]] = [fractionOf(one), fractionOf(other)];
  const tops = commonFactor(oneTop, otherTop);
  const bottoms = commonFactor(oneBottom, otherBottom);
  const terms: Pair = [(oneTop / tops) * (otherBottom / bottoms), (otherTop / tops) * (oneBottom / bottoms)];
  return terms.every(Number.isSafeInteger) ? terms : null;
}

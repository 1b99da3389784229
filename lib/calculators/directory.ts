import type { IconName } from '@/constants/icons';
import { foldText } from '@/lib/fold';

export type CalculatorTool = 'materials' | 'maths';

// Home searches this list, so it must not import the calculators themselves.
const ROWS = [
  ['paint', 'materials', 'Paint', 'color-fill-outline', 'painting emulsion tins coats walls room ceilings'],
  ['tiles', 'materials', 'Tiles', 'grid-outline', 'tiling floors walls paving splashbacks'],
  ['concrete', 'materials', 'Concrete', 'layers-outline', 'cement slabs fence posts holes bags'],
  ['rectangle', 'maths', 'Rectangle', 'tablet-landscape-outline', 'rectangles areas perimeter'],
  ['circle', 'maths', 'Circle', 'ellipse-outline', 'circles areas circumference diameter radius'],
  ['triangle', 'maths', 'Triangle', 'triangle-outline', 'triangles areas gable'],
  ['box', 'maths', 'Box', 'cube-outline', 'boxes volumes cube cuboid'],
  ['cylinder', 'maths', 'Cylinder', 'server-outline', 'cylinders volumes tanks'],
  ['percentage', 'maths', 'Percentage', 'pie-chart-outline', 'percentages cent % discount vat'],
  ['ratio', 'maths', 'Ratio', 'git-compare-outline', 'ratios proportion simplify'],
  ['pythagoras', 'maths', 'Pythagoras', 'resize-outline', 'pythagorean theorem hypotenuse diagonals'],
  ['spacing', 'maths', 'Even spacing', 'barcode-outline', 'balusters spindles gaps hooks'],
  ['mitre', 'maths', 'Mitre', 'cut-outline', 'mitres miters saw angles skirting'],
  ['slope', 'maths', 'Slope and fall', 'trending-down-outline', 'slopes gradient drains ramps'],
  ['squareness', 'maths', 'Squareness', 'scan-outline', 'diagonals'],
] as const satisfies readonly (readonly [string, CalculatorTool, string, IconName, string])[];

export type CalculatorId = (typeof ROWS)[number][0];

export type Listing = { id: CalculatorId; tool: CalculatorTool; name: string; icon: IconName; words: string };

export const DIRECTORY: readonly Listing[] = ROWS.map(([id, tool, name, icon, words]) => ({
  id,
  tool,
  name,
  icon,
  words,
}));

export const listingOf = (id: CalculatorId): Listing => DIRECTORY.find((each) => each.id === id)!;

/** The calculators that match every word typed. */
export function searchCalculators(query: string): Listing[] {
  const terms = foldText(query)
    .replace(/\b(calc\w*|of|an?)\b/g, '')
    .match(/[^\s,.?!-]+/g);
  if (!terms?.some((term) => term.length > 2 || term === '%')) return [];
  return DIRECTORY.filter(({ name, words }) =>
    terms.every((term) => ` ${name.toLowerCase()} ${words}`.includes(` ${term}`)),
  );
}

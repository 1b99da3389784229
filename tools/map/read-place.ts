import { readGridReference } from '@/lib/geo/grid';
import type { Place } from '@/lib/geo/place';
import { plainCharacters } from '@/lib/numbers/characters';

import { readPair } from './read-pair';

const LONGEST_PAIR = 200;
const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${DEGREES},[+ ]?${DEGREES}`;
/** A map app's Share button puts the place's name before its link. */
const LINK = /\b(?:geo:|https?:|www\.).*/i;

/** Where links keep a position. A pin comes before the middle of the view, which may be somewhere else. */
const IN_LINKS = [
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}[+ ]?(?:$|[&(#])`,
  `/maps/(?:place|search)/${PAIR}(?:$|[/?])`,
  `[?&]ll=${PAIR}(?:$|[&#])`,
  `/maps/@${PAIR}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
  // A search for an address is written geo:0,0?q=…
  `^geo: ?(?![0.]+,[0.]+\\?q=)${DEGREES}, ?${DEGREES}(?:,[-\\d.]+)?(?:$|[;?])`,
].map((pattern) => new RegExp(pattern, 'i'));

function readLink(link: string): Place | string {
  if (/;crs=(?!wgs84)/i.test(link)) return 'That link does not use WGS 84, the system that GPS uses';
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const found = IN_LINKS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return found
    ? readPair(`${found[1]};${found[2]}`)
    : 'That link holds no coordinates. Open it, and copy the coordinates from there';
}

/** A place as people copy it from other apps, or a sentence that says why the text is not one. */
export function readPlace(text: string): Place | string {
  const plain = plainCharacters(text);
  if (plain === '') return 'Enter a latitude and a longitude';
  const link = LINK.exec(plain);
  if (link) return readLink(link[0]);
  if (plain.length > LONGEST_PAIR) return 'That is too long. Give only the coordinates';
  const capitals = plain.toUpperCase();
  return readGridReference(capitals) ?? readPair(capitals);
}

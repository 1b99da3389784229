import Mgrs, { Utm as LetteredUtm } from 'geodesy/mgrs.js';
import Utm, { LatLon } from 'geodesy/utm.js';

import type { Place } from './place';

const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const UTM =
  /^(?:UTM:? ?)?(\d\d?) ?(NORTH|SOUTH|[C-X]),? (\d{6}(?:\.\d+)?)(?: ?M? ?E)?,? (\d{1,8}(?:\.\d+)?)(?: ?M? ?N)?$/;
const MGRS = /^(?:MGRS:? ?)?(\d\d?) ?([C-X]) ?([A-Z])([A-Z]) ?(\d+)(?: (\d+))?$/;

/** The library finds the band by converting back, which can drop a place on a band's edge into the one below. */
const EDGE_NUDGE_DEG = 1e-11;

/** "S" means south to some, and the band from 32° to 40° north to others. Only these northings fit both. */
const fitsBandS = (northing: number): boolean => northing > 3_540_000 && northing < 4_435_000;

/** UTM and MGRS to the metre, or null in the polar caps, where neither grid reaches. */
export function gridReferencesOf({ lat, lon }: Place): { utm: string; mgrs: string } | null {
  const nudged = lat + EDGE_NUDGE_DEG;
  if (lat < -80 || nudged >= 84) return null;
  const utm = new LatLon(nudged, lon + 180 >= 360 ? -180 : lon).toUtm();
  const [easting, northing] = [utm.easting, utm.northing].map(Math.round);
  const side = utm.hemisphere === 'S' && fitsBandS(northing) ? ' south' : utm.hemisphere;
  return {
    utm: `${utm.zone}${side} ${easting} ${northing}`,
    // The lettered class's own constructor refuses the last few kilometres before each polar cap.
    mgrs: LetteredUtm.prototype.toMgrs.call(utm).toString(),
  };
}

function placeIn(band: string | null, locate: () => Utm): Place | string {
  const nowhere = 'That grid reference cannot be placed. Check its zone, letters and digits';
  try {
    const { lat, lon } = locate().toLatLon();
    if (band === null) return { lat, lon };
    const south = BANDS.indexOf(band) * 8 - 80;
    const north = south + (band === 'X' ? 12 : 8);
    // The middle of a square that straddles two bands may lie just outside its own.
    return lat > south - 0.1 && lat < north + 0.1 ? { lat, lon } : nowhere;
  } catch {
    return nowhere;
  }
}

function readUtm([, zone, letter, easting, northing]: string[]): Place | string {
  if (letter === 'S' && fitsBandS(Number(northing)))
    return `“S” could mean south, or band S in the north. Write “${zone} north” or “${zone} south”`;
  const isSide = /^[NS]/.test(letter);
  const isSouth = isSide ? letter.startsWith('S') : letter < 'N';
  return placeIn(
    isSide ? null : letter,
    () => new Utm(Number(zone), isSouth ? 'S' : 'N', Number(easting), Number(northing)),
  );
}

function readMgrs([, zone, band, column, row, first, second = '']: string[]): Place | string {
  const digits = first + second;
  const half = digits.length / 2;
  if (!Number.isInteger(half) || half > 5 || (second !== '' && second.length !== half))
    return 'An MGRS easting and northing need the same number of digits, up to five each';
  // A reference names a square, and a final 5 gives its middle.
  const [easting, northing] = [digits.slice(0, half), digits.slice(half)].map(
    (part) => Number(`0.${part}5`) * 100_000,
  );
  return placeIn(band, () => new Mgrs(Number(zone), band, column, row, easting, northing).toUtm());
}

/** Takes capitals. Gives the place, or why there is none, or null if the text is neither UTM nor MGRS. */
export function readGridReference(text: string): Place | string | null {
  const utm = UTM.exec(text);
  if (utm) return readUtm(utm);
  const mgrs = MGRS.exec(text);
  return mgrs && readMgrs(mgrs);
}

import type { Place } from '@/lib/geo/place';

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
/** Label, side, sign, degrees, minutes, seconds, side. */
const ANGLE = new RegExp(
  `^([yx])? ?([NSEW])? ?([-+])?${NUMBER}(?:(?: ?[°:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);
const GAPS = / ?[,;/] ?| |(?=[NSEW])|(?<=[NSEW])/g;

type Angle = { text: string; label?: string; side?: string; isMinus: boolean; parts: number[] };

function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, label, before, sign, degrees, minutes, seconds, after] = match;
  const parts = [degrees, minutes, seconds].filter(Boolean).map((part) => part.replace(',', '.'));
  if ((before && after) || parts.slice(0, -1).some((part) => part.includes('.'))) return null;
  return { text, label, side: before ?? after, isMinus: sign === '-', parts: parts.map(Number) };
}

function belongTogether(pair: Angle[]): boolean {
  const written = pair[0].text + pair[1].text;
  if (written.includes('.') && written.includes(',')) return false;
  // Bare numbers of unequal count are more likely a position followed by a height.
  return (
    pair[0].parts.length === pair[1].parts.length ||
    pair.every(({ side, text }) => side || text.includes('°'))
  );
}

/** Commas and spaces occur both inside angles and between them, so every gap is tried. */
function pairsIn(text: string): Angle[][] {
  const pairs = new Map<string, Angle[]>();
  for (const { index, 0: gap } of text.matchAll(GAPS)) {
    const first = readAngle(text.slice(0, index).trim());
    const second = readAngle(text.slice(index + gap.length).trim());
    if (first && second && belongTogether([first, second])) pairs.set(first.text, [first, second]);
  }
  return [...pairs.values()];
}

const isLatitude = ({ label, side }: Angle): boolean => label === 'y' || side === 'N' || side === 'S';
const isLongitude = ({ label, side }: Angle): boolean => label === 'x' || side === 'E' || side === 'W';

function degreesOf({ parts: [degrees, minutes = 0, seconds = 0], side, isMinus }: Angle): number {
  const size = degrees + minutes / 60 + seconds / 3600;
  return isMinus || side === 'S' || side === 'W' ? 0 - size : size;
}

function placeOf(pair: Angle[]): Place | string {
  const [north, east] = isLongitude(pair[0]) || isLatitude(pair[1]) ? [pair[1], pair[0]] : pair;
  if (isLongitude(north) || isLatitude(east)) return 'Give one latitude (N or S) and one longitude (E or W)';
  if (pair.some(({ side, isMinus }) => side && isMinus))
    return 'Use a minus sign or a compass letter, not both';
  if (pair.some(({ parts }) => parts.slice(1).some((part) => part >= 60)))
    return 'Minutes and seconds must be under 60';
  const place = { lat: degreesOf(north), lon: degreesOf(east) };
  if (Math.abs(place.lat) > 90) return 'Latitude must be 90° or less. Is the longitude first?';
  return Math.abs(place.lon) > 180 ? 'Longitude must be 180° or less' : place;
}

function whyNoPair(text: string): string {
  if (/- |\d-/.test(text))
    return 'That dash may or may not be a minus sign. Put a comma between the two numbers';
  if (text.match(/[\d.]+/g)?.length === 3) return 'That is three numbers. Give only latitude and longitude';
  return 'That is not a latitude and a longitude. Write them like 51.5074, -0.1278';
}

/** Turns the words and marks that people and apps write into the few that `ANGLE` knows. */
const tidied = (capitals: string): string =>
  capitals
    .replace(/"?\bLAT(ITUDE)?(?![A-Z])["\s.:=]*/g, 'y')
    .replace(/"?\b(LONGITUDE|LONG?|LNG)(?![A-Z])["\s.:=]*/g, 'x')
    .replace(/(?<![A-Z])(NORTH|SOUTH|EAST|WEST)(?![A-Z])/g, (side) => side[0])
    .replace(/(\d) ?DEG(REES?)?/g, '$1°')
    .replace(/(\d) ?MIN(UTES?)?/g, "$1'")
    .replace(/(\d) ?SEC(ONDS?)?/g, '$1"')
    // Charts and flight plans write 51-30-26N.
    .replace(/(?<![\d.,])\d+(-\d\d){1,2}(\.\d+)? ?[NSEW]/g, (angle) => angle.replace(/-/g, ':'))
    .replace(/(^|[ ,;+-])\.(?=\d)/g, (_, before: string) => `${before}0.`)
    .replace(/[()[\]{}<>& ]+/g, ' ')
    .replace(/^ ?(["'])(.*)\1 ?$/, '$2')
    .replace(/^ |[ .,;]+$/g, '');

/** Takes plain capitals. Gives the one place that the text can mean, or else why it cannot be read. */
export function readPair(capitals: string): Place | string {
  const text = tidied(capitals);
  const word = text.match(/[A-Z]+/g)?.find((letters) => !/^[NSEW]$/.test(letters));
  if (word === 'O') return '“O” is east in some languages and west in others. Use E or W';
  if (word) return `“${word.toLowerCase()}” is not part of a position. Give only the coordinates`;
  if (readAngle(text) && !/^[-+\d]+ [\d.,]+$/.test(text))
    return 'That reads as one coordinate. Give latitude and longitude, with a comma and a space between';
  if (text.match(/[NSEW]/g)?.length === 1) return 'Give both compass letters: N or S, and E or W';

  const pairs = pairsIn(text);
  if (pairs.length > 1) return 'That can be split in more than one way. Put a semicolon after the latitude';
  return pairs.length === 1 ? placeOf(pairs[0]) : whyNoPair(text);
}

import { wrap180 } from '@/lib/angles';
import type { DecimalMark } from '@/lib/device/system';
import { steps, type Size } from '@/lib/drawing';
import { DISTANCE_UNITS } from '@/lib/geo/lengths';
import { formatFixed, formatRounded } from '@/lib/numbers/format';
import type { UnitSystem } from '@/lib/records/settings';
import { roundTo } from '@/lib/rounding';
import { convert } from '@/lib/units/convert';

import { latitudeAt, metresPerDegree, onScreen, project, type MapView } from './view';

/** Lines end up between 70 and 175 pixels apart, which leaves room for the longest label. */
const WIDEST_GAP = 175;
const CLOSEST_PARALLELS = 28;
const LONGEST_BAR = 120;

/** `at` is in pixels across or down. */
type GridLine = { at: number; label: string };

/** The largest of 1, 2, 5, 10, 20… or 0.5, 0.2… that is no more than `limit`. */
function roundBelow(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((digit) => digit * power <= limit) ?? 1);
}

function linesBetween(
  first: number,
  last: number,
  widestStep: number,
  sides: 'NS' | 'EW',
  mark: DecimalMark,
): { degrees: number; label: string }[] {
  const step = [90, 60, 30].find((each) => each <= widestStep) ?? roundBelow(widestStep);
  const decimals = Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
  return steps(Math.ceil(first / step), Math.floor(last / step), 1).map((count) => {
    const named = roundTo(wrap180(count * step), decimals);
    const side = named % 180 === 0 ? '' : sides[named < 0 ? 1 : 0];
    return { degrees: count * step, label: `${formatFixed(Math.abs(named), decimals, mark)}°${side}` };
  });
}

export function meridiansOf({ x, scale }: MapView, { width }: Size, mark: DecimalMark): GridLine[] {
  const reach = Math.min(180, width / 2 / scale);
  return linesBetween(x - reach, x + reach, WIDEST_GAP / scale, 'EW', mark).map(({ degrees, label }) => ({
    at: width / 2 + (degrees - x) * scale,
    label,
  }));
}

export function parallelsOf(view: MapView, frame: Size, mark: DecimalMark): GridLine[] {
  const reach = frame.height / 2 / view.scale;
  const [south, north] = [latitudeAt(view.y - reach), latitudeAt(view.y + reach)];
  const widestStep = (north - south) * Math.min(0.4, WIDEST_GAP / frame.height);
  const kept: GridLine[] = [];
  for (const { degrees, label } of linesBetween(south, north, widestStep, 'NS', mark)) {
    const at = onScreen(project({ lat: degrees, lon: 0 }), view, frame).y;
    if ((kept.at(-1)?.at ?? Infinity) - at > CLOSEST_PARALLELS) kept.push({ at, label });
  }
  return kept;
}

/** A round distance, and its length in pixels across the middle of the map. */
export function scaleBarOf(
  view: MapView,
  system: UnitSystem,
  mark: DecimalMark,
): { length: number; label: string } {
  const { short, long } = DISTANCE_UNITS[system];
  const longestM = (LONGEST_BAR * metresPerDegree(view.y)) / view.scale;
  const unit = convert(longestM, 'm', long) >= 1 ? long : short;
  const longest = convert(longestM, 'm', unit);
  const round = roundBelow(longest);
  return { length: (LONGEST_BAR * round) / longest, label: `${formatRounded(round, 6, mark)} ${unit}` };
}

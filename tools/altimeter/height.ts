import * as v from 'valibot';

import type { PressureSample } from '@/lib/device/sensors';
import { formatLength } from '@/lib/geo/lengths';
import { formatAge, type Signal } from '@/lib/geo/signal';
import { defineChoices } from '@/lib/records/choices';
import { between, finite } from '@/lib/records/fields';
import type { UnitSystem } from '@/lib/records/settings';

import { pressureAltitudeM } from './atmosphere';

const SMOOTHING_S = 1;
/** About 2.5 m: far more than the sensor's noise, so it is shown at once. */
const JUMP_HPA = 0.3;
/** By then the weather has usually put a setting further out than GPS is. */
const SETTING_LASTS_MS = 12 * 3_600_000;

/** A little beyond the lowest and highest ever recorded. */
export const SEA_LEVEL_HPA = { min: 850, max: 1100 };

const ReferencesSchema = v.object({
  seaLevel: v.nullable(v.object({ hPa: between(SEA_LEVEL_HPA.min, SEA_LEVEL_HPA.max), at: finite })),
  /** `level` is in hPa or in metres, by its source. */
  zero: v.nullable(v.object({ source: v.picklist(['pressure', 'GPS']), level: finite, at: finite })),
});

export const REFERENCES = defineChoices('altimeter', ReferencesSchema, { seaLevel: null, zero: null });

export type References = v.InferOutput<typeof ReferencesSchema>;
/** `at` is in epoch ms. */
export type Air = PressureSample & { at: number };
export type Sensed = References & { air: Air | null; signal: Signal };
export type Height = { title: string; metres: number | null; basis: string };

export function smoothPressure(previous: PressureSample | null, sample: PressureSample): PressureSample {
  if (!previous || sample.t < previous.t || Math.abs(sample.hPa - previous.hPa) > JUMP_HPA) return sample;
  const kept = Math.exp((previous.t - sample.t) / SMOOTHING_S);
  return { hPa: sample.hPa + kept * (previous.hPa - sample.hPa), t: sample.t };
}

const ago = (ms: number): string => (ms < 60_000 ? 'just now' : `${formatAge(ms)} ago`);

export const freshGpsM = ({ fix, staleMs }: Signal): number | null =>
  fix && staleMs === null ? fix.altitudeM : null;

function gpsHeight({ fix, staleMs }: Signal, system: UnitSystem): Height {
  const metres = fix?.altitudeM ?? null;
  const remarks = [
    'Above sea level',
    metres !== null && fix?.altitudeAccuracyM && `±${formatLength(fix.altitudeAccuracyM, system)}`,
    metres !== null && staleMs !== null && `${formatAge(staleMs)} ago`,
  ];
  return { title: 'GPS altitude', metres, basis: remarks.filter(Boolean).join(', ') };
}

export const pressureHeight = (air: Air, seaLevel: References['seaLevel']): Height => ({
  title: 'Pressure altitude',
  metres: pressureAltitudeM(air.hPa, seaLevel?.hPa),
  basis: seaLevel ? `Above sea level, set ${ago(air.at - seaLevel.at)}` : 'Not set for today’s weather',
});

function difference(zero: NonNullable<References['zero']>, { air, signal, seaLevel }: Sensed): Height {
  const heightFrom = (metres: number | null, now?: number): Height => ({
    title: 'Height difference',
    metres,
    basis:
      now === undefined ? `Waiting for ${zero.source}` : `By ${zero.source}, zeroed ${ago(now - zero.at)}`,
  });
  if (zero.source === 'pressure') {
    const altitudeAt = (hPa: number): number => pressureAltitudeM(hPa, seaLevel?.hPa);
    return heightFrom(air && altitudeAt(air.hPa) - altitudeAt(zero.level), air?.at);
  }
  const metres = freshGpsM(signal);
  return metres === null ? heightFrom(null) : heightFrom(metres - zero.level, signal.fix?.at);
}

/** The difference from the user's zero, or else whichever altitude deserves most trust. */
export function mainHeight(sensed: Sensed, system: UnitSystem): Height {
  const { air, signal, seaLevel, zero } = sensed;
  if (zero) return difference(zero, sensed);
  const isSet = air && seaLevel && air.at - seaLevel.at < SETTING_LASTS_MS;
  return air && (isSet || freshGpsM(signal) === null)
    ? pressureHeight(air, seaLevel)
    : gpsHeight(signal, system);
}

/** Pressure shows a change ten times finer than GPS does, so it is used wherever there is one. */
export function zeroAt({ air, signal }: Sensed): References['zero'] {
  if (air) return { source: 'pressure', level: air.hPa, at: air.at };
  const level = freshGpsM(signal);
  return signal.fix && level !== null ? { source: 'GPS', level, at: signal.fix.at } : null;
}

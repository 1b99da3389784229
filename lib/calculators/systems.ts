import type { UnitSystem } from '@/lib/records/settings';
import { convert, unitById, type CategoryId, type UnitId } from '@/lib/units';

/** One value for both systems, or one for each. */
export type PerSystem<Value extends string | number> = Value | readonly [metric: Value, imperial: Value];

export const inSystem = <Value extends string | number>(
  value: PerSystem<Value>,
  system: UnitSystem,
): Value => (typeof value === 'object' ? value[system === 'metric' ? 0 : 1] : value);

export const LENGTH_UNITS = { metric: ['mm', 'cm', 'm'], imperial: ['in', 'ft'] } as const;

export type LengthUnit = (typeof LENGTH_UNITS)[UnitSystem][number];

export const LONG = ['m', 'ft'] as const;
export const SHORT = ['mm', 'in'] as const;
export const AREA = ['m2', 'ft2'] as const;
export const LIQUID = ['L', 'gal-us'] as const;

const BASE_UNITS: Partial<Record<CategoryId, UnitId>> = { length: 'm', area: 'm2', volume: 'm3', mass: 'kg' };

const baseOf = (unit: UnitId): UnitId => BASE_UNITS[unitById(unit).category.id] ?? unit;

export const toBase = (value: number, unit: UnitId): number => convert(value, unit, baseOf(unit));

export const fromBase = (value: number, unit: UnitId): number => convert(value, baseOf(unit), unit);

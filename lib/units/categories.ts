import { energy, force, power, pressure, temperature, torque } from './table/effort';
import { acceleration, flow, frequency, fuelEconomy, speed, time } from './table/motion';
import type { Row } from './table/row';
import { dataRate, dataSize, illuminance, magneticField } from './table/signals';
import { angle, area, density, length, mass, volume } from './table/size';

export type Sign = 'any' | 'zero-or-more' | 'positive';

type Pair<Id> = readonly [from: Id, to: Id];

type CategoryOf<Id, Units> = {
  id: Id;
  name: string;
  rows: readonly (Row & { 0: Units })[];
  /** The values that the converter takes. */
  sign: Sign;
  /** The units that it opens with: into the user's own system, from the other. */
  defaults: Record<'metric' | 'imperial', Pair<Units>>;
};

function category<Id extends string, Rows extends readonly Row[]>(
  id: Id,
  name: string,
  rows: Rows,
  sign: Sign,
  metric: Pair<Rows[number][0]>,
  imperial: Pair<Rows[number][0]> = metric,
): CategoryOf<Id, Rows[number][0]> {
  return { id, name, rows, sign, defaults: { metric, imperial } };
}

const table = [
  category('length', 'Length', length, 'zero-or-more', ['in', 'cm'], ['cm', 'in']),
  category('area', 'Area', area, 'zero-or-more', ['ft2', 'm2'], ['m2', 'ft2']),
  category('volume', 'Volume', volume, 'zero-or-more', ['gal-us', 'L'], ['L', 'gal-us']),
  category('mass', 'Mass', mass, 'zero-or-more', ['lb', 'kg'], ['kg', 'lb']),
  category('temperature', 'Temperature', temperature, 'any', ['degF', 'degC'], ['degC', 'degF']),
  category('speed', 'Speed', speed, 'any', ['mph', 'km/h'], ['km/h', 'mph']),
  category('time', 'Time', time, 'any', ['h', 'min']),
  category('pressure', 'Pressure', pressure, 'any', ['psi', 'bar'], ['bar', 'psi']),
  category('energy', 'Energy', energy, 'any', ['BTU', 'kWh'], ['kWh', 'BTU']),
  category('power', 'Power', power, 'any', ['hp', 'kW'], ['kW', 'hp']),
  category(
    'fuel-economy',
    'Fuel economy',
    fuelEconomy,
    'positive',
    ['mpg-us', 'L/100km'],
    ['L/100km', 'mpg-us'],
  ),
  category('angle', 'Angle', angle, 'any', ['deg', 'rad']),
  category('torque', 'Torque', torque, 'any', ['lbfft', 'Nm'], ['Nm', 'lbfft']),
  category('force', 'Force', force, 'any', ['lbf', 'N'], ['N', 'lbf']),
  category('flow', 'Flow', flow, 'any', ['gpm-us', 'L/min'], ['L/min', 'gpm-us']),
  category('density', 'Density', density, 'zero-or-more', ['lb/ft3', 'kg/m3'], ['kg/m3', 'lb/ft3']),
  category('data-size', 'Data size', dataSize, 'zero-or-more', ['GB', 'MB']),
  category('data-rate', 'Data rate', dataRate, 'zero-or-more', ['Mbit/s', 'MB/s']),
  category('frequency', 'Frequency', frequency, 'zero-or-more', ['rpm', 'Hz']),
  category('acceleration', 'Acceleration', acceleration, 'any', ['g0', 'm/s2'], ['g0', 'ft/s2']),
  category('illuminance', 'Illuminance', illuminance, 'zero-or-more', ['fc', 'lx'], ['lx', 'fc']),
  category('magnetic-field', 'Magnetic field', magneticField, 'any', ['G', 'uT'], ['uT', 'G']),
] as const;

export type CategoryId = (typeof table)[number]['id'];
export type UnitId = (typeof table)[number]['defaults']['metric'][0];
export type Category = CategoryOf<CategoryId, UnitId>;

export const CATEGORIES: readonly Category[] = table;

export function categoryById(id: CategoryId): Category {
  return CATEGORIES.find((each) => each.id === id)!;
}

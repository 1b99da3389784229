import type { Row } from './row';
import { BTU, CALORIE, FOOT, GRAVITY, HOUR, INCH, POUND_FORCE } from './row';

// Pascals under a metre of each liquid, at its conventional density.
const MERCURY = 13595.1 * GRAVITY;
const WATER = 1000 * GRAVITY;

export const temperature = [
  ['degC', '°C', 'degree Celsius', { factor: 1, offset: 273.15 }, 'C, Celsius, centigrade, °centigrade, °'],
  ['degF', '°F', 'degree Fahrenheit', { factor: 5 / 9, offset: 459.67 }, 'F, Fahrenheit, °'],
  ['K', 'K', 'kelvin', 1, '°K, °kelvin'],
  ['degR', '°R', 'degree Rankine', 5 / 9, 'R, Rankine'],
] as const satisfies Row[];

export const force = [
  ['N', 'N', 'newton', 1],
  ['daN', 'daN', 'decanewton', 10],
  ['kN', 'kN', 'kilonewton', 1e3],
  ['gf', 'gf', 'gram-force', GRAVITY / 1000],
  // Loads are given in plain kilograms and pounds.
  ['kgf', 'kgf', 'kilogram-force', GRAVITY, 'kilopond, kp, kg'],
  ['ozf', 'ozf', 'ounce-force', POUND_FORCE / 16],
  ['lbf', 'lbf', 'pound-force', POUND_FORCE, 'lb'],
  ['kip', 'kip', 'kip', 1000 * POUND_FORCE],
  ['dyn', 'dyn', 'dyne', 1e-5],
] as const satisfies Row[];

export const torque = [
  ['Nm', 'N·m', 'newton-metre', 1, 'Nm'],
  ['Ncm', 'N·cm', 'newton-centimetre', 0.01],
  ['kNm', 'kN·m', 'kilonewton-metre', 1e3],
  ['lbfft', 'lbf·ft', 'pound-force foot', POUND_FORCE * FOOT, 'lb ft, ft lb, ft lbf'],
  ['lbfin', 'lbf·in', 'pound-force inch', POUND_FORCE * INCH, 'lb in, in lb, in lbf'],
  ['ozfin', 'ozf·in', 'ounce-force inch', (POUND_FORCE * INCH) / 16, 'oz in, in oz'],
  ['kgfm', 'kgf·m', 'kilogram-force metre', GRAVITY, 'kg m'],
  ['kgfcm', 'kgf·cm', 'kilogram-force centimetre', GRAVITY / 100, 'kg cm'],
] as const satisfies Row[];

export const pressure = [
  ['bar', 'bar', 'bar', 1e5],
  ['psi', 'psi', 'pound per square inch', POUND_FORCE / INCH ** 2, 'lbf/in2'],
  ['Pa', 'Pa', 'pascal', 1, 'N/m2'],
  ['hPa', 'hPa', 'hectopascal', 100],
  ['kPa', 'kPa', 'kilopascal', 1e3, 'kN/m2'],
  ['MPa', 'MPa', 'megapascal', 1e6, 'N/mm2'],
  ['mbar', 'mbar', 'millibar', 100, 'mb'],
  ['atm', 'atm', 'standard atmosphere', 101325, 'atmosphere'],
  ['mmHg', 'mmHg', 'millimetre of mercury', MERCURY / 1000],
  ['inHg', 'inHg', 'inch of mercury', MERCURY * INCH, '"Hg'],
  ['Torr', 'Torr', 'torr', 101325 / 760],
  ['cmH2O', 'cmH₂O', 'centimetre of water', WATER / 100],
  ['mH2O', 'mH₂O', 'metre of water', WATER, 'metre of head'],
  ['inH2O', 'inH₂O', 'inch of water', WATER * INCH, 'inch of water (conventional), inWC'],
  ['kgf/cm2', 'kgf/cm²', 'kilogram-force per square centimetre', GRAVITY * 1e4, 'kg/cm2'],
  ['psf', 'psf', 'pound per square foot', POUND_FORCE / FOOT ** 2, 'lbf/ft2'],
  ['ksi', 'ksi', 'kip per square inch', (1000 * POUND_FORCE) / INCH ** 2],
] as const satisfies Row[];

export const energy = [
  ['J', 'J', 'joule', 1],
  ['kJ', 'kJ', 'kilojoule', 1e3],
  ['MJ', 'MJ', 'megajoule', 1e6],
  ['GJ', 'GJ', 'gigajoule', 1e9],
  ['Wh', 'Wh', 'watt-hour', HOUR],
  ['kWh', 'kWh', 'kilowatt-hour', 1e3 * HOUR],
  ['MWh', 'MWh', 'megawatt-hour', 1e6 * HOUR],
  ['cal', 'cal', 'calorie (thermochemical)', CALORIE, 'calorie'],
  // On food, "calorie" means a thousand of them, so the bare word has both readings.
  ['kcal', 'kcal', 'kilocalorie', 1e3 * CALORIE, 'kilocalorie (thermochemical), food calorie, calorie, =Cal'],
  ['BTU', 'BTU', 'British thermal unit', BTU, 'British thermal unit (IT), BTU (IT)'],
  ['thm-us', 'US thm', 'US therm', 105480400],
  ['thm-uk', 'UK thm', 'UK therm', 105505585.257348],
  ['ftlbf', 'ft·lbf', 'foot-pound', POUND_FORCE * FOOT],
  ['eV', 'eV', 'electronvolt', 1.602176634e-19],
] as const satisfies Row[];

export const power = [
  ['W', 'W', 'watt', 1, 'J/s, joule per second'],
  ['kW', 'kW', 'kilowatt', 1e3],
  ['MW', 'MW', 'megawatt', 1e6],
  ['GW', 'GW', 'gigawatt', 1e9],
  ['mW', 'mW', 'milliwatt', 1e-3],
  ['hp', 'hp', 'imperial horsepower', 550 * POUND_FORCE * FOOT, 'bhp, mechanical horsepower'],
  ['PS', 'PS', 'metric horsepower', 75 * GRAVITY, 'cv'],
  // Radiators and air conditioners are sold by the "BTU", with the hour left out.
  ['BTU/h', 'BTU/h', 'BTU per hour', BTU / HOUR, 'BTU (IT) per hour, BTUh, BTU'],
  ['kcal/h', 'kcal/h', 'kilocalorie per hour', (1e3 * CALORIE) / HOUR],
  ['TR', 'TR', 'ton of refrigeration', (12000 * BTU) / HOUR],
] as const satisfies Row[];

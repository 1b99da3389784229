import type { Row } from './row';
import { DAY, FOOT, GRAVITY, HOUR, INCH, LITRE, MILE, UK_GALLON, US_GALLON, YEAR } from './row';

export const time = [
  ['s', 's', 'second', 1],
  ['min', 'min', 'minute', 60, '=m'],
  ['h', 'h', 'hour', HOUR],
  ['d', 'd', 'day', DAY],
  ['wk', 'wk', 'week', 7 * DAY],
  ['fortnight', 'fortnight', 'fortnight', 14 * DAY],
  ['mo', 'mo', 'average month', YEAR / 12, 'month'],
  ['yr', 'yr', 'year (365.25 days)', YEAR, 'year, y, Julian year, Julian year (365.25 d)'],
  ['decade', 'decade', 'decade', 10 * YEAR],
  ['century', 'century', 'century', 100 * YEAR, 'centuries'],
  ['ms', 'ms', 'millisecond', 1e-3, 'msec'],
  ['us', 'µs', 'microsecond', 1e-6],
  ['ns', 'ns', 'nanosecond', 1e-9],
] as const satisfies Row[];

export const speed = [
  ['km/h', 'km/h', 'kilometre per hour', 1e3 / HOUR, 'kph, kmh, kmph'],
  ['mph', 'mph', 'mile per hour', MILE / HOUR],
  ['m/s', 'm/s', 'metre per second', 1, '=mps'],
  ['ft/s', 'ft/s', 'foot per second', FOOT, 'fps'],
  ['kn', 'kn', 'knot', 1852 / HOUR, 'kt'],
  ['mm/s', 'mm/s', 'millimetre per second', 1e-3],
  ['cm/s', 'cm/s', 'centimetre per second', 0.01],
  ['km/s', 'km/s', 'kilometre per second', 1e3],
  ['m/min', 'm/min', 'metre per minute', 1 / 60],
  ['in/s', 'in/s', 'inch per second', INCH, 'ips'],
  ['ft/min', 'ft/min', 'foot per minute', FOOT / 60, 'fpm'],
] as const satisfies Row[];

export const acceleration = [
  ['m/s2', 'm/s²', 'metre per second squared', 1, 'm/s/s'],
  ['ft/s2', 'ft/s²', 'foot per second squared', FOOT, 'ft/s/s'],
  ['g0', 'g₀', 'standard gravity', GRAVITY, '=g, =G, g-force, standard gravities'],
  ['km/h/s', 'km/h/s', 'kilometre per hour per second', 1e3 / HOUR],
  ['mph/s', 'mph/s', 'mile per hour per second', MILE / HOUR],
] as const satisfies Row[];

export const frequency = [
  ['Hz', 'Hz', 'hertz', 1],
  ['kHz', 'kHz', 'kilohertz', 1e3],
  ['MHz', 'MHz', 'megahertz', 1e6],
  ['GHz', 'GHz', 'gigahertz', 1e9],
  ['rpm', 'rpm', 'revolution per minute', 1 / 60],
  ['bpm', 'bpm', 'beat per minute', 1 / 60],
] as const satisfies Row[];

export const flow = [
  ['L/s', 'L/s', 'litre per second', LITRE],
  ['L/min', 'L/min', 'litre per minute', LITRE / 60, 'lpm'],
  ['L/h', 'L/h', 'litre per hour', LITRE / HOUR, 'lph'],
  ['mL/min', 'mL/min', 'millilitre per minute', 1e-6 / 60],
  ['m3/s', 'm³/s', 'cubic metre per second', 1, 'cumec'],
  ['m3/h', 'm³/h', 'cubic metre per hour', 1 / HOUR],
  ['gpm-us', 'US gal/min', 'US gallon per minute', US_GALLON / 60, 'US gpm'],
  ['gph-us', 'US gal/h', 'US gallon per hour', US_GALLON / HOUR, 'US gph'],
  ['gpm-uk', 'UK gal/min', 'imperial gallon per minute', UK_GALLON / 60, 'UK gpm'],
  ['gph-uk', 'UK gal/h', 'imperial gallon per hour', UK_GALLON / HOUR, 'UK gph'],
  ['ft3/s', 'ft³/s', 'cubic foot per second', FOOT ** 3, '=cfs, =CFS'],
  ['ft3/min', 'ft³/min', 'cubic foot per minute', FOOT ** 3 / 60, 'cfm'],
] as const satisfies Row[];

export const fuelEconomy = [
  ['L/100km', 'L/100 km', 'litre per 100 kilometres', { factor: 100, reciprocal: true }, 'L/100'],
  ['km/L', 'km/L', 'kilometre per litre', 1, 'kmpl, kpl'],
  ['mpg-us', 'mpg (US)', 'mile per US gallon', MILE / 1e6 / US_GALLON],
  ['mpg-uk', 'mpg (UK)', 'mile per imperial gallon', MILE / 1e6 / UK_GALLON],
  ['mi/L', 'mi/L', 'mile per litre', MILE / 1e3],
] as const satisfies Row[];

import type { Row } from './row';
import { FOOT } from './row';

export const dataSize = [
  ['B', 'B', 'byte', 1],
  ['kB', 'kB', 'kilobyte', 1e3, 'KB'],
  ['MB', 'MB', 'megabyte', 1e6, 'meg'],
  ['GB', 'GB', 'gigabyte', 1e9, 'gig'],
  ['TB', 'TB', 'terabyte', 1e12],
  ['PB', 'PB', 'petabyte', 1e15],
  ['KiB', 'KiB', 'kibibyte', 2 ** 10],
  ['MiB', 'MiB', 'mebibyte', 2 ** 20],
  ['GiB', 'GiB', 'gibibyte', 2 ** 30],
  ['TiB', 'TiB', 'tebibyte', 2 ** 40],
  ['bit', 'bit', 'bit', 1 / 8, 'b'],
  ['kbit', 'kbit', 'kilobit', 1e3 / 8, 'kb, Kb'],
  ['Mbit', 'Mbit', 'megabit', 1e6 / 8, 'Mb'],
  ['Gbit', 'Gbit', 'gigabit', 1e9 / 8, 'Gb'],
  ['Tbit', 'Tbit', 'terabit', 1e12 / 8, 'Tb'],
  ['Pbit', 'Pbit', 'petabit', 1e15 / 8, 'Pb'],
] as const satisfies Row[];

export const dataRate = [
  ['bit/s', 'bit/s', 'bit per second', 1, 'bps, b/s'],
  ['kbit/s', 'kbit/s', 'kilobit per second', 1e3, 'kbps, Kbps, kb/s, Kb/s'],
  ['Mbit/s', 'Mbit/s', 'megabit per second', 1e6, 'Mbps, mbps, Mb/s'],
  ['Gbit/s', 'Gbit/s', 'gigabit per second', 1e9, 'Gbps, gbps, Gb/s'],
  ['B/s', 'B/s', 'byte per second', 8, 'Bps'],
  ['kB/s', 'kB/s', 'kilobyte per second', 8e3, 'kBps, KBps, KB/s'],
  ['MB/s', 'MB/s', 'megabyte per second', 8e6, 'MBps'],
  ['GB/s', 'GB/s', 'gigabyte per second', 8e9, 'GBps'],
  ['KiB/s', 'KiB/s', 'kibibyte per second', 8 * 2 ** 10],
  ['MiB/s', 'MiB/s', 'mebibyte per second', 8 * 2 ** 20],
] as const satisfies Row[];

export const illuminance = [
  ['lx', 'lx', 'lux', 1, 'lm/m2, lumen per square metre'],
  ['klx', 'klx', 'kilolux', 1e3],
  ['fc', 'fc', 'foot-candle', 1 / FOOT ** 2, 'lm/ft2, lumen per square foot'],
] as const satisfies Row[];

export const magneticField = [
  ['uT', 'µT', 'microtesla', 1e-6],
  ['mT', 'mT', 'millitesla', 1e-3],
  ['T', 'T', 'tesla', 1],
  ['nT', 'nT', 'nanotesla', 1e-9],
  ['G', 'G', 'gauss', 1e-4],
  ['mG', 'mG', 'milligauss', 1e-7],
] as const satisfies Row[];

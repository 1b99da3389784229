import type { ToolId } from '@/constants/catalogue';
import { calibratedDetail, type Reading } from '@/lib/records/entry';

import { STARTING_WORLD } from '../phone/world';

/** `share` runs from 0 to 1 and picks the value. */
type Sample = { toolId: ToolId; notes: string[]; read: (share: number) => Reading };

const between = (share: number, least: number, most: number, decimals = 0): number =>
  Number((least + share * (most - least)).toFixed(decimals));

const measured = (value: number, unit: string): Reading => ({
  headline: unit === '°' ? `${value.toFixed(1)}°` : `${value} ${unit}`,
  value,
  unit,
});

/** Within about 3 km of where the simulated phone starts. */
function point(share: number): Reading {
  const lat = between(share, STARTING_WORLD.lat - 0.02, STARTING_WORLD.lat + 0.02, 6);
  const lon = between((share * 7919) % 1, STARTING_WORLD.lon - 0.03, STARTING_WORLD.lon + 0.03, 6);
  const details = [{ label: 'Accuracy', value: `±${between(share, 3, 14)} m` }];
  return { headline: `${lat.toFixed(6)}, ${lon.toFixed(6)}`, lat, lon, details };
}

function paint(share: number): Reading {
  const area = between(share, 8, 60);
  const litres = area / 5;
  return {
    ...measured(litres, 'L'),
    details: [{ label: 'Wall area', value: `${area} m²` }],
    purchases: [{ item: 'Paint', pack: '2.5 L tin', count: Math.ceil(litres / 2.5) }],
  };
}

function conversion(share: number): Reading {
  const inches = between(share, 2, 96);
  return { ...measured((inches * 254) / 100, 'cm'), details: [{ label: 'From', value: `${inches} in` }] };
}

function label(share: number): Reading {
  const headline = `Serial number ${between(share, 10_000_000, 99_999_999)}`;
  return { headline, text: `${headline}\nSupply 230 V 50 Hz` };
}

export const SAMPLES: Sample[] = [
  {
    toolId: 'bubble-level',
    notes: ['Kitchen shelf', 'Fence post by the gate', ''],
    read: (share) => ({
      ...measured(between(share, -3, 3, 1), '°'),
      details: [calibratedDetail(share > 0.4)],
    }),
  },
  { toolId: 'gps', notes: ['Parked here', 'Stopcock cover', 'Start of the footpath', ''], read: point },
  {
    toolId: 'ruler',
    notes: ['Hinge screw', '', 'Drawer handle centres'],
    read: (share) => measured(between(share, 1, 11, 2), 'cm'),
  },
  { toolId: 'materials', notes: ['Spare room, two coats', 'Hall and landing'], read: paint },
  {
    toolId: 'sound-meter',
    notes: ['', 'Extractor fan', 'Washing machine on spin'],
    read: (share) => measured(between(share, 38, 82), 'dB'),
  },
  { toolId: 'text-reader', notes: ['Boiler plate', 'Back of the oven'], read: label },
  { toolId: 'converter', notes: ['Worktop offcut', ''], read: conversion },
  {
    toolId: 'light-meter',
    notes: ['Desk at noon', 'Greenhouse bench', ''],
    read: (share) => measured(between(share, 80, 2400), 'lx'),
  },
  {
    toolId: 'protractor',
    notes: ['Skirting corner', 'Stair rail'],
    read: (share) => measured(between(share, 35, 140, 1), '°'),
  },
  {
    toolId: 'magnetic-meter',
    notes: ['', 'Screw behind the plaster'],
    read: (share) => measured(between(share, 46, 180, 1), 'µT'),
  },
  {
    toolId: 'altimeter',
    notes: ['Top of the hill', ''],
    read: (share) => measured(between(share, 20, 480), 'm'),
  },
];

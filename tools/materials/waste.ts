import { assumption, OPTIONAL } from '@/lib/calculators/fields';

export const WASTE = assumption('Waste', { ...OPTIONAL, percent: true, max: 100, usual: 10 });

export const withWaste = (amount: number, percent: number): number => amount * (1 + percent / 100);

import type { MetronomeSettings } from '@/lib/records/time';

export type Stress = 'strong' | 'medium' | 'weak';
export type Metre = Pick<MetronomeSettings, 'beatsPerBar' | 'accent'>;

export const SIGNATURES = ['2/4', '3/4', '4/4', '5/4', '6/8', '7/8', '9/8', '12/8'].map((label) => ({
  label,
  value: parseInt(label, 10),
}));

/** `beat` counts from 0. Compound time (6/8, 9/8 and 12/8) goes in groups of three. */
export function stressOf(beat: number, { beatsPerBar, accent }: Metre): Stress {
  if (!accent) return 'weak';
  if (beat === 0) return 'strong';
  return beatsPerBar % 3 === 0 && beat % 3 === 0 ? 'medium' : 'weak';
}

import { useId, type ReactNode } from 'react';

import { formatFixed } from '@/lib/numbers/format';

import type { World } from '../../phone/world';
import { usePhone, usePhoneState } from '../usePhone';

type Props = {
  label: string;
  field: keyof World;
  /** With its leading space, if it takes one. */
  unit: string;
  min: number;
  max: number;
  decimals?: number;
  /** For a quantity that spans several powers of ten. */
  isLogarithmic?: boolean;
};

export function WorldSlider({ label, field, unit, min, max, decimals = 0, isLogarithmic }: Props): ReactNode {
  const id = useId();
  const { setWorld } = usePhone();
  const value = usePhoneState((state) => state.world[field]);
  const shown = formatFixed(value, decimals, '.') + unit;
  const toPosition = (amount: number): number => (isLogarithmic ? Math.log10(amount) : amount);
  const toAmount = (position: number): number =>
    isLogarithmic ? Number((10 ** position).toPrecision(2)) : position;
  return (
    <div className="slider">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        type="range"
        min={toPosition(min)}
        max={toPosition(max)}
        step={isLogarithmic ? 0.1 : 1 / 10 ** decimals}
        value={toPosition(value)}
        aria-valuetext={shown}
        onChange={({ target }) => setWorld({ [field]: toAmount(target.valueAsNumber) })}
      />
      <span aria-hidden>{shown}</span>
    </div>
  );
}

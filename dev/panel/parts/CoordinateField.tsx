import { useId, useState, type ReactNode } from 'react';

import { formatRounded } from '@/lib/numbers/format';

import { usePhone, usePhoneState } from '../usePhone';

type Props = { label: string; field: 'lat' | 'lon'; limit: number };

export function CoordinateField({ label, field, limit }: Props): ReactNode {
  const id = useId();
  const { setWorld } = usePhone();
  const value = usePhoneState((state) => state.world[field]);
  // Travelling changes the value every second, which must not overwrite what is being typed.
  const [typed, setTyped] = useState<string | null>(null);
  const isValid = (text: string): boolean => text !== '' && Math.abs(Number(text)) <= limit;
  const isWrong = typed !== null && !isValid(typed);
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input
        id={id}
        type="number"
        step="any"
        value={typed ?? formatRounded(value, 5, '.')}
        aria-invalid={isWrong}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (isValid(target.value)) setWorld({ [field]: target.valueAsNumber });
        }}
      />
      {isWrong && <p role="alert">{`Enter −${limit} to ${limit}`}</p>}
    </div>
  );
}

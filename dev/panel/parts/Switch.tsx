import type { ReactNode } from 'react';

type Props = { label: string; hint?: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Switch({ label, hint, isOn, onChange }: Props): ReactNode {
  return (
    <label className="switch">
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
      <span>
        {label[0].toUpperCase() + label.slice(1)} {hint && <span className="hint">{hint}</span>}
      </span>
    </label>
  );
}

import type { ReactNode } from 'react';

type Props<Value> = {
  label: string;
  /** By the name on each chip. */
  options: Record<string, Value>;
  isChosen: (value: Value) => boolean;
  onChoose: (value: Value) => void;
};

export function Chips<Value>({ label, options, isChosen, onChoose }: Props<Value>): ReactNode {
  return (
    <div className="chips" role="group" aria-label={label}>
      {Object.entries(options).map(([name, value]) => (
        <button key={name} aria-pressed={isChosen(value)} onClick={() => onChoose(value)}>
          {name}
        </button>
      ))}
    </div>
  );
}

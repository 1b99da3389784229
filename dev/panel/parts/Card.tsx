import { useId, type ReactNode, type Ref } from 'react';

type Props = { title: string; hint?: string; ref?: Ref<HTMLElement>; children: ReactNode };

export function Card({ title, hint, ref, children }: Props): ReactNode {
  const id = useId();
  return (
    <section className="card" ref={ref} aria-labelledby={id} tabIndex={-1}>
      <h2 id={id} className="eyebrow">
        {title}
      </h2>
      {hint && <p className="hint">{hint}</p>}
      {children}
    </section>
  );
}

import type { ReactNode } from 'react';

import { Card } from '../parts/Card';
import { Chips } from '../parts/Chips';
import { usePhone, usePhoneState } from '../usePhone';

const SIZES = { '100%': 1, '130%': 1.3, '160%': 1.6, '200%': 2 };

export function TextSizeCard({ onRestart }: { onRestart: () => void }): ReactNode {
  const { store } = usePhone();
  const chosen = usePhoneState((state) => state.fontScale);

  const choose = (fontScale: number): void => {
    store.setState({ fontScale });
    onRestart();
  };

  return (
    <Card title="Text size" hint="A change restarts the app.">
      <Chips label="Text sizes" options={SIZES} isChosen={(size) => size === chosen} onChoose={choose} />
    </Card>
  );
}

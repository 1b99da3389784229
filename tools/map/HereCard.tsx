import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { formatDecimal } from '@/lib/geo/place';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

export function HereCard({
  signal,
  hasPoints,
}: {
  signal: Watchable<Signal>;
  hasPoints: boolean;
}): ReactNode {
  const { tw } = useLook();
  const here = useStore(signal, ({ fix }) => fix && formatDecimal(fix));
  return (
    <Card style={tw('gap-0 pb-3 pt-1')}>
      <Readout value={here}>
        <Text kind="title" tone={here ? 'ink' : 'quiet'} centred tabular>
          {here ?? 'No position yet'}
        </Text>
      </Readout>
      <Text kind="small" centred>
        {hasPoints ? 'Tap a point for its distance and bearing' : 'Add a point to find your way back to it'}
      </Text>
    </Card>
  );
}

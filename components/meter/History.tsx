import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Stats } from '@/components/ui/Stats';
import { useLook } from '@/context/look';
import { useNumbers } from '@/hooks/useNumbers';
import { statisticsOf } from '@/lib/meter/display';
import type { MeterProps } from '@/lib/meter/meter';
import { detailsFrom } from '@/lib/records/entry';

import { Trace } from './Trace';

function Statistics({ meter, display }: MeterProps): ReactNode {
  const { mark } = useNumbers();
  const statistics = useStore(
    meter.live,
    useShallow((log) => statisticsOf(log, display, mark)),
  );
  return <Stats stats={detailsFrom(statistics)} />;
}

/** The lower half of every meter: its trace, its statistics, and `children` as a row of controls. */
export function History({ children, ...props }: MeterProps & { children: ReactNode }): ReactNode {
  const { tw } = useLook();
  return (
    <>
      <View testID="history" style={tw('gap-2')}>
        <Trace {...props} />
        <Statistics {...props} />
      </View>
      <View style={tw('flex-row flex-wrap gap-2')}>{children}</View>
    </>
  );
}

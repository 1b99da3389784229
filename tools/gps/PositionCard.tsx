import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { GradientCard } from '@/components/ui/GradientCard';
import { Icon } from '@/components/ui/Icon';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useSetting } from '@/context/records';
import { formatAccuracy, formatLength } from '@/lib/geo/lengths';
import { formatDecimal } from '@/lib/geo/place';
import { formatAge, type Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import { formatCourse } from './reading';

export function PositionCard({ signal }: { signal: Watchable<Signal> }): ReactNode {
  const { tw } = useLook();
  const [system] = useSetting('unitSystem');
  const { fix, staleMs } = useStore(signal);
  const decimal = fix && formatDecimal(fix);
  const stats = [
    { label: 'Accuracy', value: fix ? formatAccuracy(fix.accuracyM, system) : '–' },
    { label: 'Altitude', value: fix ? formatLength(fix.altitudeM, system) : '–' },
    staleMs === null
      ? { label: 'Course', value: fix ? formatCourse(fix) : '–' }
      : { label: 'Age', value: formatAge(staleMs) },
  ];
  return (
    <GradientCard eyebrow="Latitude, longitude">
      <View style={tw('justify-center')}>
        {fix && (
          <View style={tw('absolute right-0')}>
            <Icon name="copy-outline" tone="white" />
          </View>
        )}
        <Readout value={decimal}>
          <Text kind="value" tone="white" tabular maxFontSizeMultiplier={1.1}>
            {decimal?.replace(' ', '\n') ?? 'No position\nyet'}
          </Text>
        </Readout>
      </View>
      <Stats stats={stats} onGradient />
    </GradientCard>
  );
}

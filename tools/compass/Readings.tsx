import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { Icon } from '@/components/ui/Icon';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { cardinalOf, formatBearing } from '@/lib/bearing';

import type { MagneticReading } from './heading/tracker';
import { useShownHeading, type CompassState } from './useCompass';

type Props = { compass: CompassState };

export const POINTERS = { top: 'Top edge', camera: 'Rear camera' };
const DISTURBED = 'Field disturbed. Move away from metal';

export const formatStrength = (microteslas: number): string => `${Math.round(microteslas)} µT`;

function statusOf(reading: MagneticReading | null): string {
  if (!reading) return 'Waiting for the sensor';
  if (reading.isDisturbed) return DISTURBED;
  return reading.heading === null
    ? 'The field here gives no direction'
    : `Pointing with the ${POINTERS[reading.pointer].toLowerCase()}`;
}

function Status({ compass }: Props): ReactNode {
  const { tw } = useLook();
  const status = useStore(compass.live, statusOf);
  const warns = status === DISTURBED;
  return (
    <View
      aria-live="polite"
      style={tw(
        'max-w-full flex-row items-center gap-1.5 self-center rounded-2xl border px-3 py-1',
        warns ? 'border-warning/40 bg-card' : 'border-transparent',
      )}
    >
      {warns && <Icon name="warning" size={15} tone="warning" />}
      <Text kind="small" tone={warns ? 'warning' : 'quiet'} centred={!warns} style={tw('shrink')}>
        {status}
      </Text>
    </View>
  );
}

function Heading({ compass }: Props): ReactNode {
  const heading = useShownHeading(compass);
  return heading === null ? (
    <Readout value={null} />
  ) : (
    <Readout value={`${heading}°`} unit={cardinalOf(heading)} />
  );
}

export function HeadingReadout({ compass }: Props): ReactNode {
  return (
    <View>
      <Text testID="north" kind="label" tone="accentInk" centred>
        {compass.north.name}
      </Text>
      <Heading compass={compass} />
      <Status compass={compass} />
    </View>
  );
}

export function Figures({ compass }: Props): ReactNode {
  const { live, north, locked } = compass;
  const strength = useStore(live, (reading) => (reading ? formatStrength(reading.strength) : '–'));
  const ahead = useStore(live, () => locked ?? compass.heading());
  return (
    <Stats
      stats={[
        { label: 'Way back', value: ahead === null ? '–' : formatBearing(ahead + 180) },
        { label: 'Field', value: strength },
        { label: 'Declination', value: north.declinationText ?? 'Not set' },
      ]}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Readout } from '@/components/tool/Readout';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useSetting } from '@/context/records';
import { useNumbers } from '@/hooks/useNumbers';
import { formatBearing } from '@/lib/bearing';
import { formatDistance } from '@/lib/geo/lengths';
import { formatDecimal } from '@/lib/geo/place';
import { routeBetween } from '@/lib/geo/route';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import type { SavedPoint } from './points';

/** Any closer, and the bearing is only the receiver's wander. */
const ARRIVED_M = 3;

type Props = { point: SavedPoint; signal: Watchable<Signal> };

function WayThere({ point, signal }: Props): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const [system] = useSetting('unitSystem');
  const { fix, status } = useStore(signal);
  if (!fix)
    return (
      <Text kind="small" style={tw('py-1')}>
        Distance and bearing need your position
      </Text>
    );
  const { distanceM, bearingDeg } = routeBetween(fix, point);
  const hasArrived = status === 'good' && distanceM < ARRIVED_M;
  return (
    <View style={tw('flex-row flex-wrap items-center justify-between gap-x-3 pr-3')}>
      <Readout value={formatDistance(distanceM, system, mark)} kind="value" />
      <View style={tw('flex-row items-center gap-1.5')}>
        <View style={{ transform: [{ rotate: `${hasArrived ? 0 : Math.round(bearingDeg)}deg` }] }}>
          <Icon name={hasArrived ? 'checkmark-circle' : 'arrow-up-circle'} size={26} tone="accent" />
        </View>
        <Text testID="bearing" kind="heading" tabular>
          {hasArrived ? 'You are here' : `${formatBearing(bearingDeg)} true`}
        </Text>
      </View>
    </View>
  );
}

export function PointCard({ point, signal, onClose }: Props & { onClose: () => void }): ReactNode {
  const { tw } = useLook();
  return (
    <Card style={tw('gap-0 py-2 pr-1')}>
      <View style={tw('flex-row items-center')}>
        <View style={tw('flex-1')}>
          <Text kind="heading" numberOfLines={2}>
            {point.note || 'Saved point'}
          </Text>
          <Text kind="caption">{formatDecimal(point)}</Text>
        </View>
        <IconButton
          label="Open in notebook"
          icon="create-outline"
          fill="plain"
          onPress={() => router.navigate(`/notebook/${point.id}`)}
        />
        <IconButton label="Deselect point" icon="close" fill="plain" tone="secondary" onPress={onClose} />
      </View>
      <WayThere point={point} signal={signal} />
    </Card>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useLook } from '@/context/look';

import { NorthSheet } from './NorthSheet';
import { useHasHeading, type CompassState } from './useCompass';

export function Controls({ compass }: { compass: CompassState }): ReactNode {
  const { tw } = useLook();
  const { north, locked, toggleLock } = compass;
  const hasHeading = useHasHeading(compass);
  const [choosesNorth, setChoosesNorth] = useState(false);
  const isLocked = locked !== null;
  return (
    <>
      <View style={tw('flex-row flex-wrap gap-2')}>
        <Button
          label="North"
          icon="options-outline"
          accessibilityHint="Chooses magnetic or true north"
          fill="outline"
          size="small"
          style={tw('grow rounded-3xl')}
          onPress={() => setChoosesNorth(true)}
        />
        <Button
          label={isLocked ? `Unlock ${locked}°` : 'Lock bearing'}
          icon={isLocked ? 'lock-open-outline' : 'lock-closed-outline'}
          fill={isLocked ? 'soft' : 'solid'}
          size="big"
          disabled={!isLocked && !hasHeading}
          style={tw('min-w-52 grow')}
          onPress={toggleLock}
        />
      </View>
      {choosesNorth && <NorthSheet north={north} onClose={() => setChoosesNorth(false)} />}
    </>
  );
}

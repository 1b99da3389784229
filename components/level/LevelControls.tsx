import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Toggle } from '@/components/ui/Button';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useLook } from '@/context/look';

import type { Level } from './useLevel';

/** `children` fill the Options sheet. */
export function LevelControls({ level, children }: { level: Level; children: ReactNode }): ReactNode {
  const { tw } = useLook();
  const [showsOptions, setShowsOptions] = useState(false);
  const { isHeld, setHeld, isZeroed, setZeroed } = level;
  return (
    <>
      <View style={tw('flex-row flex-wrap gap-2')}>
        <Toggle
          label="Zero here"
          icon="contract-outline"
          isOn={isZeroed}
          onChange={setZeroed}
          disabled={isHeld}
          style={tw('grow')}
        />
        <Button
          label="Options"
          icon="options-outline"
          fill="outline"
          size="small"
          style={tw('grow')}
          onPress={() => setShowsOptions(true)}
        />
      </View>
      <Button
        label={isHeld ? 'Release' : 'Hold'}
        icon={isHeld ? 'play' : 'pause'}
        fill={isHeld ? 'soft' : 'solid'}
        size="big"
        onPress={() => setHeld(!isHeld)}
      />
      {showsOptions && (
        <Sheet title="Options" onClose={() => setShowsOptions(false)}>
          {children}
          <RowGroup>
            <SwitchRow
              icon="volume-medium-outline"
              title="Beeps"
              hint="They quicken as you get close"
              isOn={level.beeps}
              onChange={level.setBeeps}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

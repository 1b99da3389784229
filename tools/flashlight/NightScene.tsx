import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import type { TextKind } from '@/constants/typography';
import { useLook } from '@/context/look';
import type { Size } from '@/lib/drawing';

import { Beam } from './Beam';
import { Status } from './Status';
import type { FlashlightControl } from './useFlashlight';

function statusKindFor(sceneHeight: number): TextKind {
  if (sceneHeight >= 280) return 'display';
  return sceneHeight >= 180 ? 'value' : 'figure';
}

/** The picture is a second switch, for a thumb that misses the button. Screen readers need only the one. */
export function NightScene({ control, ...size }: Size & { control: FlashlightControl }): ReactNode {
  const { tw } = useLook();
  const { lamp, isOn, level, toggle } = control;
  const shines = useStore(lamp, ({ isReady }) => isReady && isOn);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={toggle} style={tw('overflow-hidden rounded-3xl')}>
      <Beam width={size.width} height={size.height} strength={shines ? level.value / level.max : 0} />
      <View style={tw('absolute inset-0 rounded-3xl border border-outline')}>
        <View style={tw('h-[46%] items-center justify-center pt-2')}>
          <Status control={control} kind={statusKindFor(size.height)} />
        </View>
      </View>
    </Pressable>
  );
}

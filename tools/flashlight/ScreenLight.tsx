import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SCREEN_LIGHTS, type ScreenColour } from '@/constants/colours/torch';
import { useLook } from '@/context/look';
import { useKeepAwake } from '@/hooks/useKeepAwake';

/** A button that fills the screen with one steady colour. */
export function ScreenLight({ colour }: { colour: ScreenColour }): ReactNode {
  const { tw } = useLook();
  const { bottom } = useSafeAreaInsets();
  const [isLit, setLit] = useState(false);
  const label = `${colour} screen`;
  const fill = { backgroundColor: SCREEN_LIGHTS[colour] };
  useKeepAwake(isLit);

  function light(): void {
    Keyboard.dismiss();
    setLit(true);
  }

  return (
    <View style={tw('max-w-32 flex-1')}>
      <Tappable label={label} onPress={light} style={tw('items-center gap-1.5')}>
        <View style={tw('h-14 w-14 items-center justify-center rounded-full border border-outline bg-bar')}>
          <View style={[tw('h-7 w-[18px] rounded-[5px] border-2 border-quiet'), fill]} />
        </View>
        <Text kind="badge" centred>
          {label}
        </Text>
      </Tappable>
      {isLit && (
        <Overlay label={`${label} light`} motion="fade" onClose={() => setLit(false)}>
          {(close) => (
            <View
              testID="screen-light"
              style={[tw('flex-1 items-center justify-end gap-4 px-6'), fill, { paddingBottom: bottom + 48 }]}
            >
              <StatusBar hidden />
              <Text kind="small" tone="black" centred>
                Your phone’s brightness sets how strong this is
              </Text>
              <IconButton
                round
                label="Close"
                icon="close"
                fill="plain"
                tone="black"
                style={tw('h-18 w-18 border-2 border-black')}
                onPress={() => close()}
              />
            </View>
          )}
        </Overlay>
      )}
    </View>
  );
}

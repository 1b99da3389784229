import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Handle } from '@/components/drag/Handle';
import { useMovable } from '@/components/drag/useMovable';
import { useLook } from '@/context/look';

const unmoved = (): object => ({});

/** Starts the gesture and animation libraries, which do much of their setting up when a view first mounts. */
export function UnseenHandle(): ReactNode {
  const { tw } = useLook();
  const nothing = useMovable({});
  return (
    <View style={tw('pointer-events-none absolute h-0 w-0 overflow-hidden')}>
      <Handle by={nothing} poseOf={unmoved} dragged={unmoved} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Thumbnail } from '@/components/picture/Thumbnail';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useRecords } from '@/context/records';
import { usePush } from '@/hooks/usePush';

const GRID_LINES = [
  'inset-y-0 left-1/3 w-[3px] border-l border-r',
  'inset-y-0 right-1/3 w-[3px] border-l border-r',
  'inset-x-0 top-1/3 h-[3px] border-b border-t',
  'inset-x-0 bottom-1/3 h-[3px] border-b border-t',
];

/** White lines with dark edges, which show on any picture. */
export function Grid(): ReactNode {
  const { tw } = useLook();
  return (
    <View testID="grid" style={tw('pointer-events-none absolute inset-0 opacity-50')}>
      {GRID_LINES.map((line) => (
        <View key={line} style={tw('absolute border-black/70 bg-white', line)} />
      ))}
    </View>
  );
}

export function SecondsLeft({ children }: { children: number }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('pointer-events-none absolute inset-0 items-center justify-center')}>
      <View
        style={tw('h-36 w-36 items-center justify-center rounded-full border-4 border-accent bg-black/70')}
      >
        <Text role="timer" aria-live="assertive" kind="giant" tone="white" tabular>
          {children}
        </Text>
      </View>
    </View>
  );
}

export function LastSnapshot(): ReactNode {
  const { tw } = useLook();
  const push = usePush();
  const entry = useStore(useRecords().notebook, ({ entries }) =>
    entries.find(({ toolId }) => toolId === 'inspection-camera'),
  );
  if (!entry) return null;
  return (
    <Tappable
      label="Open the last picture"
      style={tw('absolute bottom-2 left-2 rounded-2xl border-2 border-white bg-black')}
      onPress={() => push(`/notebook/${entry.id}`)}
    >
      <Thumbnail path={entry.imageUri} size={44} />
    </Tappable>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Nudger } from '@/components/drag/Nudger';
import type { Movable } from '@/components/drag/useMovable';
import { SectionLabel } from '@/components/ui/Text';
import { useLook } from '@/context/look';

import { MARKER_NAMES, nudgeMarker, type Markers, type Rule } from './markers';

export function MarkerNudgers({ rule, markers }: { rule: Rule; markers: Movable<Markers> }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('gap-2')}>
      <SectionLabel>Fine adjust</SectionLabel>
      {MARKER_NAMES.map((name) => {
        const letter = name.toUpperCase();
        return (
          <Nudger
            key={name}
            by={markers}
            nudged={nudgeMarker(name, rule)}
            letter={letter}
            less={{ label: `Move ${letter} up`, icon: 'chevron-up' }}
            more={{ label: `Move ${letter} down`, icon: 'chevron-down' }}
          />
        );
      })}
    </View>
  );
}

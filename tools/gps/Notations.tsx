import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Rows';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useLook } from '@/context/look';
import { useCopy } from '@/hooks/useCopy';
import { useFontScale } from '@/hooks/useFontScale';
import { gridReferencesOf } from '@/lib/geo/grid';
import { formatDms } from '@/lib/geo/place';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

type RowProps = { name: string; text: string | null | undefined; otherwise: string };

function Notation({ name, text, otherwise }: RowProps): ReactNode {
  const { tw } = useLook();
  const copy = useCopy();
  const nameWidth = 44 * useFontScale();
  return (
    <Tappable
      label={`${name} ${text ?? otherwise}`}
      accessibilityHint="Copies the coordinates"
      style={tw('flex-row items-center gap-2 px-3 py-2')}
      onPress={() => text && copy(text)}
    >
      <Text kind="label" style={{ minWidth: nameWidth }}>
        {name}
      </Text>
      <Text
        testID={name.toLowerCase()}
        kind="strong"
        tone={text ? 'ink' : 'quiet'}
        tabular
        style={tw('flex-1')}
      >
        {text ?? otherwise}
      </Text>
      {text ? <Icon name="copy-outline" size={17} tone="quiet" /> : null}
    </Tappable>
  );
}

/** The same position in the other ways that people write one. */
export function Notations({ signal }: { signal: Watchable<Signal> }): ReactNode {
  const fix = useStore(signal, (now) => now.fix);
  const grid = fix && gridReferencesOf(fix);
  const otherwise = fix ? 'Not available this near a pole' : '–';
  return (
    <RowGroup>
      <Notation name="DMS" text={fix && formatDms(fix)} otherwise={otherwise} />
      <Notation name="UTM" text={grid?.utm} otherwise={otherwise} />
      <Notation name="MGRS" text={grid?.mgrs} otherwise={otherwise} />
    </RowGroup>
  );
}

import { useMemo, useState, type ReactNode } from 'react';

import { ActionRow, RowGroup } from '@/components/ui/Rows';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/context/records';
import { useNumbers } from '@/hooks/useNumbers';
import { cardinalOf } from '@/lib/bearing';
import { formatDay } from '@/lib/dates';
import { foldedWords, foldText } from '@/lib/fold';
import { formatDistance } from '@/lib/geo/lengths';
import { formatDecimal } from '@/lib/geo/place';
import { routeBetween } from '@/lib/geo/route';
import type { Signal } from '@/lib/geo/signal';
import type { Watchable } from '@/lib/watchable';

import type { SavedPoint } from './points';

const MOST_LISTED = 30;

type Props = {
  points: readonly SavedPoint[];
  signal: Watchable<Signal>;
  onChoose: (id: string) => void;
  onClose: () => void;
};

const titleOf = (point: SavedPoint): string => point.note || formatDecimal(point);

export function PointsSheet({ points, signal, onChoose, onClose }: Props): ReactNode {
  const { mark } = useNumbers();
  const [system] = useSetting('unitSystem');
  const [here] = useState(() => signal.getState().fix);
  const [query, setQuery] = useState('');
  const words = foldedWords(query);
  const isSearching = words.length > 0;
  const titles = useMemo(() => (isSearching ? points.map(titleOf).map(foldText) : []), [isSearching, points]);
  const found = points.filter((_, index) => words.every((word) => titles[index].includes(word)));

  function hintFor(point: SavedPoint): string {
    const day = formatDay(new Date(point.createdAt));
    if (!here) return day;
    const { distanceM, bearingDeg } = routeBetween(here, point);
    return `${formatDistance(distanceM, system, mark)} ${cardinalOf(bearingDeg)} · ${day}`;
  }

  return (
    <Sheet
      title="Points"
      onClose={onClose}
      pinned={<SearchField label="Search points" value={query} onChangeText={setQuery} />}
    >
      {(close) => (
        <>
          {found.length === 0 ? (
            <Text centred>No point matches that. Try another word from its note.</Text>
          ) : (
            <RowGroup>
              {found.slice(0, MOST_LISTED).map((point) => (
                <ActionRow
                  key={point.id}
                  icon="location-outline"
                  title={titleOf(point)}
                  hint={hintFor(point)}
                  onPress={() => close(() => onChoose(point.id))}
                />
              ))}
            </RowGroup>
          )}
          {found.length > MOST_LISTED && (
            <Text
              kind="small"
              centred
            >{`The newest ${MOST_LISTED} of ${found.length}. Search to find the others.`}</Text>
          )}
        </>
      )}
    </Sheet>
  );
}

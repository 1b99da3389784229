import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { ActionRow, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { SectionLabel } from '@/components/ui/Text';
import { toolById } from '@/constants/catalogue';
import { useRecords } from '@/context/records';
import { useNumbers } from '@/hooks/useNumbers';
import { savedLengths, type SavedLength } from '@/lib/calculators/saved-lengths';
import type { Input } from '@/lib/calculators/work';
import { formatDay } from '@/lib/dates';
import { unitById } from '@/lib/units';

const MOST_LISTED = 50;
const TITLE = 'Insert a saved length';

type Props = { inputs: Input[]; onPick: (key: string, text: string) => void };

function LengthSheet({
  inputs,
  lengths,
  onPick,
  onClose,
}: Props & { lengths: SavedLength[]; onClose: () => void }): ReactNode {
  const [target, setTarget] = useState((inputs.find(({ text }) => text === '') ?? inputs[0]).key);
  return (
    <Sheet title={TITLE} onClose={onClose}>
      {(close) => (
        <>
          <SectionLabel>Put it in</SectionLabel>
          <Chips
            wrap
            label="Field to fill"
            options={inputs.map(({ key, label }) => ({ value: key, label }))}
            value={target}
            onChange={setTarget}
          />
          <SectionLabel>Latest in the notebook</SectionLabel>
          <RowGroup>
            {lengths.map(({ key, entry, text }) => (
              <ActionRow
                key={key}
                icon={toolById(entry.toolId).icon}
                title={text}
                hint={`${entry.note || toolById(entry.toolId).name} · ${formatDay(new Date(entry.createdAt))}`}
                onPress={() => {
                  onPick(target, text);
                  close();
                }}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

/** Fills any length field from the notebook. It shows only if there is such a field and such an entry. */
export function SavedLengths({ inputs, onPick, isBrief }: Props & { isBrief: boolean }): ReactNode {
  const { mark } = useNumbers();
  const entries = useStore(useRecords().notebook, (notebook) => notebook.entries);
  const lengths = useMemo(() => savedLengths(entries, mark, MOST_LISTED), [entries, mark]);
  const [isOpen, setIsOpen] = useState(false);
  const targets = inputs.filter(({ unit }) => unit && unitById(unit).category.id === 'length');
  if (lengths.length === 0 || targets.length === 0) return null;
  return (
    <>
      <Button
        label={isBrief ? 'Insert' : TITLE}
        aria-label={TITLE}
        icon="book-outline"
        size="small"
        fill="soft"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LengthSheet inputs={targets} lengths={lengths} onPick={onPick} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

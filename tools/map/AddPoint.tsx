import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import type { Close } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { useLook } from '@/context/look';
import { useSaveReading } from '@/hooks/useSaveReading';
import { formatDecimal, formatDms, readingAt, type Place } from '@/lib/geo/place';
import type { Signal } from '@/lib/geo/signal';
import { detailsFrom, NOTE_LIMIT } from '@/lib/records/entry';
import type { Watchable } from '@/lib/watchable';

import { readPlace } from './read-place';

const BLANK = { text: '', note: '', isTried: false };

type Props = { signal: Watchable<Signal>; onAdded: (id: string) => void };

/** The draft lives outside the sheet, so that closing it loses nothing. */
export function AddPoint({ signal, onAdded }: Props): ReactNode {
  const { tw } = useLook();
  const saveReading = useSaveReading('map');
  const hasGoodFix = useStore(signal, ({ status }) => status === 'good');
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(BLANK);
  const place = readPlace(draft.text);
  const type = (text: string): void => setDraft({ ...draft, text, isTried: false });

  async function save(at: Place): Promise<void> {
    const details = detailsFrom({ DMS: formatDms(at) });
    const outcome = await saveReading({ ...readingAt(at), note: draft.note.trim(), details });
    if (outcome.kind === 'refused') return;
    setDraft(BLANK);
    onAdded(outcome.entry.id);
  }

  function submit(close: Close): void {
    if (typeof place === 'string') setDraft({ ...draft, isTried: true });
    else close(() => void save(place));
  }

  function fillInHere(): void {
    const { fix } = signal.getState();
    if (fix) type(formatDecimal(fix));
  }

  return (
    <>
      <Button label="Add point" icon="add" style={tw('grow')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Add a point" onClose={() => setIsOpen(false)}>
          {(close) => (
            <>
              <Field
                label="Coordinates"
                placeholder="51.5074, -0.1278"
                autoCapitalize="none"
                autoCorrect={false}
                hint={
                  typeof place === 'string'
                    ? 'Paste decimal, DMS, UTM, MGRS or a map link'
                    : `= ${formatDms(place)}`
                }
                problem={typeof place === 'string' && draft.isTried ? place : null}
                value={draft.text}
                onChangeText={type}
                onSubmitEditing={() => submit(close)}
              />
              {hasGoodFix && draft.text === '' && (
                <Button
                  label="Use my position"
                  icon="navigate-outline"
                  fill="soft"
                  size="small"
                  onPress={fillInHere}
                />
              )}
              <Field
                label="Note"
                placeholder="Car, tent, stopcock…"
                maxLength={NOTE_LIMIT}
                value={draft.note}
                onChangeText={(note) => setDraft({ ...draft, note })}
                onSubmitEditing={() => submit(close)}
              />
              <Button label="Save point" onPress={() => submit(close)} />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

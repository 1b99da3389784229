import { useCallback, useEffect, useState } from 'react';

import { useSetting } from '@/context/records';
import { useChoices } from '@/hooks/useChoices';
import { useLatest } from '@/hooks/useLatest';
import { useWhileActive } from '@/hooks/useWhileActive';
import type { CategoryId, UnitId } from '@/lib/units';

import { categoryOf, CHOICES, lastIn, readLink, swapped, withNewest, withUnit } from './memory';
import type { Link, Request, Side } from './memory';

const TYPING_PAUSE_MS = 300;

type Requesting = {
  request: Request;
  /** The request as of the last pause in typing, for work that should not hold up a key. */
  settled: Request;
  type: (text: string) => void;
  swap: () => void;
  chooseCategory: (category: CategoryId) => void;
  chooseUnit: (side: Side, unit: UnitId) => void;
};

export function useRequest(link: Link): Requesting {
  const [system] = useSetting('unitSystem');
  const [{ recent }, choose] = useChoices(CHOICES[system]);
  const [draft, setDraft] = useState(() => readLink(link, recent, system));
  const settled = recent[0] ?? lastIn('length', recent, system);
  const request = draft ?? settled;

  const keep = (next: Request): void => {
    choose({ recent: withNewest(draft ? withNewest(recent, draft) : recent, next) });
    // A key that has not been drawn yet may already have made a newer draft.
    setDraft((newest) => (newest === draft ? null : newest));
  };
  const requestIn = (category: CategoryId): Request => lastIn(category, [request, ...recent], system);

  const keepDraft = useLatest(() => {
    if (draft) keep(draft);
  });
  useEffect(() => {
    if (!draft) return undefined;
    const pause = setTimeout(keepDraft, TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [draft, keepDraft]);
  // A link is kept on arrival, and the last keys on leaving.
  useWhileActive(
    useCallback(() => {
      keepDraft();
      return keepDraft;
    }, [keepDraft]),
  );

  // These never change, so a key redraws only the field and the result.
  const type = useLatest((text: string) => setDraft({ ...request, text }));
  const swap = useLatest(() => keep(swapped(request)));
  const chooseCategory = useLatest((category: CategoryId) => keep(requestIn(category)));
  const chooseUnit = useLatest((side: Side, unit: UnitId) =>
    keep(withUnit(requestIn(categoryOf(unit)), side, unit)),
  );
  return { request, settled, type, swap, chooseCategory, chooseUnit };
}

import type { Stop } from '@/lib/device/stream';

import type { Pattern, Span } from './patterns';

/** With less than this much of a unit left, a span would be only a flicker against the next. */
const SHORTEST_SHOWING = 0.25;

type Cues = { startAt: number; onSpan: (span: Span) => void; onEnd: () => void };

/**
 * Times every edge from `startAt`, on `performance.now()`, so that lateness never adds up.
 * After a stall it goes straight to the span that is due, and skips those it missed.
 */
export function play({ unitMs, spans, repeats }: Pattern, { startAt, onSpan, onEnd }: Cues): Stop {
  let spansBegun = 0;
  let nextEdgeUnits = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function advance(): void {
    const elapsed = performance.now() - startAt;
    let due: Span | null = null;
    while (nextEdgeUnits * unitMs <= elapsed) {
      due = spans[repeats ? spansBegun % spans.length : spansBegun];
      if (!due) return onEnd();
      spansBegun += 1;
      nextEdgeUnits += due.units;
    }
    const leftMs = nextEdgeUnits * unitMs - elapsed;
    if (leftMs < Infinity) timer = setTimeout(advance, Math.ceil(leftMs));
    if (due && leftMs >= SHORTEST_SHOWING * unitMs) onSpan(due);
  }

  advance();
  return () => clearTimeout(timer);
}

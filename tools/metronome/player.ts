import type { Loop, Speaker } from '@/lib/device/speaker';
import type { Stop } from '@/lib/device/stream';
import type { Watchable } from '@/lib/watchable';

import { LEAD_IN_SEC, renderClicks, type Rhythm } from './clicks';

/** Each new sound is a temporary file on iOS, so a dragged slider has to rest first. */
const SETTLE_MS = 200;
/** Asking for the position blocks on Android. */
const ASK_EVERY_MS = 300;
const AWAIT_START_MS = 40;

/** Reports each beat of the bar as the audio reaches it. Being late here delays a dot, never a click. */
function followBeats(loop: Loop, { bpm, beatsPerBar }: Rhythm, onBeat: (beat: number) => void): Stop {
  const beatMs = 60_000 / bpm;
  let firstBeatAt: number | null = null;
  let askedAt = -Infinity;
  let lastBeat: number | null = null;
  let next = setTimeout(look, LEAD_IN_SEC * 1000);

  function look(): void {
    if (firstBeatAt === null || performance.now() - askedAt >= ASK_EVERY_MS) {
      const position = loop.positionSec();
      askedAt = performance.now();
      if (position !== null) firstBeatAt = askedAt - (position - LEAD_IN_SEC) * 1000;
    }
    if (firstBeatAt === null) {
      next = setTimeout(look, AWAIT_START_MS);
      return;
    }
    const beats = (performance.now() - firstBeatAt) / beatMs;
    const phase = beats - Math.floor(beats);
    const beat = Math.floor(beats) % beatsPerBar;
    next = setTimeout(look, Math.ceil((1 - phase) * beatMs));
    // A fresh position can fall just back into the beat before, which is no new beat.
    if (beat === lastBeat || phase > 0.5) return;
    lastBeat = beat;
    onBeat(beat);
  }

  return () => clearTimeout(next);
}

const SOUNDED = ['bpm', 'beatsPerBar', 'clicksPerBeat', 'accent'] as const;

type Listeners = { onBeat: (beat: number) => void; onHalt: () => void };

/** Plays until stopped, and begins a new bar whenever the rhythm changes. */
export function playRhythm(
  speaker: Speaker,
  settings: Watchable<Rhythm>,
  { onBeat, onHalt }: Listeners,
): Stop {
  let rhythm = settings.getState();
  const loop = speaker.loop(renderClicks(rhythm), onHalt);
  let stopFollowing = followBeats(loop, rhythm, onBeat);
  let settling: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = settings.subscribe((wanted) => {
    clearTimeout(settling);
    if (SOUNDED.every((field) => wanted[field] === rhythm[field])) return;
    settling = setTimeout(() => {
      rhythm = wanted;
      stopFollowing();
      loop.swap(renderClicks(rhythm));
      stopFollowing = followBeats(loop, rhythm, onBeat);
    }, SETTLE_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(settling);
    stopFollowing();
    loop.stop();
  };
}

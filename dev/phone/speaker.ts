import type { Loop, Sound, Speaker } from '@/lib/device/speaker';

import { watchForFault } from './hardware';
import type { PhoneStore } from './state';

/** `at` is when it started, from `performance.now()`. */
export type PlayedSound = { kind: 'cue' | 'loop'; at: number; seconds: number };

type RecordingSpeaker = Speaker & { played: () => PlayedSound[]; looping: () => PlayedSound[] };

/** Notes what is played, and passes it on to `output` where there is one. */
export function createRecordingSpeaker(store: PhoneStore, output?: Speaker): RecordingSpeaker {
  const played: PlayedSound[] = [];
  const looping = new Map<Loop, PlayedSound>();

  const note = (kind: PlayedSound['kind'], { samples, sampleRate }: Sound): PlayedSound => {
    const entry = { kind, at: performance.now(), seconds: samples.length / sampleRate };
    played.push(entry);
    return entry;
  };

  return {
    cue(sound) {
      const audible = output?.cue(sound);
      return {
        play() {
          note('cue', sound);
          audible?.play();
        },
        release: () => audible?.release(),
      };
    },
    loop(sound, onHalt) {
      const audible = output?.loop(sound);
      const unwatch = watchForFault(store, 'speaker', () => {
        loop.stop();
        onHalt?.();
      });
      const loop: Loop = {
        swap(next) {
          if (!looping.has(loop)) return;
          looping.set(loop, note('loop', next));
          audible?.swap(next);
        },
        positionSec() {
          const playing = looping.get(loop);
          if (!playing) return null;
          return audible?.positionSec() ?? ((performance.now() - playing.at) / 1000) % playing.seconds;
        },
        stop() {
          unwatch();
          if (looping.delete(loop)) audible?.stop();
        },
      };
      looping.set(loop, note('loop', sound));
      return loop;
    },
    played: () => [...played],
    looping: () => [...looping.values()],
  };
}

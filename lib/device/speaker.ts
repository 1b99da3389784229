import type { Stop } from './stream';

/** Mono audio, rendered in memory. */
export type Sound = { samples: Int16Array; sampleRate: number };

export type Cue = { play: () => void; release: Stop };

export type Loop = {
  /** Plays another sound in this one's place, from its beginning. */
  swap: (sound: Sound) => void;
  /** Seconds into the sound, or null until it is playing. It can block, so ask only a few times a second. */
  positionSec: () => number | null;
  stop: Stop;
};

/** Sounds with the silent switch on, and after the microphone has been used. */
export type Speaker = {
  /** Loads a short sound that can then be played at will. */
  cue: (sound: Sound) => Cue;
  /** Repeats a sound without gaps or JavaScript timers. `onHalt` runs if it fails or the phone stops it. */
  loop: (sound: Sound, onHalt?: () => void) => Loop;
};

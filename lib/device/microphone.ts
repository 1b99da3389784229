import type { Stream } from './stream';

/** About 100 ms of mono audio, full scale at ±1. It is never written to disk. */
export type AudioBlock = { samples: Float32Array; sampleRate: number };

export type Microphone = Stream<AudioBlock> & {
  /** It has given way to one of the app's own sounds, and will start again by itself. */
  isPaused: () => boolean;
};

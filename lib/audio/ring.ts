import type { Sound } from '@/lib/device/speaker';

import { toneOf } from './tone';

/** A rising chord, pitched where small speakers are loudest. */
const NOTES_HZ = [1319, 1661, 1976, 2637];
const NOTE_SEC = 0.15;
const REST_NOTES = 4;

/** One round of a timer's ring, with its pause, for looping. */
export function ringSound(): Sound {
  const notes = NOTES_HZ.map((hertz) => toneOf(hertz, NOTE_SEC));
  const noteLength = notes[0].samples.length;
  const samples = new Int16Array(noteLength * (notes.length + REST_NOTES));
  notes.forEach((note, index) => samples.set(note.samples, index * noteLength));
  return { samples, sampleRate: notes[0].sampleRate };
}

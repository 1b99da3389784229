import { fromByteArray } from 'base64-js';

import type { Sound } from '@/lib/device/speaker';

const HEADER_BYTES = 44;

/** 16-bit mono PCM. */
export function wavDataUri({ samples, sampleRate }: Sound): string {
  const file = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const header = new DataView(file.buffer);
  const tag = (offset: number, name: string): void => file.set(new TextEncoder().encode(name), offset);

  tag(0, 'RIFF');
  header.setUint32(4, file.length - 8, true);
  tag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // Length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channels
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * samples.BYTES_PER_ELEMENT, true);
  header.setUint16(32, samples.BYTES_PER_ELEMENT, true);
  header.setUint16(34, samples.BYTES_PER_ELEMENT * 8, true);
  tag(36, 'data');
  header.setUint32(40, samples.byteLength, true);
  // Phones are little-endian, like WAV, so the samples copy across in one step.
  new Int16Array(file.buffer, HEADER_BYTES).set(samples);

  return `data:audio/wav;base64,${fromByteArray(file)}`;
}

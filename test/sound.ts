import { EMPTY_LOG, record } from '../lib/meter/log';
import { createListener } from '../tools/sound-meter/listener';

/** A sine wave whose RMS is `dbfs`, in the microphone's blocks of 100 ms. */
export function toneBlocks({ dbfs = -30, hz = 1000, seconds = 1, sampleRate = 48_000 }) {
  const peak = Math.SQRT2 * 10 ** (dbfs / 20);
  const length = sampleRate / 10;
  return Array.from({ length: Math.round(seconds * 10) }, (_, block) => ({
    samples: new Float32Array(length).map(
      (_, index) => peak * Math.sin((2 * Math.PI * hz * (block * length + index)) / sampleRate),
    ),
    sampleRate,
  }));
}

/** The sound meter's log after one run of the microphone. */
export function logOf(blocks: ReturnType<typeof toneBlocks>, isWeighted: boolean, from = EMPTY_LOG) {
  const listen = createListener(isWeighted);
  return blocks.reduce((log, block) => {
    const heard = listen(block);
    return heard.kind === 'sound' ? record(log, heard.energy, heard.seconds) : log;
  }, from);
}

import type { Sound, Speaker } from '@/lib/device/speaker';

type Playing = { source: AudioBufferSourceNode; startedAt: number; seconds: number };

let shared: AudioContext | undefined;

/** Made on first use, since a browser keeps it silent until the page has been touched. */
export function audioContext(): AudioContext {
  shared ??= new AudioContext();
  if (shared.state === 'suspended') void shared.resume();
  return shared;
}

function toBuffer({ samples, sampleRate }: Sound): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate });
  const channel = buffer.getChannelData(0);
  for (let index = 0; index < samples.length; index++) channel[index] = samples[index] / 32768;
  return buffer;
}

function play(buffer: AudioBuffer, loop: boolean): Playing {
  const context = audioContext();
  const source = new AudioBufferSourceNode(context, { buffer, loop });
  source.connect(context.destination);
  source.start();
  return { source, startedAt: context.currentTime, seconds: buffer.duration };
}

export const speaker: Speaker = {
  cue(sound) {
    const buffer = toBuffer(sound);
    let playing: Playing | undefined;
    return {
      play() {
        playing?.source.stop();
        playing = play(buffer, false);
      },
      release: () => playing?.source.stop(),
    };
  },
  loop(sound) {
    let playing = play(toBuffer(sound), true);
    return {
      swap(next) {
        playing.source.stop();
        playing = play(toBuffer(next), true);
      },
      positionSec() {
        const { state, currentTime } = playing.source.context;
        return state === 'running' ? (currentTime - playing.startedAt) % playing.seconds : null;
      },
      stop: () => playing.source.stop(),
    };
  },
};

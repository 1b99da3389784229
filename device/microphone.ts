import type { AudioBlock, Microphone } from '@/lib/device/microphone';

import { claimMicrophone, isMicrophonePaused } from './audio-session';
import { load } from './libraries';
import { createStream, shareStream } from './streams';

const STALL_MS = 2000;

const blocks = shareStream(
  createStream<AudioBlock>(({ emit, fail }) => {
    const { AudioStream } = load.audio().AudioModule;
    const stream = new AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
    let isStalled = false;
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
      isStalled = false;
      emit({ samples: new Float32Array(data), sampleRate });
    });
    const claim = claimMicrophone({ stream, fail });

    // After a call or a voice assistant, the stream says that it is running but delivers nothing.
    const watchdog = setInterval(() => {
      if (isStalled) claim.restart();
      isStalled = !isStalled && stream.isStreaming;
    }, STALL_MS);

    return () => {
      clearInterval(watchdog);
      subscription.remove();
      claim.release();
    };
  }),
);

export const microphone: Microphone = { ...blocks, isPaused: isMicrophonePaused };

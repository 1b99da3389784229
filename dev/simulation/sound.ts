import { clamp } from '@/lib/clamp';

import { openComputerMedia } from '../browser/media';
import { audioContext } from '../browser/speaker';
import { every, noise, type Source } from './source';

const SAMPLE_RATE = 48_000;
const BLOCK_MS = 100;
const FULL_SCALE_DB = 94;
/** Around 1 kHz, where weighting changes little. Each fits a block exactly, so blocks join without a click. */
const TONES_HZ = [630, 800, 1000, 1250, 1600];

/** One block with an RMS of 1. */
const renderHum = (): Float32Array =>
  Float32Array.from({ length: (SAMPLE_RATE * BLOCK_MS) / 1000 }, (_, index) => {
    const sum = TONES_HZ.reduce((total, hz) => total + Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE), 0);
    return sum * Math.sqrt(2 / TONES_HZ.length);
  });

export const simulatedSound: Source = ({ store, emit }) => {
  const hum = renderHum();
  return every(BLOCK_MS, () => {
    const gain = 10 ** ((store.getState().world.soundDb + noise(0.8) - FULL_SCALE_DB) / 20);
    const samples = new Float32Array(hum.length);
    for (let index = 0; index < hum.length; index++) samples[index] = clamp(hum[index] * gain, -1, 1);
    emit('microphone', { samples, sampleRate: SAMPLE_RATE });
  });
};

export const computerSound: Source = ({ store, emit }) => {
  const audio = { autoGainControl: false, echoCancellation: false, noiseSuppression: false };
  return openComputerMedia(store, { audio }, (stream) => {
    const context = audioContext();
    const input = context.createMediaStreamSource(stream);
    const analyser = new AnalyserNode(context, { fftSize: 4096 });
    input.connect(analyser);
    const stop = every((1000 * analyser.fftSize) / context.sampleRate, () => {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      emit('microphone', { samples, sampleRate: context.sampleRate });
    });
    return () => {
      stop();
      input.disconnect();
    };
  });
};

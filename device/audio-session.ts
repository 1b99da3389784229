import type { AudioStream, InterruptionMode } from 'expo-audio';

import type { Stop } from '@/lib/device/stream';

import { load } from './libraries';
import { isIos } from './platform';
import { bestEffort, createQueue } from './tasks';

// On iOS the microphone makes the app's one audio session record-only, which would silence a timer's ring.
// So there it gives way for as long as anything sounds, and then starts again. Android runs both at once.

type Recording = { stream: AudioStream; fail: (error: unknown) => void };

const inTurn = createQueue();
const sounds = new Set<symbol>();
let recording: Recording | null = null;
let mode: 'unset' | 'record' | 'play' = 'unset';

/** A timer should ring even if the phone will not change mode. */
const setMode = (interruptionMode: InterruptionMode): Promise<void> =>
  bestEffort(() => load.audio().setAudioModeAsync({ playsInSilentMode: true, interruptionMode }));

async function prepareToPlay(): Promise<void> {
  if (mode === 'play') return;
  if (mode === 'record') {
    recording?.stream.stop();
    // Only this setting ends the quiet measurement mode. The session is inactive now, so it interrupts nothing.
    await setMode('doNotMix');
  }
  // The user's music plays on under beeps and clicks.
  await setMode('mixWithOthers');
  mode = 'play';
}

export const isMicrophonePaused = (): boolean => isIos && sounds.size > 0;

async function recordIfFree(): Promise<void> {
  if (!recording || recording.stream.isStreaming || isMicrophonePaused()) return;
  if (isIos) mode = 'record';
  await recording.stream.start().catch(recording.fail);
}

/** Play once `ready` resolves, and release when the sound is over. */
export function claimSpeaker(): { ready: Promise<void>; release: Stop } {
  const sound = Symbol();
  sounds.add(sound);
  return {
    ready: inTurn(prepareToPlay),
    release() {
      sounds.delete(sound);
      void inTurn(recordIfFree);
    },
  };
}

/** Runs the stream whenever it can, and frees it on release. There is one at a time. */
export function claimMicrophone({ stream, fail }: Recording): { restart: () => void; release: Stop } {
  void inTurn(() => {
    recording = { stream, fail };
    return recordIfFree();
  });
  return {
    restart() {
      inTurn(() => {
        stream.stop();
        return recordIfFree();
      }).catch(fail);
    },
    release() {
      // Stopping does nothing to a stream that is still starting, so it waits its turn.
      void inTurn(async () => {
        recording = null;
        await bestEffort(() => stream.stop());
        stream.release();
      });
    },
  };
}

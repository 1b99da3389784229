import type { AudioPlayer, AudioStatus } from 'expo-audio';

import { wavDataUri } from '@/lib/audio/wav';
import type { Cue, Loop, Sound, Speaker } from '@/lib/device/speaker';

import { claimSpeaker } from './audio-session';
import { foreground } from './foreground';
import { load } from './libraries';
import { bestEffort } from './tasks';

/** Time allowed for a player to get going, after starting or changing its sound. */
const START_UP_MS = 500;

// Left to itself, iOS ends the session just after each sound, even if the microphone has taken it by then.
const createPlayer = (sound: Sound): AudioPlayer =>
  load.audio().createAudioPlayer({ uri: wavDataUri(sound) }, { keepAudioSessionActive: true });

function dispose(player: AudioPlayer): void {
  player.pause();
  // Android resumes any player that is still registered when the app returns.
  player.remove();
  player.release();
}

function cue(sound: Sound): Cue {
  const player = createPlayer(sound);
  const lengthMs = (sound.samples.length / sound.sampleRate) * 1000;
  let isReleased = false;

  async function play(): Promise<void> {
    if (isReleased) return;
    const claim = claimSpeaker();
    try {
      await claim.ready;
      if (!isReleased && player.currentTime > 0) await player.seekTo(0, 0, 0);
      if (!isReleased) player.play();
    } finally {
      setTimeout(claim.release, lengthMs + START_UP_MS);
    }
  }

  return {
    play: () => void bestEffort(play),
    release() {
      if (!isReleased) dispose(player);
      isReleased = true;
    },
  };
}

const isIdle = ({ playing, isBuffering }: AudioStatus): boolean => !playing && !isBuffering;

function loop(sound: Sound, onHalt?: () => void): Loop {
  const player = createPlayer(sound);
  player.loop = true;
  const claim = claimSpeaker();
  let state: 'waiting' | 'started' | 'stopped' = 'waiting';
  let idleCheck: ReturnType<typeof setTimeout> | undefined;

  const statuses = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return halt();
    if (state !== 'started' || !isIdle(status)) return;
    // A swap also pauses for a moment. Only a pause that lasts is the phone's doing.
    clearTimeout(idleCheck);
    idleCheck = setTimeout(() => isIdle(player.currentStatus) && halt(), START_UP_MS);
  });
  // The phone pauses players in the background, and would start them again unasked.
  const stopWatching = foreground.listen((isInFront) => isInFront || halt());

  function stop(): void {
    if (state === 'stopped') return;
    state = 'stopped';
    clearTimeout(idleCheck);
    statuses.remove();
    stopWatching();
    dispose(player);
    claim.release();
  }

  function halt(): void {
    if (state === 'stopped') return;
    stop();
    onHalt?.();
  }

  async function play(replacement?: Sound): Promise<void> {
    await claim.ready;
    if (state === 'stopped') return;
    if (replacement) player.replace({ uri: wavDataUri(replacement) });
    player.play();
    state = 'started';
  }

  play().catch(halt);
  return {
    swap(replacement) {
      if (state === 'started') state = 'waiting';
      play(replacement).catch(halt);
    },
    positionSec() {
      if (state !== 'started') return null;
      const { playing, isBuffering, currentTime } = player.currentStatus;
      return playing && !isBuffering ? currentTime : null;
    },
    stop,
  };
}

export const speaker: Speaker = { cue, loop };

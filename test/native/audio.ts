import { fakeModule, onIos, resolving } from './modules';

const { SharedObject } = jest.requireMock('expo-modules-core');

/** The one audio session of an iOS app, changed as expo-audio's Swift changes it. Android has none. */
export const session = { category: 'soloAmbient', mode: 'default', mixes: false };
export const streams: AudioStream[] = [];
export const players: AudioPlayer[] = [];

class AudioStream extends SharedObject {
  isStreaming = false;
  isReleased = false;
  constructor() {
    super();
    streams.push(this);
  }
  async start() {
    await new Promise((resolve) => setTimeout(resolve, 100));
    if (onIos) Object.assign(session, { category: 'record', mode: 'measurement' });
    this.isStreaming = true;
  }
  stop() {
    // On iOS this deactivates the session, and with it any sound.
    if (onIos && this.isStreaming) players.forEach((player) => (player.playing = false));
    this.isStreaming = false;
  }
  release() {
    this.isReleased = true;
  }
}

class AudioPlayer extends SharedObject {
  playing = false;
  currentTime = 0;
  isReleased = false;
  constructor(source: object) {
    super();
    this.source = source;
    players.push(this);
  }
  get currentStatus() {
    return { playing: this.playing, isBuffering: false, currentTime: this.currentTime, error: null };
  }
  play() {
    this.playing = true;
  }
  pause() {
    this.playing = false;
    this.emit('playbackStatusUpdate', this.currentStatus);
  }
  replace(source: object) {
    this.pause();
    this.source = source;
    this.currentTime = 0;
  }
  async seekTo(seconds: number) {
    this.currentTime = seconds;
  }
  remove() {}
  release() {
    this.isReleased = true;
  }
}

export const audio = fakeModule('ExpoAudio', {
  AudioStream,
  AudioPlayer,
  AudioRecorder: class {},
  getRecordingPermissionsAsync: resolving({ status: 'granted' }),
  requestRecordingPermissionsAsync: resolving({ status: 'granted' }),
  async setAudioModeAsync({ playsInSilentMode, interruptionMode }: Record<string, unknown>) {
    session.category = playsInSilentMode ? 'playback' : 'ambient';
    session.mixes = interruptionMode === 'mixWithOthers';
    if (interruptionMode === 'doNotMix') session.mode = 'default';
  },
});

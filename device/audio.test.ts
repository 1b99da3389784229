import { wavDataUri } from '@/lib/audio/wav';
import { native, onIos, setAppState } from '@/test/native';
import { players, session, streams } from '@/test/native/audio';

import { microphone } from './microphone';
import { speaker } from './speaker';

const BEEP = { samples: Int16Array.of(1, 2, 3), sampleRate: 8000 };
const CLICK = { samples: Int16Array.of(9), sampleRate: 8000 };
const AUDIBLE_OVER_MUSIC = { category: 'playback', mode: 'default', mixes: true };

jest.useFakeTimers();
const settle = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);

afterEach(async () => {
  setAppState('active');
  await settle();
  const leftOver = [...streams.splice(0), ...players.splice(0)].filter(
    (item) => !item.isReleased || item.isStreaming || item.playing,
  );
  expect(leftOver).toEqual([]);
});

describe('microphone', () => {
  test('listeners share one stream, at the rate that the phone chose', async () => {
    const onBlock = jest.fn();
    const stops = [microphone.listen(onBlock), microphone.listen(onBlock)];
    await settle();
    const samples = Float32Array.of(0.5, -1);
    streams[0].emit('audioStreamBuffer', { data: samples.buffer, sampleRate: 44100, channels: 1 });
    stops.forEach((stop) => stop());
    expect(streams).toHaveLength(1);
    expect(onBlock.mock.calls).toEqual(Array(2).fill([{ samples, sampleRate: 44100 }]));
  });

  test('is released when stopped while still starting', async () => {
    const stop = microphone.listen(jest.fn());
    await settle(50);
    stop();
    await settle();
    expect(streams[0]).toMatchObject({ isStreaming: false, isReleased: true });
  });

  test('reports a microphone that another app holds', async () => {
    const [error, onFault] = [new Error('Failed to start the audio stream.'), jest.fn()];
    jest.spyOn(native.audio.AudioStream.prototype, 'start').mockRejectedValueOnce(error);
    const stop = microphone.listen(jest.fn(), onFault);
    await settle(10_000);
    stop();
    expect(onFault.mock.calls).toEqual([[error]]);
  });

  test('starts again when its buffers dry up, and only then', async () => {
    const stop = microphone.listen(jest.fn());
    const stopped = jest.spyOn(streams[0], 'stop');
    for (let second = 0; second < 10; second++) {
      await settle();
      streams[0].emit('audioStreamBuffer', { data: new ArrayBuffer(4), sampleRate: 48000 });
    }
    expect(stopped).not.toHaveBeenCalled();
    await settle(5000);
    expect(stopped).toHaveBeenCalledTimes(1);
    expect(streams[0].isStreaming).toBe(true);
    stop();
  });
});

describe('speaker', () => {
  test('a ring is heard while the microphone is in use, which then carries on', async () => {
    const stop = microphone.listen(jest.fn());
    await settle();
    const ring = speaker.loop(BEEP);
    await settle(5000);
    expect(session).toEqual(AUDIBLE_OVER_MUSIC);
    expect(players[0]).toMatchObject({ playing: true, loop: true });
    expect(streams[0].isStreaming).toBe(!onIos);
    ring.stop();
    await settle();
    expect(streams[0].isStreaming).toBe(true);
    stop();
  });

  test('a sound that starts just as the microphone stops is not cut off', async () => {
    const stop = microphone.listen(jest.fn());
    await settle();
    const clicks = speaker.loop(CLICK);
    stop();
    await settle();
    expect(session).toEqual(AUDIBLE_OVER_MUSIC);
    expect(players[0].playing).toBe(true);
    clicks.stop();
  });

  test('a cue plays from its start each time, and never once released', async () => {
    const cue = speaker.cue(BEEP);
    players[0].currentTime = 0.2;
    cue.play();
    await settle();
    expect(session).toEqual(AUDIBLE_OVER_MUSIC);
    expect(players[0]).toMatchObject({ playing: true, currentTime: 0, source: { uri: wavDataUri(BEEP) } });
    cue.play();
    cue.release();
  });

  test('a swap reuses the player and is no halt', async () => {
    const onHalt = jest.fn();
    const loop = speaker.loop(BEEP, onHalt);
    expect(loop.positionSec()).toBeNull();
    await settle();
    loop.swap(CLICK);
    await settle();
    players[0].emit('playbackStatusUpdate', { playing: false, isBuffering: false });
    players[0].currentTime = 0.4;
    await settle();
    expect(loop.positionSec()).toBe(0.4);
    expect(players.map(({ source }) => source.uri)).toEqual([wavDataUri(CLICK)]);
    loop.stop();
    await settle();
    expect(onHalt).not.toHaveBeenCalled();
  });

  test.each([
    ['a call pauses it', () => players[0].pause()],
    ['it fails', () => players[0].emit('playbackStatusUpdate', { error: 'Source error' })],
    ['the app leaves the front', () => setAppState('background')],
  ])('a loop halts once when %s', async (_, interrupt) => {
    const onHalt = jest.fn();
    const loop = speaker.loop(BEEP, onHalt);
    await settle();
    interrupt();
    await settle();
    expect(onHalt).toHaveBeenCalledTimes(1);
    expect(loop.positionSec()).toBeNull();
  });
});

import { act, render, screen } from '@testing-library/react-native';

import { native, onIos, setAppState } from '@/test/native';
import { cachedPicture } from '@/test/native/files';

import { CameraView } from 'expo-camera';

import { cameraTorch } from './camera-torch';
import { CameraFeed } from './CameraFeed';

const { takePicture, getAvailableLenses, pausePreview } = native.cameraView;
const [onReady, onFault] = [jest.fn(), jest.fn()];
const feed = (props = {}) => (
  <CameraFeed
    facing="back"
    zoom={0}
    torch={false}
    exposure={0}
    onReady={onReady}
    onFault={onFault}
    {...props}
  />
);
const view = () => screen.getByTestId('native-camera', { includeHiddenElements: true }).props;
const becomeReady = () => act(async () => view().onCameraReady());

async function startSession() {
  render(feed());
  await becomeReady();
  return onReady.mock.lastCall[0];
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe('camera', () => {
  test('each camera lights the torch only once it runs, and front captures are mirrored', async () => {
    render(feed({ torch: true }));
    expect(view()).toMatchObject({ enableTorch: false, mirror: false });
    await becomeReady();
    expect(view().enableTorch).toBe(true);
    screen.rerender(feed({ torch: true, facing: 'front' }));
    expect(view()).toMatchObject({ enableTorch: false, mirror: true });
  });

  test('a missing camera is a fault', async () => {
    render(feed());
    if (onIos) {
      getAvailableLenses.mockResolvedValueOnce([]);
      await becomeReady();
    } else view().onMountError({ nativeEvent: { message: 'Camera could not be started' } });
    expect(onFault).toHaveBeenCalledTimes(1);
    expect(onReady).not.toHaveBeenCalled();
  });

  test('a camera that never starts is a fault, but one that has started never times out', async () => {
    await startSession();
    jest.advanceTimersByTime(60_000);
    expect(onFault).not.toHaveBeenCalled();
    screen.rerender(feed({ facing: 'front' }));
    jest.advanceTimersByTime(60_000);
    expect(onFault).toHaveBeenCalledTimes(1);
  });

  test.each([
    [1, [1, 1, 1]],
    [9, [1, 3, 9]],
    [121, [1, 11, 121]],
  ])('a camera that allows %d× zooms through %j', async (maxZoom, expected) => {
    native.cameraView.getLimits.mockResolvedValueOnce({ maxZoom, minExposure: 0, maxExposure: 0 });
    expect((await startSession()).maxZoom).toBe(expected[2]);
    const magnifications = [0, 0.5, 1].map((zoom) => {
      screen.rerender(feed({ zoom }));
      return onIos ? maxZoom ** view().zoom : Math.max(1, view().zoom * maxZoom);
    });
    expect(magnifications).toEqual(expected.map((times) => expect.closeTo(times)));
  });

  test('captures turn with gravity only when asked to', () => {
    render(feed());
    expect(view().responsiveOrientationWhenOrientationLocked).toBeFalsy();
    screen.rerender(feed({ upright: true }));
    expect(view().responsiveOrientationWhenOrientationLocked).toBe(true);
  });

  test('reports its limits, and passes zoom and exposure on', async () => {
    expect(await startSession()).toMatchObject({ maxZoom: 16, exposureRange: { min: -2, max: 2 } });
    screen.rerender(feed({ zoom: 0.5, exposure: -1.5 }));
    expect(view()).toMatchObject({ zoom: onIos ? 0.5 : 4 / 16, exposure: -1.5 });
  });

  test('offers no exposure where the camera has no range', async () => {
    native.cameraView.getLimits.mockResolvedValueOnce({ maxZoom: 4, minExposure: 0, maxExposure: 0 });
    expect(await startSession()).toMatchObject({ maxZoom: 4, exposureRange: null });
  });

  test.each([
    ['the native code', native.cameraView, 'getLimits'],
    ['the JavaScript', CameraView.prototype, 'getLimitsAsync'],
  ])('works when %s lacks our patch', async (_, owner, name) => {
    const patched = owner[name];
    owner[name] = undefined;
    const session = await startSession().finally(() => (owner[name] = patched));
    expect(session).toMatchObject({ maxZoom: null, exposureRange: null });
  });

  test('a capture that hangs rejects, lets the next one go, and has its late file deleted', async () => {
    const session = await startSession();
    const late = cachedPicture('Camera');
    takePicture.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 30_000, { uri: late.uri })));
    const captures = Promise.allSettled([session.capture(), session.capture()]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(takePicture).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await captures).toMatchObject([{ status: 'rejected' }, { value: { width: 3, height: 4 } }]);
    expect(takePicture.mock.lastCall[0].exif).toBe(false);
    expect(late.exists).toBe(false);
  });

  test('a capture after closing rejects', async () => {
    const session = await startSession();
    screen.unmount();
    await expect(session.capture()).rejects.toThrow('closed');
  });

  test.each([
    [
      { FNumber: 1.8, ExposureTime: 0.02, ISOSpeedRatings: onIos ? [200] : 200 },
      { fNumber: 1.8, seconds: 0.02, iso: 200 },
    ],
    [{ FNumber: 1.8, ExposureTime: 0.02 }, null],
    [{ FNumber: 0, ExposureTime: 0.02, ISOSpeedRatings: 200 }, null],
    [undefined, null],
  ])('meters %j silently and leaves no file', async (exif, exposure) => {
    const session = await startSession();
    const frame = cachedPicture('Camera');
    takePicture.mockResolvedValueOnce({ uri: frame.uri, exif });
    expect(await session.meter()).toEqual(exposure);
    expect(takePicture.mock.lastCall[0]).toMatchObject({ exif: true, shutterSound: false });
    expect(frame.exists).toBe(false);
  });
});

describe('torch', () => {
  beforeEach(async () => {
    render(<cameraTorch.Host onReady={onReady} onFault={onFault} />);
    await becomeReady();
    await act(() => cameraTorch.set(1));
  });

  test('switches on and off, but only while its host is mounted', async () => {
    expect(onReady).toHaveBeenCalledTimes(1);
    expect(view().enableTorch).toBe(true);
    await act(cameraTorch.off);
    expect(view().enableTorch).toBe(false);
    screen.unmount();
    await expect(cameraTorch.set(1)).rejects.toThrow('Host');
    await expect(cameraTorch.off()).resolves.toBeUndefined();
  });

  test('goes out in the background, ignores a late flash, and stays out on return', async () => {
    await act(async () => {
      setAppState('background');
      expect(pausePreview).toHaveBeenCalledTimes(onIos ? 0 : 1);
      await cameraTorch.set(1);
    });
    act(() => setAppState('active'));
    expect(view().enableTorch).toBe(false);
  });
});

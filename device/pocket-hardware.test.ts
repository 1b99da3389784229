import { readFileSync } from 'node:fs';

import { native, onIos } from '@/test/native';
import { cachedPicture } from '@/test/native/files';
import { pocketHardware } from '@/test/native/pocket-hardware';

import { phone } from '.';

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('the fake has exactly the functions that the native source defines', () => {
  const source = onIos
    ? 'ios/PocketHardwareModule.swift'
    : 'android/src/main/java/app/pocketwright/hardware/PocketHardwareModule.kt';
  const defined = readFileSync(`modules/pocket-hardware/${source}`, 'utf8').matchAll(/Function\("(\w+)"\)/g);
  const faked = Object.keys(pocketHardware).filter((name) => jest.isMockFunction(pocketHardware[name]));
  expect([...defined].map(([, name]) => name)).toEqual(faked);
});

test('the torch needs no camera view, and its first call asks for the chosen level', async () => {
  const { torch } = phone;
  expect([torch.Host, torch.isIntensitySupported(), torch.maxLevel()]).toEqual([null, true, onIos ? 10 : 45]);
  await torch.set(1);
  await torch.off();
  expect(pocketHardware.setTorch.mock.calls).toEqual([[1], [0]]);
});

test('a torch with one level has no intensity', () => {
  pocketHardware.torchLevels.mockReturnValueOnce(1);
  expect(phone.torch.isIntensitySupported()).toBe(false);
});

if (onIos) {
  test('a 476 ppi iPhone is 57.6 mm wide, with or without Display Zoom', () => {
    for (const pointsAcross of [375, 320]) {
      pocketHardware.screen.mockReturnValueOnce({ pixelsPerPoint: 1080 / pointsAcross });
      const { pointsPerInch, isExact } = phone.screenDensity();
      expect([(25.4 * pointsAcross) / pointsPerInch, isExact]).toEqual([expect.closeTo(57.63), true]);
    }
  });

  test('a missing torch or camera is noticed', async () => {
    pocketHardware.torchLevels.mockReturnValueOnce(0);
    pocketHardware.hasCamera.mockImplementation((facing) => facing === 'back');
    const hardware = await phone.findHardware();
    expect(['torch', 'camera', 'front-camera'].filter((kind) => hardware.has(kind))).toEqual(['camera']);
  });

  test('the folder of a kept picture is excluded from backup', async () => {
    const uri = await phone.images.locate(await phone.images.write(cachedPicture('Camera').uri));
    const [folder] = pocketHardware.excludeFromBackup.mock.lastCall;
    expect([folder, uri.startsWith(folder)]).toEqual([expect.stringContaining('pictures'), true]);
  });
} else {
  test('100 mm is 2012.9 pixels at density 560 and a true 511.277 ppi', () => {
    const { pointsPerInch, isExact } = phone.screenDensity();
    expect([(100 / 25.4) * pointsPerInch * 3.5, isExact]).toEqual([expect.closeTo(2012.9, 1), true]);
  });

  test.each([0, 160, 1200])('a reported %d ppi at density 440 is not believed', (pixelsPerInch) => {
    pocketHardware.screen.mockReturnValueOnce({ pixelsPerInch, pixelsPerPoint: 2.75 });
    expect(phone.screenDensity()).toEqual({ pointsPerInch: 160, isExact: false });
  });

  // Android's sensor axes stay with the natural orientation. At ROTATION_90 its right edge is the app's top.
  describe.each([
    [1, { x: 0.8, y: -0.1 }, 240],
    [2, { x: -0.1, y: -0.8 }, 250],
    [3, { x: -0.8, y: 0.1 }, 240],
    [0, { x: 0.1, y: 0.8 }, 250],
  ])('a tablet whose display has made %i quarter turns', (rotation, raw, pixelsPerInch) => {
    beforeEach(() => pocketHardware.displayRotation.mockReturnValue(rotation));

    test.each(['accelerometer', 'gyroscope', 'magnetometer'])('has its %s turned to match', (sensor) => {
      const onSample = jest.fn();
      const stop = phone[sensor].listen(onSample);
      jest.advanceTimersByTime(500);
      for (const timestamp of [1, 1.02])
        native[sensor].emit(`${sensor}DidUpdate`, { ...raw, z: 0.59, timestamp });
      stop();
      expect(onSample).toHaveBeenLastCalledWith({ x: 0.1, y: 0.8, z: 0.59, t: 1.02 });
      expect(pocketHardware.displayRotation).toHaveBeenCalledTimes(1);
    });

    test('gives the ruler the density along its own length', () => {
      pocketHardware.screen.mockReturnValueOnce({
        pixelsPerInch: 250,
        pixelsPerInchAcross: 240,
        pixelsPerPoint: 2,
      });
      expect(phone.screenDensity()).toEqual({ pointsPerInch: pixelsPerInch / 2, isExact: true });
    });
  });
}

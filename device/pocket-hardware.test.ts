import { readFileSync } from 'node:fs';

import { onIos } from '@/test/native';
import { cachedPicture } from '@/test/native/files';
import { pocketHardware } from '@/test/native/pocket-hardware';

import { phone } from '.';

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
}

// Import this too for a build that has our own module. Without it, tests see a build that left it out.
import { fakeModule, onIos, resolving } from './modules';

export const pocketHardware = fakeModule('PocketHardware', {
  torchLevels: jest.fn(() => (onIos ? 10 : 45)),
  setTorch: resolving(),
  screen: jest.fn(() =>
    onIos
      ? { pixelsPerPoint: 2.88 }
      : { pixelsPerInch: 511.277, pixelsPerInchAcross: 515.154, pixelsPerPoint: 3.5 },
  ),
  ...(onIos
    ? { hasCamera: jest.fn(() => true), excludeFromBackup: jest.fn() }
    : { displayRotation: jest.fn(() => 0) }),
});

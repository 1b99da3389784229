import 'react-native-gesture-handler/jestSetup';

import { act, renderRouter } from 'expo-router/testing-library';

import { DeviceContext } from '@/context/device';

// The router's testing library swaps Reanimated for a mock that lacks what the sortable grid needs.
jest.doMock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));

/** Lets promises settle and fake time pass. */
export const settle = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Launches the whole app on a device. */
export async function launchApp(device, initialUrl = '/') {
  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;
  renderRouter('./app', { initialUrl, wrapper });
  await settle();
}

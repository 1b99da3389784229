import { render, waitFor } from '@testing-library/react-native';

import { createSimulatedPhone } from '.';

test('the camera meters the light, reports a fault, and lets go of the torch when it closes', async () => {
  const { device, controls } = createSimulatedPhone({ scripted: true });
  const [onReady, onFault] = [jest.fn(), jest.fn()];
  const view = render(
    <device.CameraFeed facing="back" zoom={0} torch exposure={0} onReady={onReady} onFault={onFault} />,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalledTimes(1));
  const [session] = onReady.mock.lastCall;
  expect(controls.inUse()).toEqual(['camera', 'torch']);

  // An exposure value of 8 at ISO 100 is 640 lux.
  controls.setWorld({ lux: 640 });
  const { fNumber, seconds, iso } = await session.meter();
  expect(Math.log2(fNumber ** 2 / seconds) - Math.log2(iso / 100)).toBeCloseTo(8);

  controls.setFaulty('camera', true);
  expect(onFault).toHaveBeenCalledTimes(1);
  await expect(session.capture()).rejects.toThrow();

  view.unmount();
  expect(controls.inUse()).toEqual([]);
});

import { launchApp, settle } from './render';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { Stage } from '@/components/ui/Stage';
import { createSimulatedPhone } from '@/dev/phone';
import { PageBody } from '@/components/ui/Page';

it('holds hardware only while its screen is on top and the app is in front', async () => {
  const { device, controls } = createSimulatedPhone({ scripted: true });
  const heldAfter = async (step) => {
    act(step);
    await settle();
    return controls.inUse();
  };
  const running = ['accelerometer', 'keep-awake'];
  await launchApp(device);
  expect(await heldAfter(() => router.push('/tools/bubble-level'))).toEqual(running);
  expect(await heldAfter(() => router.push('/settings'))).toEqual([]);
  expect(await heldAfter(() => router.back())).toEqual(running);
  expect(await heldAfter(() => controls.setForeground(false))).toEqual([]);
  expect(await heldAfter(() => controls.setForeground(true))).toEqual(running);
  expect(await heldAfter(() => router.back())).toEqual([]);
});

it.each(['bubble-level', 'surface-level'])(
  'samples redraw the reading of %s, but not its screen',
  async (id) => {
    const { device, controls } = createSimulatedPhone({ scripted: true });
    await launchApp(device, `/tools/${id}`);
    fireEvent(screen.UNSAFE_getByType(Stage).children[0], 'layout', {
      nativeEvent: { layout: { width: 350, height: 500 } },
    });
    const propsBefore = screen.UNSAFE_getByType(PageBody).props;
    for (let index = 0; index < 100; index++) {
      act(() =>
        controls.emit('accelerometer', { x: index < 10 ? 0 : 0.0872, y: 0, z: 0.9962, t: index / 50 }),
      );
      await settle(20);
    }
    expect(screen.getByTestId('readout')).toHaveTextContent(/5\.0°/);
    expect(screen.UNSAFE_getByType(PageBody).props === propsBefore).toBe(true);
  },
);

it('asks for a permission once, and recovers when it is granted in settings', async () => {
  const { device, controls } = createSimulatedPhone({
    scripted: true,
    unasked: ['location'],
    denied: ['location'],
  });
  const leaveAndReturn = async () => {
    act(() => controls.setForeground(false));
    act(() => controls.setForeground(true));
    await settle();
  };
  await launchApp(device, '/tools/gps');
  await leaveAndReturn();
  fireEvent.press(screen.getByLabelText('Open settings'));
  expect([controls.permissionRequests(), controls.settingsOpened()]).toEqual([['location'], 1]);

  controls.setPermission('location', 'granted');
  await leaveAndReturn();
  expect(screen.queryByLabelText('Open settings')).toBeNull();
  expect(controls.inUse()).toContain('keep-awake');
});

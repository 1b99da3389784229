import { registerRootComponent } from 'expo';

import { storage } from '@/device/storage';
import { Root } from '@/Root';

import { browserHost } from './browser/host';
import { rememberPhone } from './browser/memory';
import { createSimulatedPhone } from './phone';
import type { PhoneSetup } from './phone/setup';

/** Runs the app in this window, on a simulated phone. */
export function launch(setup: PhoneSetup): void {
  const { device, controls } = createSimulatedPhone(setup, { ...browserHost, storage });
  window.phone = controls;
  window.addEventListener('pagehide', () => rememberPhone(controls, setup));
  registerRootComponent(() => <Root device={device} />);
}

import { registerRootComponent } from 'expo';

import { browserHost } from './browser/host';
import { rememberPhone } from './browser/memory';
import { fillNotebookOnce, storageFor } from './browser/storage';
import { createSimulatedPhone } from './phone';
import type { PhoneControls } from './phone/controls';
import type { PhoneSetup } from './phone/setup';
import { simulate } from './simulation';

function simulateOnFirstUse(phone: PhoneControls): void {
  const unsubscribe = phone.store.subscribe(({ held }) => {
    if (held.every((name) => name === 'keep-awake')) return;
    unsubscribe();
    simulate(phone);
  });
}

/** Runs the app in this window, on a simulated phone. */
export async function launch(setup: PhoneSetup): Promise<void> {
  // Fetched apart, so that the window round the frame does not parse the app as well.
  const loading = import('./root');
  const storage = storageFor(setup.notebookEntries);
  const { device, controls } = createSimulatedPhone(setup, { ...browserHost, storage });
  window.phone = controls;
  window.addEventListener('pagehide', () => rememberPhone(controls, setup));
  if (!setup.scripted) simulateOnFirstUse(controls);
  if (setup.notebookEntries) await fillNotebookOnce(setup.notebookEntries);
  const { Root } = await loading;
  registerRootComponent(() => <Root device={device} />);
}

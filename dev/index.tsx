import '@expo/metro-runtime';
// Installs the loader that dynamic imports need.
import 'expo';

import { addHandle } from './handle';
import { launch } from './launch';

const setup = window.parent.phoneSetup ?? {};
const ownsPanel = !setup.scripted && window.parent === window;
const roomForFrame = window.matchMedia('(min-width: 820px)');

// Without an icon, the browser asks for one and logs an error.
document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href: 'data:,' }));

if (ownsPanel) roomForFrame.addEventListener('change', () => window.location.reload());

if (ownsPanel && roomForFrame.matches) {
  void import('./panel').then(({ showFrame }) => showFrame());
} else {
  void launch(setup);
  if (ownsPanel) addHandle();
}

import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { TYPEFACES } from '@/constants/typography';

import { Frame } from './Frame';
import { Panel } from './Panel';
import { CONTROL_STYLES } from './styles/controls';
import { LAYOUT_STYLES } from './styles/layout';

let sheet: HTMLDialogElement | undefined;

function mount(container: HTMLElement, content: ReactNode): void {
  void loadAsync({ [TYPEFACES[400]]: SpaceGrotesk_400Regular, [TYPEFACES[600]]: SpaceGrotesk_600SemiBold });
  const textContent = LAYOUT_STYLES + CONTROL_STYLES;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
  container.classList.add('preview');
  // A dialog moves focus to its first control as it opens, so that control must be there by then.
  flushSync(() => createRoot(container).render(content));
}

/** For a wide window: the app in a frame, beside the panel. */
export function showFrame(): void {
  mount(document.getElementById('root') ?? document.body, <Frame />);
}

/** For phone width: the panel over the app's lower half. It stays mounted, so a replay outlasts it. */
export function showSheet(home: HTMLElement): void {
  if (!sheet) {
    const close = (): void => sheet?.close();
    sheet = home.appendChild(document.createElement('dialog'));
    sheet.ariaLabel = 'Simulated phone';
    sheet.addEventListener('keydown', ({ key }) => key === 'Escape' && close());
    mount(sheet, <Panel phone={window.phone} onRestart={() => window.location.reload()} onClose={close} />);
  }
  sheet.show();
}

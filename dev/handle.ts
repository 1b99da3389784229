import { BRAND_HUE, HUES } from '@/constants/colours/accents';

/** At phone width, opens the panel from the margin above the header, where no screen has a control. */
export function addHandle(): void {
  const home = Object.assign(document.createElement('aside'), { ariaLabel: 'Preview' });
  const handle = Object.assign(document.createElement('button'), {
    ariaLabel: 'Simulated phone',
    title: 'Simulated phone',
  });
  handle.style.cssText = `position: fixed; top: 0; left: calc(50% - 44px); width: 88px; height: 8px;
    padding: 0; border: 0; border-radius: 0 0 8px 8px; cursor: pointer;
    background: linear-gradient(white, white) center / 32px 2px no-repeat ${HUES[BRAND_HUE].solid}`;
  home.append(handle);
  document.body.append(home);

  const open = (): void => void import('./panel').then(({ showSheet }) => showSheet(home));
  handle.addEventListener('click', open);
  window.phone.store.subscribe((now, before) => {
    if (now.settingsOpened > before.settingsOpened) open();
  });
}

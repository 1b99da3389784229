import { useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PhoneControls } from '../phone/controls';
import { Panel } from './Panel';

const SCREEN = { width: 390, height: 844 };
const BEZEL = 10;
const MARGIN = 12;

function onResize(notify: () => void): () => void {
  window.addEventListener('resize', notify);
  return () => window.removeEventListener('resize', notify);
}

/** Shrinks the picture of the phone in a short window. The app's own window stays the same size. */
const scaleToFit = (): number => Math.min(1, (window.innerHeight - 2 * MARGIN) / (SCREEN.height + 2 * BEZEL));

function BackgroundVeil({ phone }: { phone: PhoneControls }): ReactNode {
  if (useStore(phone.store, (state) => state.isInFront)) return null;
  return (
    <div className="veil">
      <p>Pocketwright is in the background</p>
      <button onClick={() => phone.setForeground(true)}>Bring it to the front</button>
    </div>
  );
}

export function Frame(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [firstUrl] = useState(window.location.href);
  const [phone, setPhone] = useState<PhoneControls>();
  const scale = useSyncExternalStore(onResize, scaleToFit);

  // Each restart makes a new phone. The address follows the app's route, so that a reload stays put.
  const connect = (): void => {
    const app = frame.current?.contentWindow;
    if (!app) return;
    window.phone = app.phone;
    setPhone(app.phone);
    app.navigation.addEventListener('currententrychange', () => {
      window.history.replaceState(null, '', app.location.href);
    });
  };

  return (
    <main className="bench">
      <div style={{ width: (SCREEN.width + 2 * BEZEL) * scale, height: (SCREEN.height + 2 * BEZEL) * scale }}>
        <div className="handset" style={{ ...SCREEN, borderWidth: BEZEL, transform: `scale(${scale})` }}>
          <iframe ref={frame} title="Pocketwright" src={firstUrl} onLoad={connect} {...SCREEN} />
          {phone && <BackgroundVeil phone={phone} />}
        </div>
      </div>
      <div className="beside">
        {phone && <Panel phone={phone} onRestart={() => frame.current?.contentWindow?.location.reload()} />}
      </div>
    </main>
  );
}

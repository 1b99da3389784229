import type { CSSProperties, ReactNode } from 'react';

import { usePhone, usePhoneState } from './usePhone';

function Lamp(): ReactNode {
  const level = usePhoneState((state) => state.torchLevel);
  return (
    <p className="torch">
      <span
        className="lamp"
        data-lit={level > 0}
        style={{ '--level': Math.min(level, 6) } as CSSProperties}
      />
      <span>
        <span className="eyebrow">Torch</span>
        <span data-testid="torch-lamp">{level > 0 ? `Level ${level}` : 'Off'}</span>
      </span>
    </p>
  );
}

/** What the app is doing to the phone: its torch, its hardware and its notifications. */
export function Status(): ReactNode {
  const phone = usePhone();
  const inUse = usePhoneState(() => phone.inUse().join(', '));
  const notifications = usePhoneState((state) => state.notifications);
  return (
    <div className="card status">
      <Lamp />
      <p>
        <span className="eyebrow">In use</span>
        <span data-testid="in-use">{inUse || 'Nothing'}</span>
      </p>
      <div className="notifications" role="log" aria-label="Delivered notifications">
        {notifications.map(({ id, title, body }) => (
          <button key={id} onClick={() => phone.tapNotification(id)}>
            {title} <span className="hint">{body}</span>
          </button>
        ))}
      </div>
    </div>
  );
}

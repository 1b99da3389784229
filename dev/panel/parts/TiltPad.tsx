import type { PointerEvent, ReactNode } from 'react';

import { clamp } from '@/lib/clamp';

import { usePhone, usePhoneState } from '../usePhone';

export const MOST_TILT = 45;

// The tilt grows with the square of the distance from the centre, to leave room for fractions of a degree.
function toDegrees(share: number): number {
  const offset = clamp(share * 2 - 1, -1, 1);
  return Math.round(offset * Math.abs(offset) * MOST_TILT * 10) / 10;
}

const toPercent = (degrees: number): string =>
  `${50 + 50 * Math.sign(degrees) * Math.sqrt(Math.abs(degrees) / MOST_TILT)}%`;

/** For a pointer only: the two sliders under it do the same from a keyboard. */
export function TiltPad(): ReactNode {
  const { setWorld } = usePhone();
  const { pitch, roll } = usePhoneState((state) => state.world);

  const tilt = ({ currentTarget, pointerId, clientX, clientY }: PointerEvent): void => {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { left, bottom, width, height } = currentTarget.getBoundingClientRect();
    setWorld({ roll: toDegrees((clientX - left) / width), pitch: toDegrees((bottom - clientY) / height) });
  };

  return (
    <div
      className="pad"
      role="img"
      aria-label="Tilt pad"
      onPointerMove={tilt}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        tilt(event);
      }}
    >
      <span style={{ left: toPercent(roll), top: toPercent(-pitch) }} />
    </div>
  );
}

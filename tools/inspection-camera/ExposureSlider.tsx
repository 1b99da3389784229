import type { ReactNode } from 'react';

import { CameraSlider } from '@/components/camera/CameraSliders';

const EV_STEP = 0.5;

type Props = {
  range: { min: number; max: number };
  exposure: number;
  text: string;
  onChange: (exposure: number) => void;
};

/** Counts whole steps, so that 0 can be reached whatever the camera's range. */
export function ExposureSlider({ range, exposure, text, onChange }: Props): ReactNode {
  return (
    <CameraSlider
      label="Exposure"
      text={text}
      spoken={text}
      value={exposure / EV_STEP}
      min={Math.ceil(range.min / EV_STEP)}
      max={Math.floor(range.max / EV_STEP)}
      step={1}
      onChange={(steps) => onChange(steps * EV_STEP)}
    />
  );
}

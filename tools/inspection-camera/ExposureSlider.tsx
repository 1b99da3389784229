import type { ReactNode } from 'react';

import { CameraSlider } from '@/components/camera/CameraSliders';

const EV_STEP = 0.5;

type Props = {
  range: { min: number; max: number };
  exposure: number;
  text: string;
  onChange: (exposure: number) => void;
};

/** Counts steps from the darkest, because the slider draws a value of 0 at its lower end. */
export function ExposureSlider({ range, exposure, text, onChange }: Props): ReactNode {
  const darkest = Math.ceil(range.min / EV_STEP);
  return (
    <CameraSlider
      label="Exposure"
      text={text}
      spoken={text}
      value={exposure / EV_STEP - darkest}
      min={0}
      max={Math.floor(range.max / EV_STEP) - darkest}
      step={1}
      onChange={(steps) => onChange((darkest + steps) * EV_STEP)}
    />
  );
}

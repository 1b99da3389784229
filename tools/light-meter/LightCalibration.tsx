import type { ReactNode } from 'react';

import { Viewfinder } from '@/components/camera/Viewfinder';
import { MeterCalibration } from '@/components/meter/MeterCalibration';
import { useNumbers } from '@/hooks/useNumbers';
import { UNCALIBRATED } from '@/lib/records/calibration';

import { CameraGate } from './CameraGate';
import { calibrateLight, lightDisplay } from './lux';
import { useLight } from './useLight';

function Matching(): ReactNode {
  const { mark, read } = useNumbers();
  const { meter, camera, warning, unit } = useLight();
  const display = lightDisplay(unit, UNCALIBRATED.scale);
  const placing = camera ? 'aim the camera at plain paper' : 'lay the phone face up';
  return (
    <MeterCalibration
      storedAs="light-meter"
      meter={meter}
      display={display}
      firstStep={`In steady light, ${placing} beside a meter you trust.`}
      warning={warning}
      readKnown={(text) => read(text, { unit, sign: 'positive' })}
      calibrate={(lux, known) => calibrateLight(display.convert(lux), known, mark)}
    >
      {camera && <Viewfinder camera={camera} />}
    </MeterCalibration>
  );
}

export const LightCalibration = (): ReactNode => (
  <CameraGate>
    <Matching />
  </CameraGate>
);

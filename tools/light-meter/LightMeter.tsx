import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Viewfinder } from '@/components/camera/Viewfinder';
import { Gauge } from '@/components/meter/Gauge';
import { History } from '@/components/meter/History';
import { useWords } from '@/components/meter/useWords';
import { Verdict } from '@/components/meter/Verdict';
import { Button } from '@/components/ui/Button';
import { PageBody } from '@/components/ui/Page';
import { Segments } from '@/components/ui/Segments';
import { useLook } from '@/context/look';
import { useCalibration } from '@/hooks/useCalibration';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import { readingOf } from '@/lib/meter/display';
import { calibratedDetail } from '@/lib/records/entry';

import { CameraGate } from './CameraGate';
import { lightDisplay, VERDICTS } from './lux';
import { useLight, type Light } from './useLight';

const UNITS = [
  { value: 'lx', label: 'Lux' },
  { value: 'fc', label: 'Foot-candles' },
] as const;

function Meaning({ light, correction }: { light: Light; correction: number }): ReactNode {
  const { meter, camera, warning } = light;
  const words = useWords({ meter, display: lightDisplay('lx', correction) }, VERDICTS);
  if (warning) return <Verdict isWarning {...warning} />;
  const remark = camera ? 'Estimated from the camera’s exposure' : 'From the light sensor, above the screen';
  return <Verdict words={words ?? `Waiting for the ${camera ? 'camera' : 'sensor'}`} remark={remark} />;
}

function Instrument(): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const { corrections, isCalibrated } = useCalibration('light-meter');
  const light = useLight();
  const { meter, camera, unit } = light;
  const display = lightDisplay(unit, corrections.scale);

  useSaveButton(() =>
    readingOf(meter.live.getState(), display, mark, [
      { label: 'Source', value: camera ? 'Camera exposure' : 'Light sensor' },
      calibratedDetail(isCalibrated),
    ]),
  );

  const gauge = <Gauge meter={meter} display={display} />;
  return (
    <PageBody>
      {camera ? (
        <Viewfinder camera={camera}>
          <View style={tw('flex-1 bg-black/25 p-3')}>{gauge}</View>
        </Viewfinder>
      ) : (
        gauge
      )}
      <Meaning light={light} correction={corrections.scale} />
      <History meter={meter} display={display}>
        <View style={tw('grow')}>
          <Segments label="Unit" options={UNITS} value={unit} onChange={light.setUnit} />
        </View>
        <Button label="Reset" icon="refresh" fill="soft" style={tw('grow')} onPress={meter.reset} />
      </History>
    </PageBody>
  );
}

export const LightMeter = (): ReactNode => (
  <CameraGate>
    <Instrument />
  </CameraGate>
);

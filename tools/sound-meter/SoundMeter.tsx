import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Gauge } from '@/components/meter/Gauge';
import { History } from '@/components/meter/History';
import { useWords } from '@/components/meter/useWords';
import { Verdict } from '@/components/meter/Verdict';
import { Button, Toggle } from '@/components/ui/Button';
import { PageBody } from '@/components/ui/Page';
import { useLook } from '@/context/look';
import { useCalibration } from '@/hooks/useCalibration';
import { useNumbers } from '@/hooks/useNumbers';
import { useSaveButton } from '@/hooks/useSaveButton';
import { readingOf, type Display } from '@/lib/meter/display';
import { calibratedDetail, detailsFrom } from '@/lib/records/entry';

import { COMPARISONS, soundDisplay } from './decibels';
import { TROUBLES, useSound, type Sound } from './useSound';

type Props = { sound: Sound; display: Display; isCalibrated: boolean };

function Comparison({ sound, display, isCalibrated }: Props): ReactNode {
  const trouble = useStore(sound.trouble);
  const words = useWords({ meter: sound.meter, display }, COMPARISONS);
  if (trouble) return <Verdict isWarning {...TROUBLES[trouble]} />;
  const remark = `${isCalibrated ? 'Calibrated' : 'Not calibrated'} · Nothing is recorded`;
  return <Verdict words={words ?? 'Listening'} remark={remark} />;
}

export function SoundMeter(): ReactNode {
  const { tw } = useLook();
  const { mark } = useNumbers();
  const { corrections, isCalibrated } = useCalibration('sound-meter');
  const sound = useSound();
  const { meter, isWeighted } = sound;
  const display = soundDisplay(corrections.dbOffset, isWeighted);

  useSaveButton(() =>
    readingOf(meter.live.getState(), display, mark, [
      ...detailsFrom({
        Weighting: isWeighted ? 'A' : 'None',
        Microphone: sound.hasClipped() && 'Clipped, so the loudest sounds read too low',
      }),
      calibratedDetail(isCalibrated),
    ]),
  );

  return (
    <PageBody>
      <Gauge meter={meter} display={display} />
      <Comparison sound={sound} display={display} isCalibrated={isCalibrated} />
      <History meter={meter} display={display}>
        <Toggle
          label="A-weighting"
          icon="ear-outline"
          size="medium"
          isOn={isWeighted}
          onChange={sound.setWeighted}
          style={tw('grow')}
        />
        <Button label="Reset" icon="refresh" fill="soft" style={tw('grow')} onPress={meter.reset} />
      </History>
    </PageBody>
  );
}

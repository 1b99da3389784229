import { useState } from 'react';

import type { Camera } from '@/components/camera/useCamera';
import { useSaveReading } from '@/hooks/useSaveReading';
import type { Picture } from '@/lib/device/pictures';
import type { Detail } from '@/lib/records/entry';

import { useCountdown, type Countdown } from './useCountdown';
import { useSignals } from './useSignals';

const LAST_SECONDS = 3;

type Shutter = Omit<Countdown, 'start'> & { press: () => void; saveAgain: () => void };

/** Takes snapshots into the notebook. One that it refuses stays frozen on screen, as it may be hard to retake. */
export function useShutter(camera: Camera, delaySec: number, settings: Detail[]): Shutter {
  const save = useSaveReading('inspection-camera');
  const signal = useSignals(delaySec > 0);
  const [refusedDetails, setRefusedDetails] = useState<Detail[] | null>(null);

  async function keep(picture: Picture, details: Detail[]): Promise<boolean> {
    setRefusedDetails(null);
    const { kind } = await save({ headline: 'Snapshot', pictureUri: picture.uri, details });
    if (kind === 'refused') {
      setRefusedDetails(details);
      camera.freezeOn(picture);
    } else if (camera.frozen === picture) camera.unfreeze();
    return kind === 'stored';
  }

  async function shoot(): Promise<void> {
    const isStored = await camera.capture((picture) => keep(picture, settings));
    signal(isStored ? 'saved' : 'failed');
  }

  const { start, ...countdown } = useCountdown((secondsLeft) => {
    if (secondsLeft === 0) void shoot();
    else signal(secondsLeft > LAST_SECONDS ? 'waiting' : 'soon');
  });

  return {
    ...countdown,
    press: () => start(delaySec),
    saveAgain: () => {
      if (camera.frozen && refusedDetails) void keep(camera.frozen, refusedDetails);
    },
  };
}

import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Hardware } from '@/constants/hardware';
import { TYPEFACES } from '@/constants/typography';
import { useDevice } from '@/context/device';
import type { Device } from '@/lib/device';
import { openRecords, type Records } from '@/lib/records';
import { COULD_NOT_SAVE } from '@/lib/records/notebook';
import { createToaster, type Toaster } from '@/lib/toaster';

export type Launched = { records: Records; hardware: ReadonlySet<Hardware>; toaster: Toaster };

const FONT_FILES = {
  [TYPEFACES[400]]: SpaceGrotesk_400Regular,
  [TYPEFACES[500]]: SpaceGrotesk_500Medium,
  [TYPEFACES[600]]: SpaceGrotesk_600SemiBold,
  [TYPEFACES[700]]: SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

async function launch(device: Device): Promise<Launched> {
  const toaster = createToaster();
  const [records, hardware] = await Promise.all([
    openRecords(device, () => toaster.warn(COULD_NOT_SAVE)),
    device.findHardware(),
  ]);
  void device.images.sweep();
  return { records, hardware, toaster };
}

/** Null until the first screen can be drawn whole. */
export function useLaunch(): Launched | null {
  const device = useDevice();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [launched, setLaunched] = useState<Launched | null>(null);

  useEffect(() => void launch(device).then(setLaunched), [device]);
  // The user may have left to free some space, and the phone may end the app while it is away.
  useEffect(
    () => device.foreground.listen(() => void launched?.records.retryFailedWrites()),
    [device, launched],
  );

  return hasFonts || fontError ? launched : null;
}

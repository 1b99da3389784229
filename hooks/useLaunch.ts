import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Hardware } from '@/constants/hardware';
import { ICON_FONT, TYPEFACES } from '@/constants/typography';
import { useDevice } from '@/context/device';
import type { Device } from '@/lib/device';
import { openRecords, type Records } from '@/lib/records';
import { COULD_NOT_SAVE } from '@/lib/records/notebook';
import { createToaster, type Toaster } from '@/lib/toaster';

type Launched = { records: Records; hardware: ReadonlySet<Hardware>; toaster: Toaster };

const FONT_FILES = {
  [TYPEFACES[400]]: SpaceGrotesk_400Regular,
  [TYPEFACES[500]]: SpaceGrotesk_500Medium,
  [TYPEFACES[600]]: SpaceGrotesk_600SemiBold,
  [TYPEFACES[700]]: SpaceGrotesk_700Bold,
  [ICON_FONT]: Ionicons.font[Ionicons.getFontFamily()],
};

async function launch(device: Device): Promise<Launched> {
  const toaster = createToaster((message) => AccessibilityInfo.announceForAccessibility(message));
  // The system's typeface will do if ours cannot be loaded.
  const fonts = Promise.allSettled([loadAsync(FONT_FILES)]);
  const [records, hardware] = await Promise.all([
    openRecords(device, () => toaster.warn(COULD_NOT_SAVE)),
    device.findHardware(),
    fonts,
  ]);
  void device.images.sweep();
  // The user may have left to free some space, and the phone may end the app while it is away.
  device.foreground.listen(() => void records.retryFailedWrites());
  return { records, hardware, toaster };
}

const launches = new WeakMap<Device, Promise<Launched>>();

/** Happens once for a device, even if Android builds the screens afresh, so the records have one owner. */
export function startLaunch(device: Device): Promise<Launched> {
  const launching = launches.get(device) ?? launch(device);
  launches.set(device, launching);
  return launching;
}

/** Null until the first screen can be drawn whole. */
export function useLaunch(): Launched | null {
  const device = useDevice();
  const [launched, setLaunched] = useState<Launched | null>(null);
  useEffect(() => void startLaunch(device).then(setLaunched), [device]);
  return launched;
}

import type { Hardware } from '@/constants/hardware';
import type { Device } from '@/lib/device';

import { createRequiredContext } from './required';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('device');

/** The hardware that was found at launch. */
export const [HardwareContext, useHardware] = createRequiredContext<ReadonlySet<Hardware>>('hardware');

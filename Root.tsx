import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceContext } from '@/context/device';
import type { Device } from '@/lib/device';

const routes = require.context('./app');

/** The whole app, on whichever device the entry point hands in. */
export function Root({ device }: { device: Device }): ReactNode {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

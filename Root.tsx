import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { DeviceContext } from '@/context/device';
import { startLaunch } from '@/hooks/useLaunch';
import type { Device } from '@/lib/device';

const routes = require.context('./app');

/** The whole app, on whichever device the entry point hands in. */
export function Root({ device }: { device: Device }): ReactNode {
  // The phone reads fonts and records while the router is being set up.
  void startLaunch(device);
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}

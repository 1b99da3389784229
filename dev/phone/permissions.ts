import type { Permission } from '@/constants/hardware';
import type { Permissions, PermissionState } from '@/lib/device/system';

import type { PhoneSetup } from './setup';
import type { PhoneStore } from './state';

type SimulatedPermissions = Permissions & {
  set: (name: Permission, state: PermissionState) => void;
  requests: () => Permission[];
};

export function createPermissions(store: PhoneStore, setup: PhoneSetup): SimulatedPermissions {
  const requests: Permission[] = [];
  const stateOf = (name: Permission): PermissionState => store.getState().permissions[name];
  const set = (name: Permission, state: PermissionState): void =>
    store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: state } }));

  return {
    check: async (name) => stateOf(name),
    async request(name) {
      requests.push(name);
      if (stateOf(name) === 'unasked') set(name, setup.denied?.includes(name) ? 'denied' : 'granted');
      return stateOf(name);
    },
    openSettings: async () => store.setState((state) => ({ settingsOpened: state.settingsOpened + 1 })),
    set,
    requests: () => [...requests],
  };
}

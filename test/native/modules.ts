// Fakes the native side of each Expo library, so that the library's own JavaScript runs under our adapters.
// Import this before anything from device/.
import { AppState, Platform } from 'react-native';

const core = jest.requireMock('expo-modules-core');
// The preset poses as Expo Go, which this app never runs in. Our own module is absent until it is faked.
const fakes = new Map<string, unknown>([
  ['ExpoGo', null],
  ['PocketHardware', null],
]);

for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name: string) => (fakes.has(name) ? fakes.get(name) : fromPreset(name));
}

/** The fake is an event emitter, like a real native module. */
export function fakeModule(name: string, members: object = {}) {
  const fake = Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members);
  fakes.set(name, fake);
  return fake;
}

export function fakeView(name: string, view: unknown) {
  const fromPreset = core.requireNativeViewManager;
  core.requireNativeViewManager = (wanted: string, ...rest: unknown[]) =>
    wanted === name ? view : fromPreset(wanted, ...rest);
}

export const resolving = (value?: unknown) => jest.fn().mockResolvedValue(value);

export const onIos = Platform.OS === 'ios';

const appStateListeners = new Set<(state: string) => void>();
Object.assign(AppState, {
  currentState: 'active',
  addEventListener(_: string, listener: (state: string) => void) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
});

export function setAppState(state: 'active' | 'inactive' | 'background') {
  Object.assign(AppState, { currentState: state });
  [...appStateListeners].forEach((listener) => listener(state));
}

import type { Device } from '@/lib/device';
import type { Haptic } from '@/lib/device/system';

import { createAlarms } from './alarms';
import { createCameraFeed } from './camera';
import type { PhoneControls } from './controls';
import { createForeground } from './foreground';
import { ALL_HARDWARE, assertWorking, hold, isFitted } from './hardware';
import { createBareHost, type Host } from './host';
import { createImageStore } from './images';
import { createLettering } from './lettering';
import { createLocationReceiver } from './location';
import { createPermissions } from './permissions';
import { createSensor, type Samples, type SensorName } from './sensors';
import type { PhoneSetup } from './setup';
import { createRecordingSharing } from './sharing';
import { createRecordingSpeaker } from './speaker';
import { createPhoneStore } from './state';
import { withFullSwitch } from './storage';
import { createRecordingTorch } from './torch';

type SimulatedPhone = { device: Device; controls: PhoneControls };

/** A 460 ppi screen at 3×, which is what most phones 390 points wide have. */
const USUAL_POINTS_PER_INCH = 460 / 3;

/** A stand-in for every part of a phone, and the controls that work it from outside. */
export function createSimulatedPhone(setup: PhoneSetup = {}, borrowed: Partial<Host> = {}): SimulatedPhone {
  const host = { ...createBareHost(), ...borrowed };
  const store = createPhoneStore(setup, host.remembered);
  const storage = withFullSwitch(host.storage);
  const images = createImageStore(host.disk);
  const permissions = createPermissions(store, setup);
  const alarms = createAlarms(store);
  const torch = createRecordingTorch(store, setup);
  const speaker = createRecordingSpeaker(store, host.speaker);
  const sharing = createRecordingSharing(store, host.sharing);
  const haptics: Haptic[] = [];
  const sensors: { [Name in SensorName]: Device[Name] & { emit: (sample: Samples[Name]) => void } } = {
    accelerometer: createSensor(store, 'accelerometer'),
    gyroscope: createSensor(store, 'gyroscope'),
    magnetometer: createSensor(store, 'magnetometer'),
    barometer: createSensor(store, 'barometer'),
    light: createSensor(store, 'light'),
    microphone: { ...createSensor(store, 'microphone'), isPaused: () => false },
    location: createLocationReceiver(store),
  };

  const device: Device = {
    ...sensors,
    info: host.info,
    findHardware: async () =>
      new Set(ALL_HARDWARE.filter((name) => isFitted(store.getState().missing, name))),
    foreground: createForeground(store),
    permissions,
    keepAwake: () => hold(store, 'keep-awake'),
    vibrate: (haptic) => void haptics.push(haptic),
    screenDensity: () => ({
      pointsPerInch: setup.ppi ? setup.ppi / host.pixelRatio : USUAL_POINTS_PER_INCH,
      isExact: setup.ppi !== undefined,
    }),
    lettering: createLettering(store.getState().fontScale),
    newId: () => crypto.randomUUID(),
    storage,
    images,
    sharing,
    speaker,
    alarms,
    torch,
    CameraFeed: createCameraFeed(store, setup, { torch, images, lens: host.lens }),
    async pickPicture() {
      assertWorking(store, 'picker');
      const photo = await host.pickPhoto();
      return photo && images.addTemporary(photo);
    },
    async recogniseText(uri) {
      assertWorking(store, 'recogniser');
      return host.recogniseText(uri);
    },
  };

  const controls: PhoneControls = {
    store,
    emit(name, sample) {
      if ('lux' in sample) controls.setWorld({ lux: sample.lux });
      sensors[name].emit(sample);
    },
    sampleTime: () => performance.now() / 1000,
    setWorld: (change) => store.setState(({ world }) => ({ world: { ...world, ...change } })),
    setForeground: (isInFront) => store.setState({ isInFront }),
    setStorageFull(isStorageFull) {
      storage.setFull(isStorageFull);
      images.setFull(isStorageFull);
      store.setState({ isStorageFull });
    },
    setPermission: permissions.set,
    setLocationService: (locationService) => store.setState({ locationService }),
    setFaulty(part, isFaulty) {
      const others = store.getState().faulty.filter((name) => name !== part);
      store.setState({ faulty: isFaulty ? [...others, part] : others });
    },
    setCameraPicture: (cameraPicture) => store.setState({ cameraPicture }),
    tapNotification: alarms.tap,
    inUse() {
      const { held, torchLevel } = store.getState();
      return [...new Set(torchLevel > 0 ? [...held, 'torch' as const] : held)].sort();
    },
    camera() {
      const { camera, held } = store.getState();
      return { ...camera, mounted: held.filter((name) => name === 'camera').length };
    },
    torchLog: torch.log,
    alarms: () => alarms.scheduled().map(({ id, at }) => ({ id, at })),
    notifications: alarms.delivered,
    permissionRequests: permissions.requests,
    settingsOpened: () => store.getState().settingsOpened,
    haptics: () => [...haptics],
    sounds: speaker.played,
    loops: speaker.looping,
    shared: sharing.log,
    keptPictures: images.kept,
    temporaryPictures: images.temporary,
  };

  return { device, controls };
}

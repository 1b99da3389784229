import type { Hardware } from '@/constants/hardware';

import type { Alarms } from './alarms';
import type { CameraFeed } from './camera';
import type { Lettering } from './lettering';
import type { LocationReceiver } from './location';
import type { Microphone } from './microphone';
import type { ImageStore, PicturePicker, TextRecogniser } from './pictures';
import type { Sensors } from './sensors';
import type { Sharing } from './sharing';
import type { Speaker } from './speaker';
import type { KeyValueStore } from './storage';
import type { Foreground, Haptic, KeepAwake, Permissions, PhoneInfo, ScreenDensity } from './system';
import type { TorchControl } from './torch';

/** Everything that the app asks of a phone. The entry point hands one in. */
export type Device = Sensors & {
  info: PhoneInfo;
  /** The hardware that this phone has. Never rejects. */
  findHardware: () => Promise<ReadonlySet<Hardware>>;
  foreground: Foreground;
  permissions: Permissions;
  keepAwake: KeepAwake;
  vibrate: (haptic: Haptic) => void;
  screenDensity: () => ScreenDensity;
  lettering: Lettering;
  /** A random UUID. */
  newId: () => string;
  storage: KeyValueStore;
  images: ImageStore;
  sharing: Sharing;
  location: LocationReceiver;
  microphone: Microphone;
  speaker: Speaker;
  alarms: Alarms;
  torch: TorchControl;
  CameraFeed: CameraFeed;
  pickPicture: PicturePicker;
  recogniseText: TextRecogniser;
};

import { randomUUID } from 'expo-crypto';

import type { Device } from '@/lib/device';

import { alarms } from './alarms';
import { CameraFeed } from './CameraFeed';
import { screenDensity } from './density';
import { foreground } from './foreground';
import { vibrate } from './haptics';
import { findHardware } from './hardware';
import { images } from './images';
import { readPhoneInfo } from './info';
import { keepAwake } from './keep-awake';
import { lettering } from './lettering';
import { location } from './location';
import { microphone } from './microphone';
import { permissions } from './permissions';
import { pickPicture } from './picker';
import { recogniseText } from './recogniser';
import { sensors } from './sensors';
import { sharing } from './sharing';
import { speaker } from './speaker';
import { storage } from './storage';
import { torch } from './torch';

export const phone: Device = {
  ...sensors,
  info: readPhoneInfo(),
  findHardware,
  foreground,
  permissions,
  keepAwake,
  vibrate,
  screenDensity,
  lettering,
  newId: randomUUID,
  storage,
  images,
  sharing,
  location,
  microphone,
  speaker,
  alarms,
  torch,
  CameraFeed,
  pickPicture,
  recogniseText,
};

import { randomUUID } from 'expo-crypto';

import type { Device } from '@/lib/device';

import { alarms } from './alarms';
import { CameraFeed } from './CameraFeed';
import { foreground } from './foreground';
import { vibrate } from './haptics';
import { findHardware } from './hardware';
import { images } from './images';
import { readPhoneInfo } from './info';
import { location } from './location';
import { microphone } from './microphone';
import { permissions } from './permissions';
import { pickPicture } from './picker';
import { recogniseText } from './recogniser';
import { keepAwake, screenDensity } from './screen';
import { sensors } from './sensors';
import { sharing } from './sharing';
import { speaker } from './speaker';
import { storage } from './storage';
import { cameraTorch } from './torch';

export const phone: Device = {
  ...sensors,
  info: readPhoneInfo(),
  findHardware,
  foreground,
  permissions,
  keepAwake,
  vibrate,
  screenDensity,
  newId: randomUUID,
  storage,
  images,
  sharing,
  location,
  microphone,
  speaker,
  alarms,
  torch: cameraTorch,
  CameraFeed,
  pickPicture,
  recogniseText,
};

/** Each kind of hardware, by the name that the user reads. */
export const HARDWARE_NAMES = {
  accelerometer: 'accelerometer',
  gyroscope: 'gyroscope',
  magnetometer: 'magnetometer',
  barometer: 'barometer',
  light: 'light sensor',
  location: 'GPS receiver',
  microphone: 'microphone',
  camera: 'rear camera',
  'front-camera': 'front camera',
  torch: 'torch',
} as const;

export type Hardware = keyof typeof HARDWARE_NAMES;

/** What the user is told when a permission is off. iOS puts its barometer behind `motion`. */
export const PERMISSION_TEXT = {
  camera: {
    title: 'Camera permission is off',
    why: 'This tool needs the camera. Pictures never leave your phone.',
  },
  microphone: {
    title: 'Microphone permission is off',
    why: 'This tool needs the microphone to measure loudness. Nothing is recorded.',
  },
  location: {
    title: 'Location permission is off',
    why: 'This tool needs your position from GPS. It never leaves your phone.',
  },
  motion: {
    title: 'Motion permission is off',
    why: 'Your phone needs Motion & Fitness switched on to read air pressure.',
  },
  notifications: {
    title: 'Notifications are off',
    why: 'Timers still ring while Pocketwright is open, but not when it is closed or the screen is off.',
  },
} as const;

export type Permission = keyof typeof PERMISSION_TEXT;

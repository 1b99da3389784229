/* eslint-disable @typescript-eslint/no-require-imports -- An inline require is how Metro defers a module. */

/**
 * Libraries that launch does not need, each evaluated on first use. The two text recognisers must stay here:
 * each is linked on one platform only, and throws when imported on the other.
 */
export const load = {
  audio: (): typeof import('expo-audio') => require('expo-audio'),
  camera: (): typeof import('expo-camera') => require('expo-camera'),
  clipboard: (): typeof import('expo-clipboard') => require('expo-clipboard'),
  files: (): typeof import('expo-file-system') => require('expo-file-system'),
  location: (): typeof import('expo-location') => require('expo-location'),
  manipulator: (): typeof import('expo-image-manipulator') => require('expo-image-manipulator'),
  mlKit: (): typeof import('@infinitered/react-native-mlkit-text-recognition') =>
    require('@infinitered/react-native-mlkit-text-recognition'),
  picker: (): typeof import('expo-image-picker') => require('expo-image-picker'),
  sharing: (): typeof import('expo-sharing') => require('expo-sharing'),
  vision: (): typeof import('expo-text-extractor') => require('expo-text-extractor'),
};

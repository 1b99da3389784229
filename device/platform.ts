import { Platform } from 'react-native';

/** Otherwise it is Android. */
export const isIos: boolean = Platform.OS === 'ios';

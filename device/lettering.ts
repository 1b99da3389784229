import { Dimensions, Text, TextInput } from 'react-native';

import type { Lettering } from '@/lib/device/lettering';

export const lettering: Lettering = {
  Text,
  TextInput,
  fontScale: () => Dimensions.get('window').fontScale,
  watch(onChange) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

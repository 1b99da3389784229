import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/lib/device/storage';

export const storage: KeyValueStore = AsyncStorage;

import { Share } from 'react-native';

import type { Sharing } from '@/lib/device/sharing';

import { load } from './libraries';

export const sharing: Sharing = {
  async copy(text) {
    await load.clipboard().setStringAsync(text);
  },
  async shareText(text, title) {
    await Share.share({ message: text, title }, { subject: title, dialogTitle: title });
  },
  sharePicture: (uri) => load.sharing().shareAsync(uri),
};

import type { Sharing } from '@/lib/device/sharing';

import { assertWorking } from './hardware';
import type { PhoneStore } from './state';

export type Shared =
  | { kind: 'copy'; text: string }
  | { kind: 'text'; text: string; title: string }
  | { kind: 'picture'; uri: string };

type RecordingSharing = Sharing & { log: () => Shared[] };

/** Notes what leaves the app, and passes it on to `outlet` where there is one. */
export function createRecordingSharing(store: PhoneStore, outlet?: Sharing): RecordingSharing {
  const log: Shared[] = [];
  const note = (shared: Shared): void => {
    assertWorking(store, 'sharing');
    log.push(shared);
  };
  return {
    async copy(text) {
      note({ kind: 'copy', text });
      await outlet?.copy(text);
    },
    async shareText(text, title) {
      note({ kind: 'text', text, title });
      await outlet?.shareText(text, title);
    },
    async sharePicture(uri) {
      note({ kind: 'picture', uri });
      await outlet?.sharePicture(uri);
    },
    log: () => [...log],
  };
}

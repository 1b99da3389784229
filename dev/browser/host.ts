import type { Host } from '../phone/host';
import { disk } from './disk';
import { info } from './info';
import { lens } from './lens';
import { recallPhone } from './memory';
import { pickPhoto } from './picker';
import { sharing } from './sharing';
import { speaker } from './speaker';

/** Whatever a browser can really do. */
export const browserHost: Partial<Host> = {
  info,
  pixelRatio: window.devicePixelRatio,
  remembered: recallPhone(),
  disk,
  sharing,
  speaker,
  lens,
  pickPhoto,
  recogniseText: async (uri) => (await import('./recogniser')).recogniseText(uri),
};

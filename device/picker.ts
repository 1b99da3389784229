import type { PicturePicker } from '@/lib/device/pictures';

import { load } from './libraries';

/** The system's picker needs no permission, and hands over a copy in the cache. */
export const pickPicture: PicturePicker = async () => {
  const result = await load.picker().launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (result.canceled) return null;
  const [{ uri, width, height }] = result.assets;
  return { uri, width, height };
};

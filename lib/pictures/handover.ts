import type { Picture } from '@/lib/device/pictures';

import { isHeld } from './hold';

let offer: { token: string; picture: Picture } | null = null;

/**
 * Lets a route name a temporary picture by a token. A link from outside can fill in a route, so a URI there
 * could make the app open or delete any file.
 */
export function offerPicture(token: string, picture: Picture): void {
  offer = { token, picture };
}

/** Null for an unknown token, or once nothing holds the picture. */
export const offeredPicture = (token: string): Picture | null =>
  offer?.token === token && isHeld(offer.picture.uri) ? offer.picture : null;

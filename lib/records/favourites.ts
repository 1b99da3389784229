import * as v from 'valibot';

import type { ToolId } from '@/constants/catalogue';

import { finite, toolId } from './fields';

export const FavouriteSchema = v.object({ toolId, order: finite });

export type Favourite = v.InferOutput<typeof FavouriteSchema>;

export const idsInOrder = (favourites: readonly Favourite[]): ToolId[] => [
  ...new Set([...favourites].sort((a, b) => a.order - b.order).map((favourite) => favourite.toolId)),
];

export const favouritesOf = (ids: readonly ToolId[]): Favourite[] =>
  ids.map((id, order) => ({ toolId: id, order }));

export function toggleStar(favourites: readonly Favourite[], id: ToolId): Favourite[] {
  const ids = idsInOrder(favourites);
  return favouritesOf(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
}

import type { Detail, NotebookEntry, Purchase } from '@/lib/records/entry';

/** One line for each item and pack, in the order in which they were worked out. Takes entries newest first. */
export function shoppingList(entries: readonly NotebookEntry[]): Detail[] {
  const lines = new Map<string, Purchase>();
  for (const purchase of [...entries].reverse().flatMap((entry) => entry.purchases)) {
    const key = `${purchase.item}\n${purchase.pack}`;
    lines.set(key, { ...purchase, count: purchase.count + (lines.get(key)?.count ?? 0) });
  }
  return [...lines.values()].map(({ item, pack, count }) => ({ label: item, value: `${count} × ${pack}` }));
}

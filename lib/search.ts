import { CATALOGUE, type Tool } from '@/constants/catalogue';

import { foldText } from './fold';

const singular = (word: string): string => (word.length > 3 ? word.replace(/s$/, '') : word);

/** The tools that match every word typed, with matches by name first. */
export function searchTools(query: string): Tool[] {
  const terms = foldText(query)
    .split(/[\s,.?!°-]+/)
    .filter(Boolean)
    .map(singular);
  const byName: Tool[] = [];
  const byWords: Tool[] = [];
  for (const tool of CATALOGUE) {
    const name = tool.name.toLowerCase().replace(' ', '');
    const words = ` ${tool.words} ${tool.summary} ${tool.group}`.toLowerCase();
    const others = terms.filter((term) => !name.includes(term));
    if (others.length === 0) byName.push(tool);
    else if (others.every((term) => words.includes(` ${term}`))) byWords.push(tool);
  }
  return [...byName, ...byWords];
}

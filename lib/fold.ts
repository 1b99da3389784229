import { plainCharacters } from './numbers/characters';

/** Lower case, without accents or curly quotes, so that text matches however it was typed. */
export const foldText = (text: string): string =>
  plainCharacters(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const foldedWords = (text: string): string[] => foldText(text).match(/\S+/g) ?? [];

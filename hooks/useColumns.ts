import { useWidthForText } from './useFontScale';

/** Tiles to a row. */
export function useColumns(widthForTwo = 250): number {
  const width = useWidthForText();
  return 1 + [widthForTwo, 768, 1024].filter((from) => width >= from).length;
}

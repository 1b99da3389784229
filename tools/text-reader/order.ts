import type { TextFrame, TextLine } from '@/lib/device/pictures';

/** Lines with fewer words than this, on average, are the cells of a table rather than a paragraph. */
const PROSE_WORDS = 4;

type PlacedLine = { text: string; frame: TextFrame };
type Piece = TextFrame & { text: string; isProse: boolean };

const isPlaced = (line: TextLine): line is PlacedLine => line.frame !== null;
const textOf = (lines: TextLine[]): string => lines.map(({ text }) => text.trim()).join('\n');

function pieceOf(lines: PlacedLine[]): Piece {
  const text = textOf(lines);
  const frames = lines.map(({ frame }) => frame);
  return {
    text,
    isProse: lines.length > 1 && text.split(/\s+/).length >= PROSE_WORDS * lines.length,
    left: Math.min(...frames.map(({ left }) => left)),
    right: Math.max(...frames.map(({ right }) => right)),
    // Only the middle half of a line counts, because the frames of slanted lines overlap.
    top: Math.min(...frames.map(({ top, bottom }) => (3 * top + bottom) / 4)),
    bottom: Math.max(...frames.map(({ top, bottom }) => (top + 3 * bottom) / 4)),
  };
}

const isBeside = (a: Piece, b: Piece): boolean =>
  a.top < b.bottom && b.top < a.bottom && (a.right < b.left || b.right < a.left);

/** Splits at every clear gap along one axis. */
function splitAtGaps(pieces: Piece[], start: 'left' | 'top', end: 'right' | 'bottom'): Piece[][] {
  const groups: Piece[][] = [];
  let reach = -Infinity;
  for (const piece of [...pieces].sort((a, b) => a[start] - b[start])) {
    if (piece[start] > reach) groups.push([]);
    groups[groups.length - 1].push(piece);
    reach = Math.max(reach, piece[end]);
  }
  return groups;
}

function passagesOf(pieces: Piece[]): string[] {
  const columns = splitAtGaps(pieces, 'left', 'right');
  const isColumnsOfProse =
    columns.length > 1 && columns.every((column) => column.some(({ isProse }) => isProse));
  if (isColumnsOfProse) return columns.flatMap(passagesOf);

  // One row at a time, as columns may start under a heading.
  const [firstRow, ...below] = splitAtGaps(pieces, 'top', 'bottom');
  if (below.length > 0) return [firstRow, below.flat()].flatMap(passagesOf);
  if (columns.length < 2) return (firstRow ?? []).map(({ text }) => text);

  const cells = columns.flatMap(passagesOf);
  return cells.length === columns.length ? [cells.join(' ')] : cells;
}

/**
 * Recognisers give blocks in no set order. Columns of prose are read one after the other, and a rating plate
 * row by row, so that each value stays beside its name.
 */
export function inReadingOrder(found: TextLine[][]): string {
  const blocks = found
    .map((lines) => lines.filter(({ text }) => text.trim()))
    .filter(({ length }) => length > 0);
  if (!blocks.every((lines) => lines.every(isPlaced))) return blocks.map(textOf).join('\n\n');

  const pieces = blocks.map(pieceOf).flatMap((piece, index, all) => {
    // Wordy values are cells too, if a column of names stands beside them line for line.
    const isCells = all.some(
      (other, at) =>
        isBeside(piece, other) &&
        (!piece.isProse || (!other.isProse && blocks[at].length === blocks[index].length)),
    );
    return isCells ? blocks[index].map((line) => pieceOf([line])) : piece;
  });
  return passagesOf(pieces)
    .map((passage) => (passage.includes('\n') ? `\n${passage}\n` : passage))
    .join('\n')
    .replace(/\n{3}/g, '\n\n')
    .trim();
}

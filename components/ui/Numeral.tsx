import type { ReactNode } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import type { ColourRole } from '@/constants/colours/palette';
import { TYPEFACES } from '@/constants/typography';
import { useLook } from '@/context/look';

/** Half the height of a digit, as a share of the font size. */
const HALF_DIGIT = 0.35;

type Props = {
  x: number;
  y: number;
  size?: number;
  weight?: keyof typeof TYPEFACES;
  tone?: ColourRole;
  anchor?: TextAnchor;
  /** Degrees clockwise about its own middle. */
  turn?: number;
  children: string | number;
};

/** Lettering inside an SVG drawing, centred on a point. */
export function Numeral({
  x,
  y,
  size = 11,
  weight = 600,
  tone = 'secondary',
  anchor = 'middle',
  turn,
  children,
}: Props): ReactNode {
  const { colours } = useLook();
  return (
    <Text
      x={x}
      y={y + size * HALF_DIGIT}
      transform={turn ? `rotate(${turn} ${x} ${y})` : undefined}
      textAnchor={anchor}
      fontFamily={TYPEFACES[weight]}
      fontSize={size}
      fill={colours[tone]}
    >
      {String(children)}
    </Text>
  );
}

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { DIGIT_WIDTH } from '@/constants/typography';
import { useFontScale } from '@/hooks/useFontScale';
import { clamp } from '@/lib/clamp';
import { thousandsOf, withSymbol } from '@/lib/numbers/format';

import { Grouped, THOUSANDS_GAP } from './Grouped';
import { Text } from './Text';

/** As a share of the number's font size. */
const SYMBOL_SIZE = 0.6;

type Props = {
  number: string;
  symbol: string;
  /** How much of the window's width it cannot use. */
  inset: number;
};

/** A result on a gradient, as large as fits one line. It is sized by counting, so it never waits for a layout. */
export function FittedQuantity({ number, symbol, inset }: Props): ReactNode {
  const room = useWindowDimensions().width - inset;
  const largest = Math.round(40 * clamp(useFontScale(), 1, 1.4));
  const [figure, ...words] = withSymbol(number, symbol).split(' ');
  const ending = words.map((word) => ` ${word}`).join('');
  const gaps = (thousandsOf(figure).length - 1) * THOUSANDS_GAP;
  const widthInEms = DIGIT_WIDTH * (figure.length + ending.length * SYMBOL_SIZE) + gaps;
  const fontSize = clamp(Math.floor(room / widthInEms), 20, largest);
  return (
    <Text
      kind="value"
      tone="white"
      tabular
      allowFontScaling={false}
      style={{ fontSize, lineHeight: largest + 4 }}
    >
      <Grouped number={figure} fontSize={fontSize} />
      <Text kind="value" tone="white" allowFontScaling={false} style={{ fontSize: fontSize * SYMBOL_SIZE }}>
        {ending}
      </Text>
    </Text>
  );
}

import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';

import type { ColourRole } from '@/constants/colours/palette';
import { TEXT_KINDS, type TextKind } from '@/constants/typography';
import { useDevice } from '@/context/device';
import { useLook } from '@/context/look';

export type TextProps = NativeTextProps & {
  kind?: TextKind;
  tone?: ColourRole;
  centred?: boolean;
  /** Digits of equal width, so that a changing number stands still. */
  tabular?: boolean;
  /** Inside larger text, which a line height of its own would clip on a phone. */
  inline?: boolean;
};

const INHERITED_LINE = { lineHeight: undefined };

export function Text({
  kind = 'body',
  tone,
  centred,
  tabular,
  inline,
  style,
  ...rest
}: TextProps): ReactNode {
  const { tw } = useLook();
  const { Text: PhoneText } = useDevice().lettering;
  const { size, line, weight, tone: usualTone, maxScale } = TEXT_KINDS[kind];
  const own = tw(
    `font-${weight} text-[${size}px] leading-[${line}px] text-${tone ?? usualTone}`,
    kind === 'label' && 'uppercase tracking-[1.2px]',
    centred && 'text-center',
    tabular && 'tabular-nums',
  );
  return (
    <PhoneText maxFontSizeMultiplier={maxScale} style={[own, inline && INHERITED_LINE, style]} {...rest} />
  );
}

/** Small spaced capitals over a group of things. Keep unit symbols out of it, as case matters to them. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text kind="label" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

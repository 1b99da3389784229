import type { ReactNode } from 'react';

import type { ColourRole } from '@/constants/colours/palette';
import type { IconName } from '@/constants/icons';
import { useLook } from '@/context/look';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export const FILLS = {
  solid: { box: 'border border-accent bg-accent', tone: 'onAccent' },
  soft: { box: 'border border-accent/20 bg-accentWash', tone: 'accentInk' },
  outline: { box: 'border border-outline bg-bar', tone: 'secondary' },
  plain: { box: '', tone: 'accentInk' },
} as const satisfies Record<string, { box: string; tone: ColourRole }>;

const SIZES = {
  small: { box: 'gap-1.5 rounded-full px-3.5', kind: 'strong', icon: 17 },
  medium: { box: 'min-h-12 gap-2 rounded-full px-5', kind: 'heading', icon: 20 },
  big: { box: 'min-h-16 gap-2.5 rounded-3xl px-5', kind: 'title', icon: 24 },
} as const;

export type ButtonProps = Omit<TappableProps, 'children'> & {
  icon?: IconName;
  fill?: keyof typeof FILLS;
  /** `big` is for a tool's one main action. */
  size?: keyof typeof SIZES;
};

export function Button({ icon, fill = 'solid', size = 'medium', style, ...rest }: ButtonProps): ReactNode {
  const { tw } = useLook();
  const { box, tone } = FILLS[fill];
  return (
    <Tappable
      style={[tw('max-w-full flex-row items-center justify-center py-1', box, SIZES[size].box), style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={SIZES[size].icon} tone={tone} />}
      <Text kind={SIZES[size].kind} tone={tone} centred style={tw('shrink')}>
        {rest.label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'size'> & { icon: IconName; round?: boolean; tone?: ColourRole };

export function IconButton({
  icon,
  fill = 'outline',
  round,
  tone,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { tw } = useLook();
  const shape = round ? 'rounded-full' : 'rounded-xl';
  return (
    <Tappable style={[tw('h-11 w-11 items-center justify-center', shape, FILLS[fill].box), style]} {...rest}>
      <Icon name={icon} size={21} tone={tone ?? FILLS[fill].tone} />
    </Tappable>
  );
}

type ToggleProps = Omit<ButtonProps, 'fill' | 'onPress'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A pill that stays on until it is pressed again. */
export function Toggle({ isOn, onChange, ...rest }: ToggleProps): ReactNode {
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      fill={isOn ? 'solid' : 'outline'}
      size="small"
      onPress={() => onChange(!isOn)}
      {...rest}
    />
  );
}

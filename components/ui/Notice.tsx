import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLook } from '@/context/look';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

const KINDS = {
  info: { icon: 'information-circle-outline', tone: 'secondary', fill: 'bar' },
  good: { icon: 'checkmark-circle-outline', tone: 'good', fill: 'goodWash' },
  warning: { icon: 'warning-outline', tone: 'warning', fill: 'warningWash' },
  danger: { icon: 'alert-circle-outline', tone: 'danger', fill: 'dangerWash' },
} as const;

export type Action = { label: string; onPress: () => void };

type Props = Pick<TextProps, 'maxFontSizeMultiplier'> & {
  kind?: keyof typeof KINDS;
  title?: string;
  children: string;
  action?: Action;
};

/** A message that stays in the page for as long as it holds. */
export function Notice({ kind = 'info', title, children, action, ...text }: Props): ReactNode {
  const { tw } = useLook();
  const { icon, tone, fill } = KINDS[kind];
  return (
    <View
      aria-live="polite"
      style={tw(`flex-row gap-2.5 rounded-2xl border border-${tone}/20 bg-${fill} p-3`)}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View style={tw('flex-1 items-start gap-0.5')}>
        {title !== undefined && (
          <Text kind="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text kind="small" {...text}>
          {children}
        </Text>
        {action && <Button size="small" fill="outline" style={tw('mt-2')} {...action} />}
      </View>
    </View>
  );
}

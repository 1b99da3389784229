import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useLook } from '@/context/look';
import { useWidthForText } from '@/hooks/useFontScale';

import { Icon } from './Icon';
import { IconChip } from './IconChip';
import { Tappable } from './Tappable';
import { Text } from './Text';

type RowProps = { title: string; hint?: string; icon?: IconName; danger?: boolean };

/** Rows in one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useLook();
  return (
    <View style={tw('overflow-hidden rounded-2xl border border-outline bg-card')}>
      {/* The first row's line is tucked under the card's own edge. */}
      <View style={tw('-mt-px')}>
        {Children.map(children, (row) => row && <View style={tw('border-t border-outline')}>{row}</View>)}
      </View>
    </View>
  );
}

/** `children` sit at the right-hand end. */
export function Row({ title, hint, icon, danger, children }: RowProps & { children?: ReactNode }): ReactNode {
  const { tw } = useLook();
  const hasRoomForIcon = useWidthForText() >= 220;
  return (
    <View style={tw('min-h-14 flex-row items-center gap-3 px-3 py-2.5')}>
      {icon && hasRoomForIcon && <IconChip icon={icon} small />}
      <View style={tw('flex-1')}>
        <Text kind="strong" tone={danger ? 'danger' : undefined}>
          {title}
        </Text>
        {hint !== undefined && <Text kind="caption">{hint}</Text>}
      </View>
      {children}
    </View>
  );
}

export function ActionRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactNode {
  return (
    <Tappable label={row.title} accessibilityHint={row.hint} onPress={onPress}>
      <Row {...row}>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Row>
    </Tappable>
  );
}

/** The whole row is the switch, as the platform's own is too small a target. */
export function SwitchRow({
  isOn,
  onChange,
  ...row
}: RowProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  const { tw } = useLook();
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      label={row.title}
      accessibilityHint={row.hint}
      onPress={() => onChange(!isOn)}
    >
      <Row {...row}>
        <View
          style={tw(
            'h-7 w-12 justify-center rounded-full border-2 px-0.5',
            isOn ? 'items-end border-accent bg-accent' : 'border-quiet',
          )}
        >
          <View style={tw('h-5 w-5 rounded-full', isOn ? 'bg-onAccent' : 'bg-quiet')} />
        </View>
      </Row>
    </Tappable>
  );
}

import { useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StarButton } from '@/components/tool/StarButton';
import { Badge } from '@/components/ui/Badge';
import { IconChip } from '@/components/ui/IconChip';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Tinted } from '@/components/ui/Tinted';
import type { Tool } from '@/constants/catalogue';
import { useHardware } from '@/context/device';
import { useLook } from '@/context/look';
import { availabilityOf, UNSUPPORTED } from '@/lib/availability';

type Props = { tool: Tool };

function TileButton({ tool, style, children, ...rest }: Props & Omit<TappableProps, 'label'>): ReactNode {
  const { tw } = useLook();
  // The router would queue and parse a link first, which adds a tenth to the wait.
  const navigation = useNavigation<NavigationProp<{ 'tools/[id]': Pick<Tool, 'id'> }>>();
  const { available } = availabilityOf(tool, useHardware());
  return (
    <Tappable
      label={available ? tool.name : `${tool.name}, ${UNSUPPORTED}`}
      onPress={() => navigation.navigate('tools/[id]', { id: tool.id })}
      style={[tw('grow rounded-2xl border border-outline', available && 'bg-card'), style]}
      {...rest}
    >
      <Tinted hue={tool.hue}>
        <IconChip icon={tool.icon} muted={!available} />
      </Tinted>
      {children}
    </Tappable>
  );
}

export function Tile({ tool }: Props): ReactNode {
  const { tw } = useLook();
  const { available } = availabilityOf(tool, useHardware());
  return (
    <>
      <TileButton tool={tool} testID={`tile-${tool.id}`} style={tw('items-start gap-0.5 p-3')}>
        <Text kind="strong" tone={available ? 'ink' : 'quiet'} style={tw('mt-1.5 max-w-full')}>
          {tool.name}
        </Text>
        {available ? (
          <Text kind="caption">{tool.summary}</Text>
        ) : (
          <Badge tone="secondary">{UNSUPPORTED}</Badge>
        )}
      </TileButton>
      <StarButton tool={tool} testID={`star-${tool.id}`} style={tw('absolute right-2 top-2')} />
    </>
  );
}

export function FavouriteTile({ tool }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <TileButton tool={tool} testID={`favourite-${tool.id}`} style={tw('items-center px-1 pb-1 pt-2.5')}>
      <View style={tw('min-h-9 max-w-full justify-center')}>
        <Text kind="badge" tone="ink" centred maxFontSizeMultiplier={1.3}>
          {tool.name}
        </Text>
      </View>
    </TileButton>
  );
}

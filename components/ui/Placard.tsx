import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useLook } from '@/context/look';

import { Button } from './Button';
import { Icon } from './Icon';
import type { Action } from './Notice';
import { Text } from './Text';

type Props = { icon: IconName; title: string; hint: string; action?: Action };

/** Fills the place of something that is empty, waiting or blocked, and says what to do next. */
export function Placard({ icon, title, hint, action }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={tw('grow items-center justify-center gap-2 p-6')}
    >
      <View style={tw('mb-2 h-21 w-21 items-center justify-center rounded-full bg-accentGlow/16')}>
        <View
          style={tw(
            'h-16 w-16 items-center justify-center rounded-full border border-accent/20 bg-accentWash',
          )}
        >
          <Icon name={icon} size={30} tone="accent" />
        </View>
      </View>
      <Text kind="title" centred>
        {title}
      </Text>
      <Text centred style={tw('max-w-80')}>
        {hint}
      </Text>
      {action && <Button style={tw('mt-3')} {...action} />}
    </ScrollView>
  );
}

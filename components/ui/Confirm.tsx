import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLook } from '@/context/look';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Tinted } from './Tinted';

type Props = {
  title: string;
  message: string;
  /** The verb on the button that goes ahead. */
  action: string;
  destructive?: boolean;
  onConfirm: () => void;
  /** Runs after either answer. */
  onClose: () => void;
};

/** A question before something that cannot be undone. Mount it to ask, and unmount it in `onClose`. */
export function Confirm({ title, message, action, destructive, onConfirm, onClose }: Props): ReactNode {
  const { tw } = useLook();
  return (
    <Overlay label={title} motion="fade" onClose={onClose}>
      {(close) => (
        <View style={tw('pointer-events-box-none flex-1 items-center justify-center px-6 py-16')}>
          <View style={tw('w-full max-w-96 shrink gap-5 rounded-3xl border border-outline bg-card py-6')}>
            <ScrollView
              tabIndex={0}
              persistentScrollbar
              alwaysBounceVertical={false}
              style={tw('grow-0')}
              contentContainerStyle={tw('gap-2 px-6')}
            >
              <Text kind="title" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text>{message}</Text>
            </ScrollView>
            <View style={tw('flex-row flex-wrap gap-2 px-6')}>
              <Button label="Cancel" fill="outline" style={tw('grow')} onPress={() => close()} />
              <Tinted hue={destructive ? 'red' : undefined}>
                <Button label={action} style={tw('grow')} onPress={() => close(onConfirm)} />
              </Tinted>
            </View>
          </View>
        </View>
      )}
    </Overlay>
  );
}

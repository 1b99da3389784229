import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLook } from '@/context/look';
import { useToaster } from '@/context/toast';
import type { Toast } from '@/lib/toaster';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A tool or a sheet has controls down to its foot, so its toast lies over the title, between Back and Save. */
export type ToastPlace = 'title' | 'foot';

export function ToastCard({ toast, at }: { toast: Toast; at: ToastPlace }): ReactNode {
  const { tw } = useLook();
  const { top } = useSafeAreaInsets();
  const { dismiss } = useToaster();
  const { message, isFailure, action } = toast;
  const place = at === 'title' ? [tw('inset-x-15'), { top: top + 6 }] : tw('inset-x-4 bottom-4');
  const width = at === 'title' ? 'w-full max-w-80' : 'max-w-full';
  const type = { kind: 'strong', maxFontSizeMultiplier: at === 'title' ? 1.3 : 2 } as const;
  return (
    <View style={[tw('pointer-events-box-none absolute items-center'), place]}>
      <View testID="toast" style={tw('min-h-12 flex-row rounded-3xl bg-card shadow-lg', width)}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={tw('shrink grow flex-row items-center gap-2 py-1 pl-3.5', !action && 'pr-4')}
          onPress={dismiss}
        >
          {!action && (
            <Icon
              name={isFailure ? 'alert-circle' : 'checkmark-circle'}
              tone={isFailure ? 'danger' : 'good'}
            />
          )}
          <Text {...type} style={tw('shrink')}>
            {message}
          </Text>
        </Pressable>
        {action && (
          <Tappable
            label={action.label}
            style={tw('justify-center px-3.5')}
            onPress={() => {
              dismiss();
              action.run();
            }}
          >
            <Text {...type} tone="accentInk">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}
